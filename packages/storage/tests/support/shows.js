import {
  mediaPaths,
  newCueSettings,
  putPin,
  replaceScript,
  saveCue,
} from '@stagecue/models';
import { expect } from 'vitest';
import { openStorage, pagePath } from '../../src';
import { toneWav } from './audio.js';
import { memoryDevice, sha256Of } from './memory-device.js';
import { textScript } from './pdfs.js';

export const LIBRARY = [{ key: 'thunder', durationMs: 4000 }];
export const THUNDER = { type: 'library', key: 'thunder' };
export const TONES = [220, 330, 440, 550].map((hz) =>
  toneWav({ hz, seconds: 0.02 }),
);
/** By page count. */
export const SCRIPTS = {
  1: await textScript(1),
  2: await textScript(2),
  3: await textScript(3),
};

export async function start(disk) {
  const device = memoryDevice(disk);
  return { ...(await openStorage(device)), device };
}

export const restart = (app) => start(app.device.powerOff());

export const addCue = (id, settings = {}, audio = THUNDER, afterId) =>
  saveCue(
    { id, settings: { ...newCueSettings('9'), name: id, ...settings }, audio },
    afterId,
  );

export const pin = (id, cueId, page, more = {}) =>
  putPin({
    id,
    cueId,
    page,
    x: 0.25,
    y: 0.5,
    action: 'play',
    inTray: false,
    ...more,
  });

/** `files` maps each name to its bytes. */
export const importInto = (app, setId, files, task) =>
  app.importCues(
    setId,
    Object.entries(files).map((file) => app.pickBytes(...file)),
    task,
  );

export async function attach(app, setId, bytes, shifts) {
  const picked = app.pickBytes('台本.pdf', bytes);
  const { file, release } = await app.importScript(picked);
  return app.shows
    .edit(setId, replaceScript(file, app.newId(), shifts))
    .finally(release);
}

/** Two imported cues and a library cue, a two-page script, a play pin and a stop pin. */
export async function addPlay(app, name = 'Act One') {
  const { id } = (await app.shows.create(name)).set;
  await app.importCues(id, [
    app.pickBytes('Bell.wav', TONES[0]),
    app.pickBytes('雷 #2 50%.WAV', TONES[1]),
  ]);
  const settings = {
    number: '2.5',
    name: 'Storm',
    kind: 'BGM',
    loop: true,
    fadeOutSec: 1.5,
    notes: 'On "go"',
  };
  await app.shows.edit(id, addCue(app.newId(), settings));
  const { cues } = await attach(app, id, SCRIPTS[2]);
  await app.shows.edit(id, pin(app.newId(), cues[0].id, 1));
  await app.shows.edit(id, pin(app.newId(), cues[2].id, 2, { action: 'stop' }));
  return app.shows.setStandby(id, cues[1].id);
}

export async function exported(app, setId, mayOmit = async () => false) {
  const options = { appVersion: '1.0.0', mayOmit };
  const { path } = await app.exportBackup(setId, options);
  return app.device.stored.get(path);
}

export async function restore(app, bytes, replacedSetId = null, task) {
  const backup = await app.openBackup(app.pickBytes('renamed.bin', bytes));
  return backup.restore(replacedSetId, task).finally(backup.close);
}

/** A set without its ids and times, so that copies compare equal. */
export function contentOf({ set, cues, assets, script, markers }) {
  const file = ({ id, setId, importedAt, ...rest }) => rest;
  return {
    name: set.name,
    livePointer: set.livePointer,
    script: script && file(script),
    cues: cues.map(({ id, setId, audioAssetId, ...cue }) => ({
      ...cue,
      audio: audioAssetId && file(assets[audioAssetId]),
      pins: markers
        .filter(({ cueId }) => cueId === id)
        .map(
          ({ page, x, y, action, inTray }) =>
            `${action} ${page} ${x} ${y} ${inTray}`,
        )
        .sort(),
    })),
  };
}

export async function allShows(app) {
  const shows = [];
  for (const { id } of await app.shows.list()) {
    const show = await app.shows.read(id);
    const markers = show.markers.toSorted((a, b) => a.id.localeCompare(b.id));
    shows.push({ ...show, markers });
  }
  return shows;
}

export const allContent = async (app) => (await allShows(app)).map(contentOf);

export const problemsIn = async (app, setId) =>
  (await app.check(setId, LIBRARY))
    .filter(({ severity }) => severity === 'error')
    .map(({ code }) => code);

function expectTiedUp(device, { set, cues, assets, script, markers }) {
  const order = device.rows(
    `select "order" from cues where setId = '${set.id}' order by 1`,
  );
  expect(order.flat()).toEqual(cues.map((_, index) => index));
  expect(set.livePointer).toBeGreaterThanOrEqual(0);
  expect(set.livePointer).toBeLessThanOrEqual(cues.length);
  expect(new Set(Object.keys(assets))).toEqual(
    new Set(cues.map((cue) => cue.audioAssetId).filter(Boolean)),
  );
  for (const marker of markers) {
    expect(cues.map(({ id }) => id)).toContain(marker.cueId);
    expect(marker.scriptId).toBe(script.id);
  }
}

/** Nothing dangles, and the disk holds exactly the files that the sets refer to, undamaged. */
export async function expectWhole(app) {
  const { device } = app;
  const shows = await allShows(app);
  for (const show of shows) expectTiedUp(device, show);
  expect(device.rows('pragma foreign_key_check')).toEqual([]);
  const media = shows.flatMap(mediaPaths);
  const pages = shows.flatMap(({ script }) =>
    (script?.pageShapes ?? []).map((_, at) =>
      pagePath(script.localPath, at + 1),
    ),
  );
  expect(new Set(device.stored.keys())).toEqual(new Set([...media, ...pages]));
  for (const path of media) {
    expect(path).toContain(sha256Of(device.stored.get(path)));
  }
  for (const path of pages) {
    expect(Buffer.from(device.stored.get(path)).includes('%%EOF')).toBe(true);
  }
  expect(device.state.unsafePaths).toEqual([]);
}
