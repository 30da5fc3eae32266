import { type Cancel, type GainPoint, gainAt } from '@stagecue/playback';
import type { AudioPlayer } from 'expo-audio';
import { clock } from './clock';

const STEP_MS = 10;

/** expo-audio has no ramps. Each step reads the time, so a late one catches up. */
export function createSteppedVolume(native: AudioPlayer) {
  let ramp: GainPoint[] = [];
  let cancelStep: Cancel | undefined;

  function step(endsAt: number) {
    cancelStep?.();
    const now = clock.now();
    native.volume = gainAt(ramp, now);
    if (now >= endsAt) return;
    const waitMs = Math.min(STEP_MS, Math.ceil(endsAt - now));
    cancelStep = clock.after(waitMs, () => step(endsAt));
  }

  return {
    rampTo(gain: number, ms: number) {
      const atMs = clock.now();
      ramp = [
        { atMs, gain: gainAt(ramp, atMs) },
        { atMs: atMs + ms, gain },
      ];
      step(atMs + ms);
    },
  };
}
