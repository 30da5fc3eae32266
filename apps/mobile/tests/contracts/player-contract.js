import assert from 'node:assert/strict';

const SETTLE_MS = 300;
const TOLERANCE = 0.02;

/**
 * What the engine needs of a player on any platform. A runner supplies a rig:
 * - `call(command, ...args)`: reaches `createPlayerDriver`, and may be async;
 * - `wait(ms)`;
 * - `level()`: the tone as heard now, where 1 is the file's own level;
 * - `loudestSince()`: the same at its peak since the last time it was asked.
 */
function helpersFor(rig, ahead) {
  const { call, wait } = rig;
  async function load(name, options) {
    const { value, error } = await call('load', name, { ahead, ...options });
    assert.equal(error, undefined);
    return value;
  }
  async function hear(gain) {
    await wait(SETTLE_MS);
    const level = await rig.level();
    const isClose = Math.abs(level - gain) <= (gain * TOLERANCE || 0.001);
    assert.ok(isClose, `heard ${level} instead of ${gain}`);
  }
  async function play(name, gain, options) {
    const id = await load(name, options);
    await call('start', id, gain);
    return id;
  }
  const told = async (...expected) =>
    assert.equal((await call('events')).join(), expected.join());
  async function staysSilent(work) {
    await rig.loudestSince();
    await work();
    await wait(SETTLE_MS);
    assert.ok((await rig.loudestSince()) < 0.001, 'something was heard');
  }
  return { ...rig, ahead, load, hear, play, told, staysSilent };
}

const CASES = {
  async 'is silent until started, then plays at its gain'(t) {
    let id;
    await t.staysSilent(async () => {
      id = await t.load('long');
    });
    await t.call('start', id, 0.6);
    await t.hear(0.6);
  },

  async 'fades, and a new fade starts from the level reached'(t) {
    const id = await t.play('long', 0);
    await t.call('rampTo', id, 1, 10_000);
    await t.wait(2000);
    const midway = await t.level();
    assert.ok(midway > 0.1 && midway < 0.7, `midway at ${midway}`);
    await t.loudestSince();
    await t.call('rampTo', id, 0.1, 500);
    await t.wait(500);
    await t.hear(0.1);
    assert.ok((await t.loudestSince()) < midway + 0.2, 'the level jumped');
  },

  async 'stays muted although a fade was rising'(t) {
    const id = await t.play('long', 0.5);
    await t.hear(0.5);
    await t.call('rampTo', id, 1, 1000);
    await t.call('mute', id);
    await t.hear(0);
    await t.staysSilent(() => t.wait(1000));
  },

  async 'falls silent when disposed, and leaves its twin playing'(t) {
    const first = await t.play('long', 0.5);
    await t.play('long', 0.25);
    await t.call('dispose', first);
    await t.hear(0.25);
    await t.told();
  },

  async 'stays silent when disposed as it starts'(t) {
    await t.call('dispose', await t.play('long', 1));
    await t.hear(0);
    await t.staysSilent(() => t.wait(500));
    await t.told();
  },

  async 'reports its end once, and not as an interruption'(t) {
    await t.play('short', 1);
    await t.wait(1500);
    await t.told('ended');
    await t.hear(0);
  },

  async 'loops without ending'(t) {
    await t.play('short', 1, { loop: true });
    await t.wait(1500);
    await t.loudestSince();
    await t.wait(1000);
    assert.ok((await t.loudestSince()) > 0.9, 'the loop has stopped');
    await t.told();
  },

  async 'is silent while paused, and goes on when started again'(t) {
    const id = await t.play('long', 1);
    await t.hear(1);
    await t.call('pause', id);
    await t.hear(0);
    await t.call('start', id, 0.4);
    await t.hear(0.4);
    await t.told();
  },

  async 'says why a missing or corrupt file cannot play'({ call, ahead }) {
    assert.match((await call('load', 'missing', { ahead })).error, /missing/);
    assert.match((await call('load', 'corrupt', { ahead })).error, /can't be/);
  },
};

async function probes({ call, staysSilent }) {
  await staysSilent(async () => {
    assert.equal((await call('probe', 'long')).error, undefined);
    assert.match((await call('probe', 'corrupt')).error, /can't be/);
    assert.match((await call('probe', 'missing')).error, /missing/);
  });
}

const caseOf = (name, body, ahead) => ({
  name,
  async run(rig) {
    await rig.call('open');
    await body(helpersFor(rig, ahead)).finally(() => rig.call('close'));
  },
});

export const PLAYER_CONTRACT = [
  ...Object.entries(CASES).flatMap(([name, body]) => [
    caseOf(`a player made ahead ${name}`, body, true),
    caseOf(`a player made on the tap ${name}`, body, false),
  ]),
  caseOf('a probe tells good files from bad without a sound', probes, false),
];
