import { type GainPoint, gainAt } from '@stagecue/playback';
import { audioContext } from './context';

/** A gain node that remembers its ramp, because `cancelAndHoldAtTime` clicks. */
export function createRampedGain() {
  const context = audioContext();
  const node = new GainNode(context, { gain: 0 });
  let ramp: GainPoint[] = [];

  function glide(from: number | null, gain: number, ms: number) {
    const nowSec = context.currentTime;
    const atMs = nowSec * 1000;
    const start = from ?? gainAt(ramp, atMs);
    ramp = [
      { atMs, gain: start },
      { atMs: atMs + ms, gain },
    ];
    node.gain.cancelScheduledValues(nowSec);
    node.gain.setValueAtTime(start, nowSec);
    if (ms > 0) node.gain.linearRampToValueAtTime(gain, nowSec + ms / 1000);
  }

  return {
    node,
    set: (gain: number) => glide(gain, gain, 0),
    rampTo: (gain: number, ms: number) => glide(ms > 0 ? null : gain, gain, ms),
  };
}
