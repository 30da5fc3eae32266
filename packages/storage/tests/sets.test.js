import {
  deleteCues,
  deletePin,
  mediaPaths,
  moveCue,
  removeScript,
  renumberCues,
  restoreCues,
  restyleCues,
} from '@stagecue/models';
import { beforeEach, describe, expect, test } from 'vitest';
import { standbyCueId } from '../../models/tests/support/shows.js';
import { pagePath } from '../src';
import { addSampleShow } from '../src/sample';
import {
  addCue,
  addPlay,
  allContent,
  allShows,
  attach,
  contentOf,
  expectWhole,
  exported,
  importInto,
  pin,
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
const importFiles = (files, task) => importInto(app, id, files, task);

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
