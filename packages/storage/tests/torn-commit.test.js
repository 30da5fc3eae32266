import { isDeepStrictEqual } from 'node:util';
import { attempt, describeFailure, STORAGE_FULL } from '@stagecue/models';
import { expect, test, vi } from 'vitest';
import { openStorage } from '../src';
import { openBrowserSql } from './support/browser-sqlite.js';
import { memoryDevice } from './support/memory-device.js';
import {
  addPlay,
  allContent,
  attach,
  exported,
  importInto,
  restore,
  SCRIPTS,
  start,
  TONES,
} from './support/shows.js';

// The file layer warns when it finds a journal that was half deleted.
vi.spyOn(console, 'warn').mockImplementation(() => {});

/** `kills` gains the disk as it stands before each write that SQLite makes. The disk has room for `growths` of them to grow. */
async function startOn(disk = {}) {
  const device = memoryDevice({ files: disk.files });
  const sqlFiles = new Map(disk.sqlFiles);
  const kills = [];
  const room = { growths: Number.POSITIVE_INFINITY };
  const diskNow = () => ({
    files: new Map(device.stored),
    sqlFiles: new Map(sqlFiles),
  });
  device.openSql = (name) =>
    openBrowserSql(sqlFiles, name, (grows) => {
      kills.push(diskNow());
      if (grows && --room.growths < 0)
        throw new DOMException('No room', 'QuotaExceededError');
    });
  const storage = await openStorage(device);
  kills.length = 0;
  return { ...storage, device, kills, room, diskNow };
}

async function stateOf(app) {
  const content = await allContent(app);
  return { content, paths: [...app.device.stored.keys()].sort() };
}

const elsewhere = await start();
const tourId = (await elsewhere.shows.create('On tour')).set.id;
await importInto(elsewhere, tourId, { 'Door.wav': TONES[3] });
await attach(elsewhere, tourId, SCRIPTS[1]);
const backup = await exported(elsewhere, tourId);

const first = await startOn();
const { set } = await addPlay(first);
const oldState = await stateOf(first);

const JOBS = Object.entries({
  'restoring over a set': (app) => restore(app, backup, set.id),
  'deleting a set': (app) => app.shows.remove(set.id),
});

test.each(JOBS)(
  '%s, killed at any write inside its commit, leaves the old state or the new one',
  async (_, job) => {
    const app = await startOn(first.diskNow());
    await job(app);
    const newState = await stateOf(app);
    const outcomes = [];
    for (const disk of app.kills) {
      const state = await stateOf(await startOn(disk));
      const isNew = isDeepStrictEqual(state, newState);
      if (!isNew) expect(state).toEqual(oldState);
      outcomes.push(isNew ? 'new' : 'old');
    }
    expect(outcomes.join(' ')).toMatch(/^(old ){20,}(new ?)+$/);
  },
);

test.each(JOBS)(
  '%s, on a disk that fills inside its commit, changes nothing, and the next save holds',
  async (_, job) => {
    let refusals = 0;
    for (let growths = 0; growths === refusals; growths += 1) {
      const app = await startOn(first.diskNow());
      app.room.growths = growths;
      const [error] = await attempt(() => job(app));
      if (!error) continue;
      refusals += 1;
      expect(describeFailure(error)).toBe(STORAGE_FULL);
      expect(await stateOf(app), `after ${growths} writes`).toEqual(oldState);
      expect(await stateOf(await startOn(app.diskNow()))).toEqual(oldState);
      app.room.growths = Number.POSITIVE_INFINITY;
      await app.shows.duplicate(set.id);
      expect(await stateOf(await startOn(app.diskNow()))).toEqual(
        await stateOf(app),
      );
    }
    expect(refusals).toBeGreaterThan(10);
  },
);
