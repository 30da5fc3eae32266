import { MB } from '@stagecue/models';
import { beforeEach, describe, expect, test } from 'vitest';
import { pagePath } from '../src';
import { mp4File } from './support/audio.js';
import {
  addCue,
  addPlay,
  attach,
  expectWhole,
  exported,
  importInto,
  LIBRARY,
  problemsIn,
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

const findingsFor = async (wantedId) =>
  (await app.check(id, LIBRARY))
    .filter(({ itemId }) => itemId === wantedId)
    .map(({ severity, code }) => `${severity} ${code}`);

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
])('finds the error %s', async (code, harm) => {
  expect(await problemsIn(app, id)).toEqual([]);
  await harm(app.device.stored);
  expect(await problemsIn(app, id)).toEqual([code]);
});

test('warns of silence, a repeated number and a cue with no play pin', async () => {
  await edit(addCue('new', { number: '２.５', volume: 0 }));
  expect(await findingsFor('new')).toEqual([
    'warning silent',
    'warning repeated-number',
    'warning unplaced',
  ]);
});

test.each([
  ['error zero-duration', { durationMs: 0 }],
  ['warning large', { sizeBytes: 200 * MB + 1 }],
  ['ok ok', { sizeBytes: 200 * MB }],
])('gives "%s" for audio with %o', async (finding, facts) => {
  const asset = { ...show.assets[show.cues[0].audioAssetId], ...facts };
  await edit(addCue(firstCue(), {}, { type: 'file', asset }));
  app.device.state.statedSizes.set(asset.localPath, asset.sizeBytes);
  expect(await findingsFor(firstCue())).toEqual([finding]);
});

test('warns of a script over 200 MB', async () => {
  app.device.state.statedSizes.set(scriptPath(), 200 * MB + 1);
  expect(await findingsFor(show.script.id)).toEqual(['warning large']);
});

describe('a set restored from a device with other decoders', () => {
  const lengths = [1, 2, 3, 4, 5];
  const takes = (name, codec) =>
    lengths.map((seconds) => [
      `${name} ${seconds}.m4a`,
      mp4File({ codec, seconds }),
    ]);
  let probed;

  async function errorsWithout(isRefused) {
    await importFiles(
      Object.fromEntries([
        ...takes('Lossless', 'alac'),
        ...takes('Plain', 'mp4a'),
      ]),
    );
    const backup = await exported(app, id);
    app = await start();
    probed = [];
    app.device.probeAudio = async (path) => {
      probed.push(path);
      if (isRefused(Buffer.from(app.device.stored.get(path))))
        throw new Error('No decoder');
    };
    const restored = await restore(app, backup);
    expect(restored.cues).toHaveLength(13);
    await expectWhole(app);
    const results = await app.check(restored.set.id, LIBRARY);
    return results.filter(({ severity }) => severity === 'error');
  }

  test('comes back whole, and each cue that cannot be decoded is named with its codec', async () => {
    expect(
      await errorsWithout((bytes) => bytes.includes('alac')),
    ).toMatchObject(
      lengths.map((take) => ({
        title: `Cue ${take + 2}, Lossless ${take}`,
        code: 'audio-undecodable',
        message: expect.stringMatching('cannot decode its ALAC audio'),
      })),
    );
  });

  test('costs one probe for each encoding, however many files share it', async () => {
    expect(await errorsWithout(() => false)).toEqual([]);
    expect(probed).toHaveLength(3);
  });

  test('does not blame its other files for one that fails', async () => {
    let plainProbes = 0;
    const errors = await errorsWithout(
      (bytes) => bytes.includes('mp4a') && ++plainProbes === 1,
    );
    expect(errors).toHaveLength(1);
  });
});
