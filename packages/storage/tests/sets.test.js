import {
  deleteCues,
  deletePin,
  mediaPaths,
  moveCue,
  removeScript,
  renumberCues,
  restoreCues,
  restyleCues,
  STORAGE_FULL,
  standbyCueId,
} from '@stagecue/models';
import { beforeEach, describe, expect, test } from 'vitest';
import { pagePath } from '../src';
import { addSampleShow } from '../src/sample';
import { toneWav } from './support/audio.js';
import { passwordScript } from './support/pdfs.js';
import {
  addCue,
  addPlay,
  allContent,
  allShows,
  attach,
  contentOf,
  expectWhole,
  exported,
  LIBRARY,
  pin,
  problemsIn,
  restart,
  restore,
  SCRIPTS,
  start,
  TONES,
} from './support/shows.js';

let app;
let show;
let id;
const firstCue = () => show.cues[0].id;
const bellPath = () => show.assets[show.cues[0].audioAssetId].localPath;
const edit = (change) => app.shows.edit(id, change);
const importFiles = (files, task) =>
  app.importCues(
    id,
    Object.entries(files).map((file) => app.pickBytes(...file)),
    task,
  );

beforeEach(async () => {
  app = await start();
  show = await addPlay(app);
  id = show.set.id;
});

describe('a locked set, also after a restart', () => {
  let backup;
  beforeEach(async () => {
    backup = await exported(app, id);
    await app.shows.setLocked(id, true);
    app = await restart(app);
  });

  test.each(
    Object.entries({
      'a new cue': () => edit(addCue('new')),
      'a changed cue': () => edit(addCue(firstCue())),
      'deleting a cue': () => edit(deleteCues(new Set([firstCue()]))),
      reordering: () => edit(moveCue(firstCue(), 2)),
      renumbering: () => edit(renumberCues),
      recolouring: () =>
        edit(restyleCues(new Set([firstCue()]), { color: 'red' })),
      'placing a pin': () => edit(pin('new', firstCue(), 1)),
      'moving a pin': () => edit(pin(show.markers[0].id, firstCue(), 2)),
      'deleting a pin': () => edit(deletePin(show.markers[0].id)),
      'a new script': () => attach(app, id, SCRIPTS[3]),
      'removing the script': () => edit(removeScript),
      'an import': () => importFiles({ 'a.wav': TONES[2] }),
      'being replaced by a backup': () => restore(app, backup, id),
      'being deleted': () => app.shows.remove(id),
    }),
  )('refuses %s', async (_, change) => {
    const before = await allShows(app);
    await expect(change()).rejects.toThrow('"Act One" is locked');
    expect(await allShows(app)).toEqual(before);
    await expectWhole(app);
  });

  test('moves its pointer and turns pages, which are not edits', async () => {
    await app.shows.setStandby(id, null);
    await app.preferences.saveView(id, { tab: 'script', page: 2 });
    app = await restart(app);
    expect((await app.shows.read(id)).set).toEqual({
      ...show.set,
      locked: true,
      livePointer: 3,
    });
    expect(await app.preferences.readView(id)).toMatchObject({
      tab: 'script',
      page: 2,
    });
  });

  test('duplicates unlocked, at the top and first in the list', async () => {
    const copy = await app.shows.duplicate(id);
    expect(contentOf(copy)).toEqual({
      ...contentOf(show),
      name: 'Act One copy',
      livePointer: 0,
    });
    expect(await app.shows.list()).toMatchObject([
      { id: copy.set.id, locked: false, cueCount: 3, pinCount: 2 },
      { id, locked: true },
    ]);
  });
});

test('a duplicate shares its media, which goes with the last set', async () => {
  const paths = [...app.device.stored.keys()];
  const copy = await app.shows.duplicate(id);
  await app.shows.remove(id);
  expect([...app.device.stored.keys()]).toEqual(paths);
  await expectWhole(app);
  await app.shows.remove(copy.set.id);
  expect(app.device.stored.size).toBe(0);
});

test('undoing a delete brings back the cue with its pins and audio', async () => {
  const ids = new Set([firstCue()]);
  const release = app.holdMedia(mediaPaths(show));
  expect((await edit(deleteCues(ids))).markers).toHaveLength(1);
  await edit(restoreCues(show, ids));
  await release();
  app = await restart(app);
  expect(await allContent(app)).toEqual([contentOf(show)]);
  await expectWhole(app);
});

test('a deleted standby cue hands on to the next, and its file goes when Undo ends', async () => {
  const release = app.holdMedia(mediaPaths(show));
  const after = await edit(deleteCues(new Set([firstCue(), show.cues[1].id])));
  expect(standbyCueId(after)).toBe(show.cues[2].id);
  await app.shows.list();
  expect(app.device.stored.has(bellPath())).toBe(true);
  await release();
  expect(app.device.stored.has(bellPath())).toBe(false);
});

describe('importing', () => {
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

  test('keeps the cues already in when cancelled', async () => {
    const cancel = new AbortController();
    const onProgress = (done) => done > 0.6 && cancel.abort();
    await importFiles(
      { 'a.wav': TONES[2], 'b.wav': TONES[3] },
      { signal: cancel.signal, onProgress },
    );
    expect((await app.shows.read(id)).cues.at(-1).name).toBe('a');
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
});

describe('the pre-show check', () => {
  const scriptPath = () => show.script.localPath;
  test.each([
    ['audio-missing', (stored) => stored.delete(bellPath())],
    [
      'audio-unreadable',
      (stored) => stored.set(bellPath(), TONES[0].subarray(0, 99)),
    ],
    ['audio-unreadable', (stored) => stored.get(bellPath()).fill(0)],
    ['no-source', () => edit(addCue('new', {}, null))],
    ['script-missing', (stored) => stored.delete(scriptPath())],
    ['script-changed', (stored) => stored.set(scriptPath(), SCRIPTS[3])],
    ['pages-missing', (stored) => stored.delete(pagePath(scriptPath(), 2))],
    ['pin-off-script', () => attach(app, id, SCRIPTS[1])],
  ])('finds the error %s without loading a player', async (code, harm) => {
    expect(await problemsIn(app, id)).toEqual([]);
    await harm(app.device.stored);
    app.device.inject(null);
    expect(await problemsIn(app, id)).toEqual([code]);
    expect(app.device.state.calls).not.toContain('probeAudio');
  });

  test('warns of silence, a repeated number and a cue with no play pin', async () => {
    await edit(addCue('new', { number: '２.５', volume: 0 }));
    const results = await app.check(id, LIBRARY);
    const found = results.filter(({ itemId }) => itemId === 'new');
    expect(found.map(({ severity, code }) => `${severity} ${code}`)).toEqual([
      'warning silent',
      'warning repeated-number',
      'warning unplaced',
    ]);
  });
});

test('lost pages are drawn again from the script', async () => {
  app.device.stored.delete(pagePath(show.script.localPath, 1));
  expect(await app.hasAllPages(show.script)).toBe(false);
  await app.redrawPages(show.script, {});
  await expectWhole(app);
});

test('the sample show is whole and opens on its script', async () => {
  const sampleId = await addSampleShow(app, {});
  expect((await app.shows.read(sampleId)).markers.length).toBeGreaterThan(0);
  expect((await app.preferences.readView(sampleId)).tab).toBe('script');
  await expectWhole(app);
});
