import { createManualClock, createSimulatedOutput } from '../src/fake';
import { createAudioEngine } from '../src/index';

export function soundOf(id, { durationMs = 60_000, path, ...settings } = {}) {
  return {
    cue: {
      id,
      number: '1',
      name: id,
      color: 'red',
      volume: 100,
      fadeInSec: 0,
      fadeOutSec: 0,
      loop: false,
      ...settings,
    },
    source: { type: 'file', path: path ?? id, durationMs, sizeBytes: 1 },
  };
}

/** The real engine over a simulated output, with what a listener has been told. */
export function createBooth({ fixtures = {}, budget } = {}) {
  const clock = createManualClock();
  const output = createSimulatedOutput(clock, (s) => fixtures[s.path], budget);
  let count = 0;
  const engine = createAudioEngine({
    output,
    clock,
    newId: () => `v${++count}`,
  });
  const booth = {
    engine,
    output,
    clock,
    fixtures,
    state: { voices: [], interrupted: false },
    changes: 0,
    endings: [],
    wait: clock.advance,
    strip: () => booth.state.voices.map((v) => `${v.cueId} ${v.state}`),
    gains: (path) =>
      output
        .running()
        .filter((player) => player.source.path === path)
        .map((player) => player.gain()),
    heard: (path) => booth.gains(path).reduce((sum, gain) => sum + gain, 0),
    loaded: () => output.players().map((player) => player.source.path),
    async ready(...sounds) {
      engine.prepare(sounds);
      await clock.advance(0);
    },
    async fire(sound) {
      const id = engine.play(sound);
      await clock.advance(0);
      return id;
    },
  };
  engine.onChange((state) => {
    booth.state = state;
    booth.changes += 1;
  });
  engine.onEnded((voice, failure) => booth.endings.push({ voice, failure }));
  engine.open();
  return booth;
}
