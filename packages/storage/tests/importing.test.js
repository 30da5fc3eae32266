import { MB, STORAGE_FULL } from '@stagecue/models';
import { beforeEach, describe, expect, test } from 'vitest';
import { mp4File, toneWav } from './support/audio.js';
import { passwordScript } from './support/pdfs.js';
import {
  addPlay,
  allContent,
  attach,
  contentOf,
  expectWhole,
  importInto,
  start,
  TONES,
} from './support/shows.js';

let app;
let show;
let id;
const bellPath = () => show.assets[show.cues[0].audioAssetId].localPath;
const importFiles = (files, task) => importInto(app, id, files, task);

beforeEach(async () => {
  app = await start();
  show = await addPlay(app);
  id = show.set.id;
});

test('makes cues in natural order, and names bad files without stopping', async () => {
  const { failures } = await importFiles({
    '10 Rain.wav': toneWav({ seconds: 30 }),
    '3 Empty.mp3': new Uint8Array(0),
    '4 Notes.m4a': Buffer.from('These are the notes for act two.'),
    '2 Door.mp3': TONES[2],
  });
  const cause = expect.stringMatching(/^This file can't be played\. \w/);
  expect(failures).toEqual([
    { fileName: '3 Empty.mp3', cause },
    { fileName: '4 Notes.m4a', cause },
  ]);
  expect((await app.shows.read(id)).cues.slice(3)).toMatchObject([
    { number: '3', name: '2 Door', kind: 'SE' },
    { number: '4', name: '10 Rain', kind: 'BGM' },
  ]);
  await expectWhole(app);
});

test.each([
  ['missing', (stored) => stored.delete(bellPath())],
  ['damaged', (stored) => stored.set(bellPath(), TONES[3])],
])('the same content again repairs a %s copy', async (_, harm) => {
  const fileCount = app.device.stored.size;
  harm(app.device.stored);
  await importFiles({ 'Again.wav': TONES[0] });
  expect(app.device.stored.size).toBe(fileCount);
  await expectWhole(app);
});

describe('a batch of 20 files', () => {
  const names = Array.from({ length: 20 }, (_, at) => `Take ${at + 1}`);
  const batch = Object.fromEntries(
    names.map((name, at) => [
      `${name}.wav`,
      toneWav({ hz: 600 + at, seconds: 0.02 }),
    ]),
  );
  const importedNames = async () =>
    (await app.shows.read(id)).cues.slice(3).map(({ name }) => name);

  /** Does `act` once, part-way through. */
  function importAnd(act, signal) {
    let _acted;
    const onProgress = (done) => {
      if (done > 0.5) _acted ??= [act()];
    };
    return importFiles(batch, { signal, onProgress });
  }

  async function expectFirstOnesKept({ importedPaths, failures }) {
    expect(failures).toEqual([]);
    expect(importedPaths.length).toBeGreaterThan(0);
    expect(importedPaths.length).toBeLessThan(names.length);
    expect(await importedNames()).toEqual(names.slice(0, importedPaths.length));
    await expectWhole(app);
  }

  test('keeps the cues already in when cancelled', async () => {
    const cancel = new AbortController();
    const report = await importAnd(() => cancel.abort(), cancel.signal);
    expect(report.stoppedBy).toBeNull();
    await expectFirstOnesKept(report);
  });

  test('stops once when the set is locked, and copies nothing more', async () => {
    app.device.inject(null);
    const report = await importAnd(() => app.shows.setLocked(id, true));
    expect(report.stoppedBy).toMatch('"Act One" is locked');
    const copies = app.device.state.calls.filter((call) => call === 'write');
    expect(copies.length).toBeLessThan(names.length);
    await expectFirstOnesKept(report);
  });

  test('stops once when the set is deleted', async () => {
    expect(await importAnd(() => app.shows.remove(id))).toMatchObject({
      failures: [],
      stoppedBy: 'That set has been deleted.',
    });
    await expectWhole(app);
  });

  test('goes on when another set is locked', async () => {
    const other = (await app.shows.create('Act Two')).set;
    await importAnd(() => app.shows.setLocked(other.id, true));
    expect(await importedNames()).toEqual(names);
  });
});

test('files that fit alone but not together do not eat the spare space', async () => {
  app.device.state.freeBytes = 8 * MB + 1.5 * TONES[2].length;
  const { write } = app.device.files;
  app.device.files.write = (path, bytes) => {
    app.device.state.freeBytes -= bytes.length;
    return write(path, bytes);
  };
  const { failures } = await importFiles({
    'a.wav': TONES[2],
    'b.wav': TONES[3],
  });
  expect(failures).toEqual([{ fileName: 'b.wav', cause: STORAGE_FULL }]);
});

test('a file that this device cannot decode is refused with its codec', async () => {
  app.device.probeAudio = () => Promise.reject(new Error('No decoder'));
  const { failures } = await importFiles({
    'a.m4a': mp4File({ codec: 'alac' }),
  });
  expect(failures[0].cause).toBe(
    "This file can't be played. This device cannot decode its ALAC audio.",
  );
  await expectWhole(app);
});

test('leaves no file behind a cancelled editor', async () => {
  const { release } = await app.importAudio(app.pickBytes('a.wav', TONES[2]));
  await release();
  await expectWhole(app);
});

test('refuses an oversized file and a full disk before copying', async () => {
  const picked = app.pickBytes('a.wav', TONES[2]);
  app.device.inject(null);
  await expect(
    app.importAudio({ ...picked, size: 3 * 2 ** 30 }),
  ).rejects.toThrow('limit of 2 GB');
  app.device.state.freeBytes = 1000;
  await expect(app.importAudio(picked)).rejects.toThrow(STORAGE_FULL);
  expect(app.device.state.calls).not.toContain('write');
});

test('a bad script leaves the old one and its pins', async () => {
  await expect(attach(app, id, TONES[0])).rejects.toThrow(/not a PDF/i);
  await expect(attach(app, id, await passwordScript())).rejects.toThrow(
    /password/,
  );
  expect(await allContent(app)).toEqual([contentOf(show)]);
  await expectWhole(app);
});
