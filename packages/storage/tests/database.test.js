import { attempt } from '@stagecue/models';
import { expect, test } from 'vitest';
import { DamagedDatabase, openStorage, setDatabaseAside } from '../src';
import { memoryDevice, sha256Of, withSql } from './support/memory-device.js';
import {
  addPlay,
  allContent,
  expectWhole,
  restart,
  start,
} from './support/shows.js';

const NAME = 'stagecue-1.db';
const PAGE_BYTES = 4096;
const first = await start();
await addPlay(first);
const content = await allContent(first);
const { files, databases } = first.device.powerOff();
const sound = databases.get(NAME);
const diskWith = (bytes) => ({ files, databases: bytes && [[NAME, bytes]] });

const hashed = (stored) =>
  new Map([...stored].map(([path, bytes]) => [path, sha256Of(bytes)]));
const rescued = hashed(
  [...files]
    .filter(([path]) => path.startsWith('media/'))
    .map(([path, bytes]) => [path.replace('media/', 'recovery/'), bytes]),
);

async function refusalOf(bytes) {
  const device = memoryDevice(diskWith(bytes));
  const [error] = await attempt(() => openStorage(device));
  const after = device.powerOff();
  expect(hashed(after.files)).toEqual(hashed(files));
  expect(Buffer.compare(after.databases.get(NAME), bytes)).toBe(0);
  return error;
}

test.each([
  ['is not a database', sound.slice().fill(7, 0, 100)],
  ['is cut short', sound.slice(0, 5 * PAGE_BYTES)],
  [
    'has a spoiled page',
    sound.slice().fill(0xff, 3 * PAGE_BYTES, 4 * PAGE_BYTES),
  ],
  ['has lost its version', withSql(sound, 'pragma user_version = 0')],
])(
  'a database that %s is reported and kept, with its media',
  async (_, bytes) => {
    expect(await refusalOf(bytes)).toBeInstanceOf(DamagedDatabase);
  },
);

test('a database from a newer version is refused and untouched', async () => {
  const error = await refusalOf(withSql(sound, 'pragma user_version = 999'));
  expect(error.message).toMatch(/newer version/);
  expect(error).not.toBeInstanceOf(DamagedDatabase);
});

test.each([
  ['absent', undefined],
  ['emptied', new Uint8Array(0)],
])(
  'media whose database is %s is kept on every later start',
  async (_, bytes) => {
    const app = await start(diskWith(bytes));
    expect(app.rescuedFiles).toBe(3);
    const later = await restart(await restart(app));
    expect(later.rescuedFiles).toBe(0);
    expect(hashed(later.device.stored)).toEqual(rescued);
  },
);

test('starting afresh keeps the damaged database and its media', async () => {
  const damaged = sound.slice(0, 5 * PAGE_BYTES);
  const device = memoryDevice(diskWith(damaged));
  await setDatabaseAside(device.files);
  const app = await restart(await start(device.powerOff()));
  expect(await app.shows.list()).toEqual([]);
  const after = app.device.powerOff();
  expect(Buffer.compare(after.databases.get(NAME), damaged)).toBe(0);
  expect([...hashed(after.files)]).toEqual(
    expect.arrayContaining([...rescued]),
  );
});

async function* afterEachSpoiledStart(disk, kind) {
  const { calls } = (await start(disk)).device.state;
  for (const at of calls.keys()) {
    const device = memoryDevice(disk);
    device.inject(kind, at);
    await attempt(() => openStorage(device));
    yield await start(device.powerOff());
  }
}

test.each(['fail', 'kill', 'full'])(
  'a start spoiled at any step (%s) loses nothing',
  async (kind) => {
    for await (const app of afterEachSpoiledStart(diskWith(undefined), kind)) {
      expect(hashed(app.device.stored)).toEqual(rescued);
      app.device.powerOff();
    }
    for await (const app of afterEachSpoiledStart(diskWith(sound), kind)) {
      expect(await allContent(app)).toEqual(content);
      await expectWhole(app);
      app.device.powerOff();
    }
  },
);
