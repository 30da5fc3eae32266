import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  allContent,
  allShows,
  expectWhole,
  problemsIn,
  restore,
  start,
} from './support/shows.js';
import { unzip } from './support/zips.js';

// Operators hold files like these, so they are never made again. A new release adds a folder.
const fixture = (name) =>
  readFileSync(new URL(`fixtures/1.0.0/${name}`, import.meta.url));

const ACT_ONE = {
  name: 'Act One',
  livePointer: 1,
  script: { fileName: '台本.pdf', pageCount: 2 },
  cues: [
    {
      number: '1',
      name: 'Bell',
      kind: 'SE',
      color: 'orange',
      audio: { fileName: 'Bell.wav', durationMs: 20 },
      pins: ['play 1 0.25 0.5 false'],
    },
    {
      number: '2',
      name: '雷 #2 50%',
      audio: { mimeType: 'audio/wav' },
      pins: [],
    },
    {
      number: '2.5',
      name: 'Storm',
      kind: 'BGM',
      libraryKey: 'thunder',
      loop: true,
      fadeOutSec: 1.5,
      notes: 'On "go"',
      pins: ['stop 2 0.25 0.5 false'],
    },
  ],
};

test('a backup made by 1.0.0 restores whole', async () => {
  const app = await start();
  const { set } = await restore(app, fixture('backup.zip'));
  expect(await allContent(app)).toMatchObject([ACT_ONE]);
  expect(await problemsIn(app, set.id)).toEqual([]);
  await expectWhole(app);
});

test('a database made by 1.0.0 opens whole', async () => {
  const media = await unzip(fixture('backup.zip'));
  const app = await start({
    databases: [['stagecue-1.db', fixture('stagecue-1.db')]],
    files: [...media].map(([name, bytes]) => [`media/${name}`, bytes]),
  });
  const [{ set, script }] = await allShows(app);
  await app.redrawPages(script, {});
  expect(set.locked).toBe(true);
  expect(await allContent(app)).toMatchObject([ACT_ONE]);
  expect(await app.preferences.read()).toEqual({
    appearance: 'light',
    openSetId: set.id,
  });
  expect(await app.preferences.readView(set.id)).toMatchObject({
    tab: 'script',
    page: 2,
  });
  expect(await problemsIn(app, set.id)).toEqual([]);
  await expectWhole(app);
});
