import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MB, STORAGE_FULL } from '@stagecue/models';
import { openStorage } from '@stagecue/storage';
import { Platform } from 'react-native';
import { output } from '@/device/audio';
import { claimStorage } from '@/device/claim-storage';
import { pickFiles } from '@/device/picker';
import { shareBackup } from '@/device/share';
import { storageDevice } from '@/device/storage-device';
import {
  mp4File,
  toneWav,
} from '../../../../packages/storage/tests/support/audio';
import { phone } from '../fakes/expo-audio';
import { digest } from '../fakes/expo-crypto';
import { willPick } from '../fakes/expo-document-picker';
import { disk } from '../fakes/expo-file-system';
import { shared } from '../fakes/expo-sharing';
import { databases } from '../fakes/expo-sqlite';
import { keptFromCloud } from '../fakes/react-native-blob-util';
import { readArchive, writeArchive } from '../fakes/react-native-zip-archive';

jest.mock('expo-asset', () => ({}));
jest.mock('expo-audio', () => require('../fakes/expo-audio'));
jest.mock('expo-crypto', () => require('../fakes/expo-crypto'));
jest.mock('expo-document-picker', () =>
  require('../fakes/expo-document-picker'),
);
jest.mock('expo-file-system', () => require('../fakes/expo-file-system'));
jest.mock('expo-sharing', () => require('../fakes/expo-sharing'));
jest.mock('expo-sqlite', () => require('../fakes/expo-sqlite'));
jest.mock('react-native-blob-util', () =>
  require('../fakes/react-native-blob-util'),
);
jest.mock('react-native-zip-archive', () =>
  require('../fakes/react-native-zip-archive'),
);

const RELEASED_BACKUP = readFileSync(
  require.resolve(
    '../../../../packages/storage/tests/fixtures/1.0.0/backup.zip',
  ),
);
const LIBRARY = [{ key: 'thunder', durationMs: 4000 }];
const ODD_NAME = '雷 #2 50% [a]';
const isIos = Platform.OS === 'ios';
const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');
const namesIn = (zip) => readArchive(zip).map(({ path }) => path);

let storage;

async function pick(file) {
  willPick({ name: ODD_NAME, ...file });
  const [picked] = await pickFiles('backup', false);
  return picked;
}

const openBackup = async (bytes) => storage.openBackup(await pick({ bytes }));
const restore = async (bytes) => (await openBackup(bytes)).restore(null);

async function expectActOne({ set, cues, script }) {
  expect(cues.map(({ name }) => name)).toEqual(['Bell', '雷 #2 50%', 'Storm']);
  expect(script).toMatchObject({ fileName: '台本.pdf', pageCount: 2 });
  const results = await storage.check(set.id, LIBRARY);
  expect(results.filter(({ severity }) => severity === 'error')).toEqual([]);
}

beforeEach(async () => {
  disk.reset();
  await databases.reset();
  storage = await openStorage(storageDevice);
});
afterEach(phone.reset);

describe('picked files', () => {
  test.each([false, true])(
    'a sound arrives whole and its original stays (streamed by its provider: %s)',
    async (piped) => {
      const bytes = toneWav();
      const { asset } = await storage.importAudio(await pick({ bytes, piped }));
      expect(asset).toMatchObject({
        fileName: ODD_NAME,
        sha256: sha256Of(bytes),
      });
      expect(disk.paths()).toEqual([expect.stringContaining(asset.localPath)]);
      expect(disk.documents.size).toBe(isIos ? 0 : 1);
    },
  );

  test('Android refuses ALAC, which it would play as silence, and takes AAC', async () => {
    const outcome = async (codec) =>
      storage.importAudio(await pick({ bytes: mp4File({ codec }) })).then(
        () => 'imported',
        ({ message }) => message,
      );
    expect(await outcome('mp4a')).toBe('imported');
    expect(await outcome('alac')).toMatch(
      isIos ? 'imported' : /decode its ALAC/,
    );
  });

  test('a restored ALAC cue fails on Android instead of running silently', async () => {
    const path = 'media/restored.m4a';
    await storageDevice.files.write(path, mp4File({ codec: 'alac' }));
    const outcome = await output
      .load({ source: { type: 'file', path }, loop: false })
      .then(
        (player) => player.dispose() ?? 'loaded',
        () => 'refused',
      );
    expect(outcome).toBe(isIos ? 'loaded' : 'refused');
  });

  test.each([2, 33])(
    'a file of %i MB is hashed without holding up Stop all',
    async (megabytes) => {
      const bytes = Buffer.alloc(megabytes * MB, 'sound');
      await storageDevice.files.write('media/long.wav', bytes);
      digest.mockClear();
      expect(await storageDevice.files.sha256('media/long.wav')).toBe(
        sha256Of(bytes),
      );
      expect(digest).not.toHaveBeenCalled();
    },
  );
});

describe('backups', () => {
  test('one made by 1.0.0 restores, and exports with the same entries', async () => {
    const show = await restore(RELEASED_BACKUP);
    await expectActOne(show);
    const progress = new Set();
    const { path } = await storage.exportBackup(show.set.id, {
      appVersion: '1.0.0',
      onProgress: (fraction) => progress.add(fraction.toFixed(2)),
    });
    expect([...progress].slice(-4)).toEqual(['0.55', '0.70', '0.85', '1.00']);

    await shareBackup(path, `${ODD_NAME}.zip`);
    const { name, bytes } = shared.pop();
    expect(name).toBe(`${ODD_NAME}.zip`);
    expect(namesIn(bytes).sort()).toEqual(namesIn(RELEASED_BACKUP).sort());
    await expectActOne(await restore(bytes));
  });

  test('one that was zipped again inside a folder restores', async () => {
    const wrapped = readArchive(RELEASED_BACKUP).map(({ path, bytes }) => ({
      path: `${ODD_NAME}/${path}`,
      bytes,
    }));
    const folder = { path: `${ODD_NAME}/`, bytes: new Uint8Array() };
    await expectActOne(await restore(writeArchive([folder, ...wrapped], 6)));
  });

  test('a disk that fills during a restore is not blamed on the backup', async () => {
    const backup = await openBackup(RELEASED_BACKUP);
    disk.isFull = true;
    await expect(backup.restore(null)).rejects.toThrow(
      isIos ? STORAGE_FULL : /ENOSPC/,
    );
  });
});

test('the sets stay out of iCloud, and open even when that cannot be recorded', async () => {
  await claimStorage();
  expect([...keptFromCloud].sort()).toEqual(
    isIos ? ['/app data/documents/SQLite', '/app data/documents/shows'] : [],
  );
  disk.isFull = true;
  await expect(claimStorage()).resolves.toBeUndefined();
});
