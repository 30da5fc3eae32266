import {
  attempt,
  deleteCues,
  describeFailure,
  Refusal,
  STORAGE_FULL,
} from '@stagecue/models';
import { describe, expect, test } from 'vitest';
import {
  addPlay,
  allContent,
  attach,
  expectWhole,
  exported,
  importInto,
  restart,
  restore,
  SCRIPTS,
  start,
  TONES,
} from './support/shows.js';

async function backupFromElsewhere() {
  const app = await start();
  const { id } = (await app.shows.create('On tour')).set;
  await app.importCues(
    id,
    [0, 3].map((at) => app.pickBytes(`${at}.wav`, TONES[at])),
  );
  await attach(app, id, SCRIPTS[1]);
  return exported(app, id);
}

const backup = await backupFromElsewhere();
const first = await start();
const { set, cues, script } = await addPlay(first);
const oldState = await allContent(first);
const disk = first.device.powerOff();

const JOBS = {
  async 'importing audio'(app) {
    const picked = app.pickBytes('Door.wav', TONES[2]);
    const [failure] = (await app.importCues(set.id, [picked])).failures;
    if (failure) throw new Refusal(failure.cause);
  },
  'duplicating a set': (app) => app.shows.duplicate(set.id),
  'deleting a cue': (app) =>
    app.shows.edit(set.id, deleteCues(new Set([cues[0].id]))),
  'deleting a set': (app) => app.shows.remove(set.id),
  'replacing the script': (app) =>
    attach(app, set.id, SCRIPTS[3], [{ afterPage: 1, by: 1 }]),
  'attaching the same script': (app) => attach(app, set.id, SCRIPTS[2]),
  'drawing its pages again': (app) => app.redrawPages(script, {}),
  exporting: (app) => exported(app, set.id),
  'restoring as a new set': (app) => restore(app, backup),
  'restoring over a set': (app) => restore(app, backup, set.id),
};

/** Runs a job with one fault, and lets the clearing up that follows it finish. */
async function run(job, kind, at) {
  const app = await start(disk);
  app.device.inject(kind, at);
  const [error] = await attempt(() => job(app));
  await new Promise(setImmediate);
  const calls = [...app.device.state.calls];
  if (kind !== 'kill') app.device.inject(null);
  return { app, error, calls };
}

describe.each(Object.entries(JOBS))('%s', (_, job) => {
  test.each([
    ['fails', 'fail'],
    ['is killed', 'kill'],
    ['meets a full disk', 'full'],
  ])(
    'leaves the old state or the new one, whole, when any step %s',
    async (_, kind) => {
      const clean = await run(job, null);
      expect(clean.error).toBeNull();
      const newState = await allContent(clean.app);
      let refusals = 0;

      for (const [at, call] of clean.calls.entries()) {
        const where = `step ${at}, ${call}`;
        const { app, error } = await run(job, kind, at);
        // What the operator is told must be what happened.
        const expected = error ? oldState : newState;
        if (error) refusals += 1;
        if (kind !== 'kill')
          expect(await allContent(app), where).toEqual(expected);
        if (error && kind === 'full') {
          expect(describeFailure(error), where).toBe(STORAGE_FULL);
          await expectWhole(app);
        }
        const reopened = await restart(app);
        expect(await allContent(reopened), where).toEqual(expected);
        await expectWhole(reopened);
        reopened.device.powerOff();
      }
      expect(refusals).toBeGreaterThan(0);
    },
  );
});

test.each(['fail', 'kill', 'full'])(
  'a batch with twins in it keeps exactly the cues that it reports when any step goes wrong (%s)',
  async (kind) => {
    const files = { 'a.wav': TONES[2], 'b.wav': TONES[2], 'c.wav': TONES[0] };
    let report;
    async function job(app) {
      report = { importedPaths: [] };
      report = await importInto(app, set.id, files);
    }
    for (const at of (await run(job, null)).calls.keys()) {
      const app = await restart((await run(job, kind, at)).app);
      expect((await app.shows.read(set.id)).cues).toHaveLength(
        cues.length + report.importedPaths.length,
      );
      await expectWhole(app);
      app.device.powerOff();
    }
  },
);
