import { lowPass } from './filters';
import type { Random } from './random';
import {
  addTo,
  blend,
  RATE_HZ,
  type Signal,
  samplesIn,
  silence,
} from './signal';

export type Stereo = [left: Signal, right: Signal];

export const inStereo = (side: () => Signal): Stereo => [side(), side()];
export const emptyStage = (seconds: number) => inStereo(() => silence(seconds));

/** `pan` runs from -1 at the left to 1 at the right. */
export function place(
  [left, right]: Stereo,
  sound: Signal,
  { time, gain, pan }: { time: number; gain: number; pan: number },
) {
  const angle = ((pan + 1) * Math.PI) / 4;
  addTo(left, sound, time, gain * Math.cos(angle));
  addTo(right, sound, time, gain * Math.sin(angle));
}

interface Space {
  /** How long the echoes take to fall by 60 dB. */
  seconds: number;
  /** The longest delay between two reflections, in seconds. */
  size: number;
  brightnessHz: number;
  wet: number;
}

export const ROOM = { seconds: 0.5, size: 0.055, brightnessHz: 4500, wet: 0.3 };
export const HALL = { seconds: 1.5, size: 0.08, brightnessHz: 5000, wet: 0.5 };
export const OUTDOORS = {
  seconds: 1.8,
  size: 0.19,
  brightnessHz: 3500,
  wet: 0.25,
};

const ECHO_PATHS = 8;
const DIFFUSER_SECONDS = [0.0013, 0.0037, 0.0059, 0.0101];
const DIFFUSION = 0.65;

/** Smears each click into a burst, so that echoes do not flutter. */
function diffused(signal: Signal, seconds: number): Signal {
  const delay = samplesIn(seconds);
  const result = new Float32Array(signal.length);
  for (let at = 0; at < signal.length; at++) {
    const past =
      at < delay
        ? 0
        : (signal[at - delay] ?? 0) + DIFFUSION * (result[at - delay] ?? 0);
    result[at] = past - DIFFUSION * (signal[at] ?? 0);
  }
  return result;
}

/** Reverberation from a feedback delay network. The signal keeps its length. */
export function heardIn(space: Space, dry: Signal, random: Random): Signal {
  const input = DIFFUSER_SECONDS.reduce(diffused, dry);
  const paths = Array.from({ length: ECHO_PATHS }, (_, index) => {
    const seconds = space.size * 0.86 ** index * random.about(0.05);
    const line = silence(seconds);
    const gain = 0.001 ** (seconds / space.seconds);
    return { line, gain, sign: index % 2 ? 1 : -1, at: 0, level: 0 };
  });
  const follow = 1 - Math.exp((-4 * Math.PI * space.brightnessHz) / RATE_HZ);
  const wet = new Float32Array(dry.length);
  for (let at = 0; at < dry.length; at++) {
    let sum = 0;
    let heard = 0;
    for (const path of paths) {
      path.level +=
        follow * ((path.line[path.at] ?? 0) * path.gain - path.level);
      sum += path.level;
      heard += path.level * path.sign;
    }
    const fed = (input[at] ?? 0) - (2 * sum) / ECHO_PATHS;
    for (const path of paths) {
      path.line[path.at] = path.level + fed;
      path.at = (path.at + 1) % path.line.length;
    }
    wet[at] = heard / ECHO_PATHS;
  }
  return blend([dry, 1], [lowPass(wet, space.brightnessHz), space.wet * 2]);
}
