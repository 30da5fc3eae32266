import assert from 'node:assert/strict';
import fc from 'fast-check';
import { test } from 'vitest';
import { CROSSFADE_MS, LOAD_LIMIT_MS } from '../src/index';
import { createBooth, soundOf } from './support';

const SEED = 4_2027;
const SEQUENCES = 10_000;
const CUES = ['a', 'b', 'c'];
const SOUNDING = ['fadingIn', 'playing', 'fadingOut'];
const FADE_ALL_LIMIT_MS = 3000;
const ROUNDING = 1e-9;

const fade = fc.constantFrom(0, 0, 0.02, 1, 10);
const cue = fc.record({
  volume: fc.constantFrom(0, 35, 100),
  fadeInSec: fade,
  fadeOutSec: fade,
  loop: fc.boolean(),
  durationMs: fc.constantFrom(30, 900, 7000, 60_000),
});
const cueId = fc.constantFrom(...CUES);
const step = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const fixture = fc.constantFrom(
  {},
  { loadMs: 20 },
  { loadMs: 700 },
  { loadMs: LOAD_LIMIT_MS + 500 },
  { missing: true },
  { loadMs: 200, missing: true },
);
const steps = fc.array(
  fc.oneof(
    step(8, 'play', cueId),
    step(8, 'wait', fc.constantFrom(0, 0, 10, 25, 60, 400, 1500, 3000)),
    step(3, 'stop', cueId),
    step(1, 'fadeAll'),
    step(1, 'stopAll'),
    step(2, 'interrupt'),
    step(2, 'resume'),
    step(2, 'prepare', fc.subarray(CUES)),
    step(2, 'changeLoading', fc.tuple(cueId, fixture)),
    step(1, 'failPlayer', fc.nat(5)),
    step(1, 'refuseStarts', fc.boolean()),
  ),
  { minLength: 5, maxLength: 40, size: 'max' },
);

/** What the operator is owed, tracked apart from the engine. */
function createModel(booth, sounds) {
  const { engine, output, clock } = booth;
  /** For each cue that may sound: when it must be gone, and how loud it may be. */
  const owed = new Map();
  const fired = [];
  const voiceOf = (id) => booth.state.voices.find((v) => v.cueId === id);
  const leaveBy = (id, ms) => {
    const debt = owed.get(id);
    if (!debt) return;
    debt.goneAt = Math.min(debt.goneAt, clock.now() + ms);
    debt.ceiling = debt.isCrossfading() ? debt.ceiling : booth.heard(id);
    if (debt.pausedAt !== null) owed.delete(id);
  };

  const act = {
    play(id) {
      const firedAt = clock.now();
      owed.set(id, {
        goneAt: Infinity,
        pausedAt: null,
        ceiling: sounds[id].cue.volume / 100,
        isCrossfading: () => clock.now() - firedAt < CROSSFADE_MS,
      });
      fired.push(engine.play(sounds[id]));
    },
    wait: booth.wait,
    stop(id) {
      const voice = voiceOf(id);
      if (!voice) return;
      const again = owed.get(id).goneAt < Infinity;
      leaveBy(id, again ? 0 : sounds[id].cue.fadeOutSec * 1000);
      engine.stop(voice.id);
    },
    fadeAll() {
      for (const id of CUES) leaveBy(id, FADE_ALL_LIMIT_MS);
      engine.fadeAll();
    },
    stopAll() {
      owed.clear();
      engine.stopAll();
    },
    interrupt() {
      for (const debt of owed.values()) debt.pausedAt ??= clock.now();
      output.interrupt();
    },
    resume() {
      engine.resume();
      for (const [id, debt] of owed) {
        if (debt.pausedAt === null || voiceOf(id)?.state === 'paused') continue;
        debt.goneAt += clock.now() - debt.pausedAt;
        debt.pausedAt = null;
      }
    },
    prepare: (ids) => engine.prepare(ids.map((id) => sounds[id])),
    changeLoading: ([id, loading]) =>
      Object.assign(booth.fixtures, { [id]: loading }),
    failPlayer: (index) => output.players()[index]?.fail(),
    refuseStarts: output.refuseStarts,
  };

  function checkCue(id) {
    const debt = owed.get(id);
    const voice = voiceOf(id);
    const running = booth.gains(id).length;
    const isPaused = debt && debt.pausedAt !== null;
    // Timers run on whole milliseconds.
    const isOver = !debt || (!isPaused && clock.now() >= debt.goneAt + 1);
    if (isOver) assert.equal(voice, undefined, `${id} outlived its stop`);
    if (isPaused && voice) assert.equal(voice.state, 'paused');
    if (!voice || isPaused) return assert.equal(running, 0, `${id} is heard`);
    assert.ok(booth.heard(id) <= debt.ceiling + ROUNDING, `${id} is too loud`);
    if (debt.isCrossfading()) return;
    assert.equal(running, SOUNDING.includes(voice.state) ? 1 : 0);
  }

  function check() {
    const { voices, interrupted } = booth.state;
    assert.equal(new Set(voices.map((v) => v.cueId)).size, voices.length);
    assert.equal(
      interrupted,
      voices.some((v) => v.state === 'paused'),
    );
    for (const id of CUES) checkCue(id);
  }

  return { act, check, fired };
}

async function runShow(settings, script) {
  const booth = createBooth({ budget: 4 });
  const sounds = Object.fromEntries(
    CUES.map((id, index) => [id, soundOf(id, settings[index])]),
  );
  const { act, check, fired } = createModel(booth, sounds);
  const ending = [['stopAll'], ['resume'], ['wait', 20], ['wait', 20_000]];
  for (const [name, argument] of [...script, ...ending]) {
    // Only waiting yields, so that several commands can land inside one load.
    if (name === 'wait') await act.wait(argument);
    else act[name](argument);
    check();
  }
  booth.engine.close();
  await booth.wait(20_000);
  assert.deepEqual(booth.loaded(), []);
  assert.equal(booth.clock.pendingTimers(), 0);
  const ended = booth.endings.map(({ voice }) => voice.id);
  assert.deepEqual(ended.sort(), fired.sort());
}

test('in 10,000 random shows nothing is too loud, unlisted or heard after its stop', () =>
  fc.assert(fc.asyncProperty(fc.tuple(cue, cue, cue), steps, runShow), {
    seed: SEED,
    numRuns: SEQUENCES,
  }));
