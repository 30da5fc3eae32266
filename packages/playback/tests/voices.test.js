import { Refusal } from '@stagecue/models';
import { beforeEach, expect, test, vi } from 'vitest';
import { createRecordingEngine } from '../src/fake';
import { LOAD_LIMIT_MS } from '../src/index';
import { createBooth, soundOf } from './support';

let booth;
beforeEach(() => {
  booth = createBooth({
    fixtures: {
      slow: { loadMs: 500 },
      stuck: { loadMs: 60_000 },
      gone: { missing: true },
    },
  });
});

const failures = () =>
  booth.endings
    .filter(({ failure }) => failure instanceof Refusal)
    .map(({ voice, failure }) => `${voice.cueId}: ${failure.message}`);

test('a ready cue sounds, and stop all silences, before any screen is told', async () => {
  await booth.ready(soundOf('a'), soundOf('b'));
  const runningWhenTold = [];
  const note = () => runningWhenTold.push(booth.output.running().length);
  booth.engine.onChange(note);
  booth.engine.onEnded(note);
  booth.engine.play(soundOf('a'));
  booth.engine.play(soundOf('b'));
  booth.engine.stopAll();
  expect(runningWhenTold).toEqual([1, 2, 0, 0, 0]);
});

test('stop all ends loading, fading, crossfading and paused voices for good', async () => {
  await booth.fire(soundOf('paused'));
  booth.output.interrupt();
  booth.engine.stop(await booth.fire(soundOf('fading', { fadeOutSec: 9 })));
  await booth.fire(soundOf('twice'));
  await booth.fire(soundOf('twice'));
  await booth.fire(soundOf('slow'));
  booth.engine.stopAll();
  expect(booth.output.running()).toEqual([]);
  booth.engine.resume();
  await booth.wait(1000);
  expect(booth.loaded()).toEqual([]);
  expect(booth.state).toEqual({ voices: [], interrupted: false });
});

test('a stop aimed just before a re-fire still stops the cue', async () => {
  const first = await booth.fire(soundOf('a'));
  await booth.fire(soundOf('a'));
  booth.engine.stop(first);
  expect(booth.output.running()).toEqual([]);
});

test('a stop left over from a finished voice spares the next firing', async () => {
  const first = await booth.fire(soundOf('a'));
  booth.engine.cut(first);
  await booth.fire(soundOf('a'));
  booth.engine.stop(first);
  expect(booth.heard('a')).toBe(1);
});

test('a cue with new audio plays the new audio', async () => {
  const before = soundOf('preview', { path: 'old' });
  await booth.ready(before);
  await booth.fire(before);
  await booth.wait(100);
  await booth.fire(soundOf('preview', { path: 'new' }));
  await booth.wait(50);
  expect([booth.heard('old'), booth.heard('new')]).toEqual([0, 1]);
  expect(booth.strip()).toEqual(['preview playing']);
});

test('a cue that cannot play says why, and the others go on', async () => {
  await booth.fire(soundOf('a'));
  await booth.fire(soundOf('gone'));
  await booth.fire(soundOf('damaged'));
  booth.output.running()[1].fail();
  await booth.fire(soundOf('stuck'));
  await booth.wait(LOAD_LIMIT_MS);
  booth.output.refuseStarts(true);
  await booth.fire(soundOf('refused'));
  expect(failures()).toEqual([
    'gone: Its audio file is missing.',
    "damaged: Its audio can't be played on this device.",
    'stuck: Its audio took too long to load.',
    expect.stringMatching(/^refused: The sound output is not available/),
  ]);
  expect(booth.strip()).toEqual(['a playing']);
});

test('an interruption freezes voices and fades until Resume', async () => {
  const id = await booth.fire(soundOf('a', { fadeInSec: 4 }));
  await booth.fire(soundOf('slow'));
  await booth.wait(400);
  booth.output.interrupt();
  await booth.wait(30_000);
  expect(booth.output.running()).toEqual([]);
  expect(booth.state.interrupted).toBe(true);
  expect(booth.engine.elapsedMs(id)).toBe(400);
  await booth.fire(soundOf('b'));
  expect(booth.strip()).toEqual(['a paused', 'slow paused', 'b playing']);
  booth.engine.resume();
  await booth.wait(600);
  expect([booth.heard('a'), booth.heard('slow')]).toEqual([0.25, 1]);
  expect(booth.state.interrupted).toBe(false);
});

test('Resume during the call loses nothing and can be tried again', async () => {
  await booth.fire(soundOf('a'));
  booth.output.interrupt();
  booth.output.refuseStarts(true);
  booth.engine.resume();
  expect(booth.strip()).toEqual(['a paused']);
  booth.output.refuseStarts(false);
  booth.engine.resume();
  expect(booth.heard('a')).toBe(1);
});

test('an interruption in silence shows no banner', () => {
  booth.output.interrupt();
  expect(booth.changes).toBe(0);
});

test('a screen that throws does not keep the strip from emptying', async () => {
  const report = vi.spyOn(console, 'error').mockImplementation(() => {});
  await booth.fire(soundOf('a'));
  const later = vi.fn();
  booth.engine.onChange(() => {
    throw new Error('render failed');
  });
  booth.engine.onChange(later);
  booth.engine.stopAll();
  expect(later).toHaveBeenCalledWith({ voices: [], interrupted: false });
  report.mockRestore();
});

test('the recording engine notes each command and takes lengths from fixtures', async () => {
  const engine = createRecordingEngine({ a: { durationMs: 300 } });
  const ended = vi.fn();
  engine.onEnded(ended);
  engine.setVolume(engine.play(soundOf('a')), 40);
  await engine.advance(299);
  expect(ended).not.toHaveBeenCalled();
  await engine.advance(1);
  expect(ended).toHaveBeenCalledOnce();
  expect(engine.calls).toEqual([
    { method: 'play', args: [soundOf('a')] },
    { method: 'setVolume', args: ['voice-1', 40] },
  ]);
});
