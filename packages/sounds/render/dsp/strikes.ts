import { struck } from './curves';
import { band } from './filters';
import type { Random } from './random';
import {
  addTo,
  normalised,
  type Signal,
  shaped,
  silence,
  tone,
} from './signal';

/** After this many decay times a sound is below hearing. */
const DECAYS_TO_SILENCE = 9;

export interface Mode {
  hz: number;
  decay: number;
  gain: number;
}

/** A struck object, as the sum of the tones that it rings at. */
export function ringing(modes: Mode[]): Signal {
  const longest = Math.max(...modes.map(({ decay }) => decay));
  const sum = silence(longest * DECAYS_TO_SILENCE);
  modes.forEach(({ hz, decay, gain }, index) => {
    const mode = shaped(tone(decay * DECAYS_TO_SILENCE, hz), struck(decay));
    // Modes that all began upwards would pile into one spike.
    addTo(sum, mode, 0, index % 2 ? -gain : gain);
  });
  return normalised(sum);
}

/** A dying burst of noise between two frequencies. */
export function burst(
  random: Random,
  [lowHz, highHz]: [number, number],
  decay: number,
  attack = 0.0005,
): Signal {
  const noise = random.noise(attack + decay * DECAYS_TO_SILENCE);
  return normalised(band(shaped(noise, struck(decay, attack)), lowHz, highHz));
}

/** A wooden panel keeps its tones, but each blow stirs them differently. */
export function woodenPanel(random: Random, lowestHz: number, decay: number) {
  const tones = Array.from(
    { length: 28 },
    (_, index) => lowestHz * (1 + index * 0.42) ** 1.25 * random.about(0.05),
  );
  return () =>
    ringing(
      tones.map((hz) => ({
        hz: hz * random.about(0.01),
        decay: decay * (lowestHz / hz) ** 0.55,
        gain: random.between(0.3, 1) * (lowestHz / hz) ** 0.25,
      })),
    );
}
