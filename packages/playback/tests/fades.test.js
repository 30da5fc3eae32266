import { beforeEach, expect, test } from 'vitest';
import { fitFades } from '../src/index';
import { createBooth, soundOf } from './support';

let booth;
beforeEach(() => {
  booth = createBooth();
});

async function expectGains(path, steps) {
  for (const [waitMs, gain] of steps) {
    await booth.wait(waitMs);
    expect(booth.heard(path)).toBeCloseTo(gain, 5);
  }
}

test('a cue fades in to its volume and out over its last seconds', async () => {
  const settings = { volume: 80, fadeInSec: 2, fadeOutSec: 4 };
  await booth.fire(soundOf('a', { ...settings, durationMs: 10_000 }));
  expect(booth.strip()).toEqual(['a fadingIn']);
  await expectGains('a', [
    [0, 0],
    [1000, 0.4],
    [1000, 0.8],
  ]);
  expect(booth.strip()).toEqual(['a playing']);
  await expectGains('a', [
    [4000, 0.8],
    [3000, 0.2],
  ]);
  expect(booth.strip()).toEqual(['a fadingOut']);
  await booth.wait(1000);
  expect(booth.strip()).toEqual([]);
  expect(booth.changes).toBe(5);
});

test('overlong fades shrink together and the cue still reaches its level', async () => {
  expect(fitFades({ inMs: 0, outMs: 0 }, 0)).toEqual({ inMs: 0, outMs: 0 });
  await booth.fire(
    soundOf('a', { fadeInSec: 2, fadeOutSec: 6, durationMs: 4000 }),
  );
  await expectGains('a', [
    [500, 0.5],
    [500, 1],
    [1500, 0.5],
    [1500, 0],
  ]);
});

test('a loop fades in once and out only when stopped', async () => {
  const settings = { loop: true, fadeInSec: 2, fadeOutSec: 2 };
  const id = await booth.fire(soundOf('a', { ...settings, durationMs: 1000 }));
  await expectGains('a', [
    [1000, 0.5],
    [1000, 1],
    [60_250, 1],
  ]);
  expect(booth.engine.elapsedMs(id)).toBe(250);
  booth.engine.stop(id);
  await expectGains('a', [
    [1000, 0.5],
    [1000, 0],
  ]);
  expect(booth.loaded()).toEqual([]);
});

test('a cue stopped while fading in never gets louder', async () => {
  const id = await booth.fire(soundOf('a', { fadeInSec: 4, fadeOutSec: 2 }));
  await booth.wait(1000);
  booth.engine.stop(id);
  await expectGains('a', [
    [0, 0.25],
    [1000, 0.125],
    [1000, 0],
  ]);
});

test('a second stop cuts the fade and leaves the other voices', async () => {
  const id = await booth.fire(soundOf('a', { fadeOutSec: 10 }));
  await booth.fire(soundOf('b'));
  booth.engine.stop(id);
  await expectGains('a', [[1000, 0.9]]);
  booth.engine.stop(id);
  expect(booth.strip()).toEqual(['b playing']);
  expect([booth.heard('a'), booth.heard('b')]).toEqual([0, 1]);
});

test('fade all has every voice out within 3 s, and cuts none', async () => {
  await booth.fire(soundOf('none'));
  await booth.fire(soundOf('long', { fadeOutSec: 10, loop: true }));
  await booth.fire(soundOf('short', { fadeOutSec: 1 }));
  booth.engine.stop(await booth.fire(soundOf('leaving', { fadeOutSec: 10 })));
  booth.engine.fadeAll();
  await expectGains('short', [[500, 0.5]]);
  for (const path of ['none', 'long', 'leaving']) {
    expect(booth.heard(path)).toBeGreaterThan(0.7);
    expect(booth.heard(path)).toBeLessThan(0.9);
  }
  booth.engine.fadeAll();
  await booth.wait(2500);
  expect(booth.strip()).toEqual([]);
});

test('a re-fire crossfades over 50 ms and keeps its place in the strip', async () => {
  const a = soundOf('a', { volume: 60 });
  await booth.ready(a);
  await booth.fire(a);
  await booth.fire(soundOf('b'));
  await booth.wait(500);
  const id = booth.engine.play(a);
  await booth.wait(10);
  expect(booth.gains('a')).toEqual([
    expect.closeTo(0.48),
    expect.closeTo(0.12),
  ]);
  expect(booth.strip()).toEqual(['a playing', 'b playing']);
  await booth.wait(40);
  expect(booth.gains('a')).toEqual([0.6]);
  expect(booth.engine.elapsedMs(id)).toBe(50);
});

test('a cue re-fired during its fade-out comes back at its stored volume', async () => {
  const a = soundOf('a', { volume: 50, fadeOutSec: 4 });
  booth.engine.stop(await booth.fire(a));
  await booth.wait(2000);
  await booth.fire(a);
  await expectGains('a', [
    [0, 0.25],
    [50, 0.5],
    [5000, 0.5],
  ]);
  expect(booth.strip()).toEqual(['a playing']);
});

test('a volume change glides, and the closing fade starts from it', async () => {
  const id = await booth.fire(
    soundOf('a', { fadeOutSec: 2, durationMs: 4000 }),
  );
  booth.engine.setVolume(id, 50);
  await expectGains('a', [
    [25, 0.75],
    [25, 0.5],
    [2950, 0.25],
  ]);
  booth.engine.setVolume(id, 100);
  await expectGains('a', [[500, 0.125]]);
});

test('a busy app does not stretch the closing fade', async () => {
  await booth.fire(soundOf('a', { fadeOutSec: 2, durationMs: 4000 }));
  booth.clock.stall(3000);
  await expectGains('a', [
    [500, 0.5],
    [500, 0],
  ]);
  expect(booth.strip()).toEqual([]);
});
