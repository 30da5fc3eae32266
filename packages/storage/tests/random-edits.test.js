import {
  attempt,
  CUE_COLORS,
  CUE_KINDS,
  deleteCues,
  deletePin,
  duplicateCue,
  mediaPaths,
  moveCue,
  removeScript,
  renumberCues,
  restoreCues,
  restyleCues,
} from '@stagecue/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { standbyCueId } from '../../models/tests/support/shows.js';
import {
  addCue,
  addPlay,
  allShows,
  attach,
  contentOf,
  expectWhole,
  exported,
  pin,
  restart,
  restore,
  SCRIPTS,
  start,
  THUNDER,
  TONES,
} from './support/shows.js';

const SEED = 20270106;
const pick = (items, index) => items[index % items.length];
const cueAt = (show, index) => pick(show.cues, index)?.id ?? 'deleted';
const editing = (make) => (app, show, step) =>
  app.shows.edit(show.set.id, make(show, step, app.newId()));

const ACTIONS = {
  add: editing((show, { a, settings }, id) =>
    addCue(id, settings, a % 4 ? THUNDER : null, pick(show.cues, a)?.id),
  ),
  change: editing((show, { a, settings }, id) =>
    addCue(pick(show.cues, a)?.id ?? id, settings),
  ),
  copy: editing((show, { a }, id) => duplicateCue(cueAt(show, a), id)),
  move: editing((show, { a, b }) => moveCue(cueAt(show, a), b % 6)),
  restyle: editing((show, { a, settings: { color } }) =>
    restyleCues(new Set([cueAt(show, a)]), { color }),
  ),
  remove: editing((show, { a, b }) =>
    deleteCues(new Set([cueAt(show, a), cueAt(show, b)])),
  ),
  renumber: editing(() => renumberCues),
  place: editing((show, { a, b, spot }, id) =>
    pin(id, cueAt(show, a), 1 + (b % 2), spot),
  ),
  unpin: editing((show, { a }) => deletePin(pick(show.markers, a)?.id)),
  detach: editing(() => removeScript),
  attach: (app, { set }, { a, b }) =>
    attach(app, set.id, SCRIPTS[1 + (a % 3)], [
      { afterPage: a % 2, by: (b % 3) - 1 },
    ]),
  import: (app, { set }, { a, b }) =>
    app.importCues(
      set.id,
      [a, b].map((at) => app.pickBytes(`${at}.wav`, pick(TONES, at))),
    ),
  async undoDelete(app, show, { a }) {
    const ids = new Set([cueAt(show, a)]);
    const release = app.holdMedia(mediaPaths(show));
    await attempt(() => app.shows.edit(show.set.id, deleteCues(ids)));
    await app.shows.edit(show.set.id, restoreCues(show, ids)).finally(release);
  },
  standBy: (app, show, { a }) =>
    app.shows.setStandby(show.set.id, a % 5 ? cueAt(show, a) : null),
  lock: (app, { set }, { a }) => app.shows.setLocked(set.id, a % 4 === 0),
  duplicateSet: (app, { set }) => app.shows.duplicate(set.id),
  deleteSet: (app, { set }) => app.shows.remove(set.id),
};

const text = (maxLength) => fc.string({ unit: 'grapheme', maxLength });
const upTo = (max) =>
  fc.integer({ min: 0, max: 2 ** 30 }).map((n) => (max * n) / 1073741827);
const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'place', 'place', 'add'),
    a: fc.nat(59),
    b: fc.nat(59),
    spot: fc.record({
      x: upTo(1),
      y: upTo(1),
      action: fc.constantFrom('play', 'stop'),
    }),
    settings: fc.record({
      number: fc.constantFrom('1', '007', '12.50', '1e3', 'Q4a', 'null'),
      name: text(12).map((name) => `n${name}`),
      notes: text(30),
      kind: fc.constantFrom(...CUE_KINDS),
      color: fc.constantFrom(...CUE_COLORS),
      volume: fc.nat(100),
      fadeInSec: upTo(10),
      loop: fc.boolean(),
      onPad: fc.boolean(),
    }),
  }),
  { minLength: 8, maxLength: 30, size: 'max' },
);

/** Plays the steps, and returns each set as its last commit announced it. */
async function play(app, script, afterEach = () => {}) {
  const known = new Map();
  app.shows.onCommit((show) => known.set(show.set.id, show));
  await addPlay(app);
  for (const step of script) {
    if (known.size === 0) await app.shows.create('Empty');
    const show = pick([...known.values()], step.b);
    const [error] = await attempt(() => ACTIONS[step.action](app, show, step));
    if (error && error.name !== 'Refusal') throw error;
    if (!error && step.action === 'deleteSet') known.delete(show.set.id);
    await afterEach(step, show, known.get(show.set.id));
  }
  return known;
}

test('random edits leave nothing loose, and a restart shows what was on screen', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const app = await start();
      const known = await play(
        app,
        script,
        async ({ action }, before, after) => {
          await expectWhole(app);
          const standby = standbyCueId(before);
          if (['standBy', 'undoDelete'].includes(action)) return;
          if (!after?.cues.some(({ id }) => id === standby)) return;
          expect(standbyCueId(after)).toBe(standby);
        },
      );
      const reopened = await restart(app);
      const shows = await allShows(reopened);
      expect(shows).toHaveLength(known.size);
      for (const show of shows) {
        const { markers, ...rest } = known.get(show.set.id);
        expect(show).toEqual({ ...rest, markers: show.markers });
        expect(new Set(show.markers)).toEqual(new Set(markers));
      }
      reopened.device.powerOff();
    }),
    { seed: SEED, numRuns: 30, endOnFailure: true },
  ));

test('any set restores on another device with the same content', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const [app, other] = [await start(), await start()];
      for (const show of (await play(app, script)).values()) {
        const { set } = await restore(other, await exported(app, show.set.id));
        await other.shows.create('Clears the cached set');
        expect(contentOf(await other.shows.read(set.id))).toEqual(
          contentOf(show),
        );
        expect(set.locked).toBe(false);
      }
      await expectWhole(other);
      for (const { device } of [app, other]) device.powerOff();
    }),
    { seed: SEED + 1, numRuns: 15, endOnFailure: true },
  ));
