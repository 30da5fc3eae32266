import { expect, test } from 'vitest';
import { createBooth, soundOf } from './support';

const sounds = (...ids) => ids.map((id) => soundOf(id));

test('players are made ready one at a time, standby first, within the budget', async () => {
  const fixtures = { a: { loadMs: 100 }, b: { loadMs: 50 } };
  const booth = createBooth({ fixtures, budget: 3 });
  await booth.ready(...sounds('a', 'b', 'c', 'd'));
  await booth.wait(120);
  expect(booth.loaded()).toEqual(['a']);
  await booth.wait(1000);
  expect(booth.loaded()).toEqual(['a', 'b', 'c']);
  await booth.ready(...sounds('d', 'c'));
  expect(booth.loaded()).toEqual(['b', 'c', 'd']);
});

test('idle players give way to voices, and no voice is ever stolen', async () => {
  const booth = createBooth({ budget: 3 });
  await booth.ready(...sounds('a', 'b', 'c'));
  await booth.fire(soundOf('v'));
  expect(booth.loaded()).toEqual(['a', 'b', 'v']);
  for (const sound of sounds('w', 'x', 'y', 'z')) await booth.fire(sound);
  await booth.wait(1000);
  expect(booth.output.running()).toHaveLength(5);
  expect(booth.loaded()).toHaveLength(5);
  booth.engine.stopAll();
  await booth.wait(1000);
  expect(booth.loaded()).toEqual(['a', 'b', 'c']);
});

test('when memory is short, it goes to the standby cue', async () => {
  const booth = createBooth();
  const roomy = () =>
    booth.output.players().filter((player) => !player.isCramped);
  const roomyPaths = () => roomy().map(({ source }) => source.path);
  const { load } = booth.output;
  booth.output.load = async (...order) => {
    const isCramped = roomy().length >= 2;
    return Object.assign(await load(...order), { isCramped });
  };
  await booth.ready(...sounds('a', 'b', 'c'));
  expect(roomyPaths()).toEqual(['a', 'b']);
  await booth.ready(...sounds('c', 'a', 'b'));
  expect(roomyPaths()).toEqual(['c', 'a']);
  await booth.ready(...sounds('d'));
  expect(roomyPaths()).toEqual(['d']);
  await booth.wait(1000);
  expect(booth.clock.pendingTimers()).toBe(0);
});

test('a player that failed while waiting is not the one that is fired', async () => {
  const booth = createBooth();
  await booth.ready(soundOf('a'));
  const [failed] = booth.output.players();
  failed.fail();
  await booth.fire(soundOf('a'));
  expect(booth.heard('a')).toBe(1);
  expect(booth.output.players()).not.toContain(failed);
});

test('a cue switched to loop does not get the player made before', async () => {
  const booth = createBooth();
  await booth.ready(soundOf('a', { durationMs: 100 }));
  await booth.fire(soundOf('a', { durationMs: 100, loop: true }));
  await booth.wait(1000);
  expect(booth.heard('a')).toBe(1);
});

test('a missing file raises no banner until fired, and is ready once repaired', async () => {
  const booth = createBooth({ fixtures: { a: { missing: true } } });
  await booth.ready(...sounds('a', 'b'));
  expect(booth.loaded()).toEqual(['b']);
  expect(booth.endings).toEqual([]);
  booth.fixtures.a = {};
  booth.engine.forget('a');
  await booth.wait(0);
  booth.engine.play(soundOf('a'));
  expect(booth.heard('a')).toBe(1);
});

test('1,000 fires leak no player and no timer', async () => {
  const booth = createBooth({ fixtures: { s3: { loadMs: 90 } } });
  const cues = Array.from({ length: 20 }, (_, n) =>
    soundOf(`s${n}`, { durationMs: 200, fadeOutSec: (n % 2) / 10 }),
  );
  await booth.ready(...cues);
  for (let n = 0; n < 1000; n++) {
    const id = booth.engine.play(cues[(n * n) % cues.length]);
    if (n % 7 === 0) booth.engine.stop(id);
    await booth.wait(n % 60);
    expect(booth.loaded().length).toBeLessThanOrEqual(13);
  }
  await booth.wait(1000);
  expect(booth.endings).toHaveLength(1000);
  expect(booth.loaded()).toHaveLength(12);
  booth.engine.close();
  expect(booth.loaded()).toEqual([]);
  expect(booth.clock.pendingTimers()).toBe(0);
});
