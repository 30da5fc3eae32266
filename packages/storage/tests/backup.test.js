import { Cancelled, LIMITS, Refusal, STORAGE_FULL } from '@stagecue/models';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addPlay,
  allContent,
  attach,
  contentOf,
  expectWhole,
  exported,
  problemsIn,
  restart,
  restore,
  SCRIPTS,
  start,
  TONES,
} from './support/shows.js';
import { manifestIn, tampered, unzip, zipOf } from './support/zips.js';

const origin = await start();
const show = await addPlay(origin);
const backup = await exported(origin, show.set.id);
const entries = [...(await unzip(backup))];
const originDisk = origin.device.powerOff();
const inFolder = (folder) =>
  entries.map(([name, bytes]) => [folder + name, bytes]);
const changed = (change) => () => tampered(backup, change);
const plus = (name) => () => zipOf([...entries, [name, TONES[3]]]);
const withManifest = (text) =>
  changed((_, files) => files.set('manifest.json', Buffer.from(text)));
const manifestText = JSON.stringify(manifestIn(new Map(entries)), null, 2);

let app;
beforeEach(async () => {
  app = await start();
});

test('a backup shows its name and cue count before anything is created', async () => {
  const opened = await app.openBackup(app.pickBytes('a.zip', backup));
  expect(opened).toMatchObject({ name: 'Act One', cueCount: 3 });
  await opened.close();
  expect(await app.shows.list()).toEqual([]);
  await expectWhole(app);
});

test.each(
  Object.entries({
    'as exported': () => backup,
    'compressed and in another order': () => zipOf(entries.toReversed(), 9),
    'zipped again by Finder': () =>
      zipOf(
        [
          ['第一幕 2/'],
          ...inFolder('第一幕 2/'),
          ['第一幕 2/.DS_Store', TONES[3]],
          ['__MACOSX/第一幕 2/._manifest.json', TONES[3]],
        ],
        6,
      ),
    'zipped with backslashes': () => zipOf(inFolder('Act One\\'), 6),
    'wrapped twice': () => zipOf(inFolder('Shows/Act One/')),
    'with its manifest saved by Notepad': withManifest(
      `\uFEFF${manifestText.replaceAll('\n', '\r\n')}`,
    ),
    'with fields that this version does not know': changed((manifest) => {
      manifest.venue = 'Studio';
      manifest.cues[0].pan = 1;
      manifest.assets[0].localPath = '../elsewhere.wav';
    }),
    'with its cues listed in another order': changed(({ cues }) =>
      cues.reverse(),
    ),
  }),
)('restores a backup %s', async (_, make) => {
  await restore(app, await make());
  expect(await allContent(app)).toEqual([contentOf(show)]);
  await expectWhole(app);
});

test.each([
  ['no bytes', () => new Uint8Array(0), 'not a zip file'],
  ['half its bytes', () => backup.subarray(0, backup.length >> 1), 'cut short'],
  ['no manifest', () => zipOf(entries.slice(1)), 'no manifest.json'],
  ['two manifests', plus('old/manifest.json'), 'more than one'],
  ['a manifest that is not JSON', withManifest('{"set":'), 'not JSON'],
  [
    'a manifest past the limit',
    () => zipOf([['manifest.json', new Uint8Array(LIMITS.manifestBytes + 1)]]),
    '"manifest.json" is larger than the limit of 20 MB',
  ],
  ['a path upward', plus('../a.wav'), '"../a.wav" leaves'],
  ['an absolute path', plus('/a.wav'), '"/a.wav" leaves'],
  [
    'an unknown version',
    changed((m) => Object.assign(m, { formatVersion: 2 })),
    'unknown formatVersion (2)',
  ],
  [
    'changed audio',
    changed((m, files) => files.set(m.assets[1].file, TONES[3])),
    'Checksum mismatch: "雷 #2 50%.WAV"',
  ],
  [
    'a changed script',
    changed((m, files) => files.set(m.script.file, SCRIPTS[3])),
    'Checksum mismatch: "台本.pdf"',
  ],
  [
    'a missing entry',
    changed((m, files) => files.delete(m.assets[1].file)),
    '"雷 #2 50%.WAV" is missing',
  ],
  [
    'a listed path upward',
    changed((m) => Object.assign(m.assets[0], { file: '../a.wav' })),
    '"../a.wav" is not a plain file name',
  ],
  [
    'a volume out of range',
    changed((m) => Object.assign(m.cues[1], { volume: 101 })),
    'cues[1].volume',
  ],
  [
    'a number too large to store',
    changed((m) => Object.assign(m.assets[0], { sizeBytes: 1e21 })),
    'assets[0].sizeBytes',
  ],
  [
    'a pin off its page',
    changed((m) => Object.assign(m.markers[0], { x: 1.1 })),
    'markers[0].x',
  ],
  ['a pin without its cue', changed((m) => m.cues.shift()), 'markers[0]'],
  ['audio that is not listed', changed((m) => m.assets.shift()), 'cues[0]'],
  ['an id used twice', changed((m) => m.cues.push(m.cues[0])), 'twice'],
  [
    'too many cues',
    changed((m) => Object.assign(m, { cues: Array(5001).fill(0) })),
    '5000 cues',
  ],
  [
    'the wrong page count',
    changed((m) => Object.assign(m.script, { pageCount: 9 })),
    '"台本.pdf" has 2 pages',
  ],
])(
  'refuses a backup with %s, and creates nothing',
  async (_, make, message) => {
    const refused = restore(app, await make());
    await expect(refused).rejects.toThrow(message);
    await expect(refused).rejects.toBeInstanceOf(Refusal);
    expect(await app.shows.list()).toEqual([]);
    await expectWhole(app);
  },
);

test('refuses a path upward that the zip library lets through', async () => {
  app.device.zip.entries = async () => [{ name: 'a\\..\\..\\b.wav', size: 1 }];
  await expect(restore(app, backup)).rejects.toThrow('b.wav" leaves');
  await expectWhole(app);
});

describe.each([
  [
    '"Bell.wav" is larger than the limit of 2 GB',
    Object.values(show.assets)[0],
    LIMITS.audioBytes,
  ],
  [
    '"台本.pdf" is larger than the limit of 250 MB',
    show.script,
    LIMITS.scriptBytes,
  ],
])('%s', (message, { sha256 }, limitBytes) => {
  async function expectRefused(change) {
    const { entries } = app.device.zip;
    app.device.zip.entries = async (path) =>
      (await entries(path)).map((entry) =>
        entry.name.startsWith(sha256) ? { ...entry, ...change(entry) } : entry,
      );
    await expect(restore(app, backup)).rejects.toThrow(message);
    expect(await app.shows.list()).toEqual([]);
    await expectWhole(app);
  }

  test('is refused before it is unpacked', async () => {
    const extractTo = vi.fn();
    await expectRefused(() => ({ size: limitBytes + 1, extractTo }));
    expect(extractTo).not.toHaveBeenCalled();
  });

  test('is refused when the zip understates it', () =>
    expectRefused((entry) => ({
      extractTo(path) {
        app.device.state.statedSizes.set(path, limitBytes + 1);
        return entry.extractTo(path);
      },
    })));
});

test('a restored set has fresh ids and outlives its original', async () => {
  app = await start(originDisk);
  const idsOf = ({ set, script, cues, markers, assets }) =>
    [set, script, ...cues, ...markers, ...Object.values(assets)].map(
      ({ id }) => id,
    );
  const copy = await restore(app, backup);
  expect(idsOf(copy).filter((id) => idsOf(show).includes(id))).toEqual([]);
  await app.shows.remove(show.set.id);
  expect(await allContent(app)).toEqual([contentOf(show)]);
  await expectWhole(app);
});

test('replacing a set keeps its id and clears its old files', async () => {
  const { id } = (await app.shows.create('Old')).set;
  await app.importCues(id, [app.pickBytes('Old.wav', TONES[3])]);
  await attach(app, id, SCRIPTS[3]);
  expect((await restore(app, backup, id)).set.id).toBe(id);
  expect(await allContent(app)).toEqual([contentOf(show)]);
  await expectWhole(app);
});

test.each([0, 0.5, 0.85, 0.99])(
  'Cancel at %f of a restore creates nothing',
  async (at) => {
    const cancel = new AbortController();
    const task = {
      signal: cancel.signal,
      onProgress: (done) => done >= at && cancel.abort(),
    };
    await expect(restore(app, backup, null, task)).rejects.toBeInstanceOf(
      Cancelled,
    );
    expect(await app.shows.list()).toEqual([]);
    await expectWhole(app);
  },
);

test('export and restore check free space first', async () => {
  app = await start(originDisk);
  const opened = await app.openBackup(app.pickBytes('a.zip', backup));
  app.device.state.freeBytes = 1000;
  await expect(opened.restore(null)).rejects.toThrow(STORAGE_FULL);
  await expect(exported(app, show.set.id)).rejects.toThrow(STORAGE_FULL);
  await opened.close();
  await expectWhole(app);
});

test('missing audio and a damaged script are named, omitted on request and restored as missing', async () => {
  const source = await start(originDisk);
  source.device.stored.delete(show.assets[show.cues[0].audioAssetId].localPath);
  source.device.stored.set(show.script.localPath, SCRIPTS[1]);
  await expect(exported(source, show.set.id)).rejects.toBeInstanceOf(Cancelled);

  const mayOmit = vi.fn(async () => true);
  const partial = await exported(source, show.set.id, mayOmit);
  expect(mayOmit).toHaveBeenCalledWith(['Cue 1, Bell', 'Script 台本.pdf']);
  expect((await unzip(partial)).size).toBe(2);

  const { set } = await restore(app, partial);
  app = await restart(app);
  expect(await problemsIn(app, set.id)).toEqual([
    'script-missing',
    'audio-missing',
  ]);
  await attach(app, set.id, SCRIPTS[2]);
  expect(await allContent(app)).toEqual([contentOf(show)]);
});
