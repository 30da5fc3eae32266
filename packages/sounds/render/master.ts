import type { LIBRARY } from '../src/library';
import { through } from './dsp/curves';
import { highPass } from './dsp/filters';
import { loudestMoment } from './dsp/loudness';
import {
  addTo,
  excerpt,
  type Signal,
  samplesIn,
  shaped,
  silence,
} from './dsp/signal';

const TARGET_LUFS = -15;
/** At one loudness a steady sound seems louder than one that dies away: rain would drown thunder. */
const TRIMS_DB: Record<string, number> = {
  explosion: 2,
  thunder: 2,
  waves: 1,
  applause: -1,
  footsteps: -2,
  'opening-buzzer': -2,
  rain: -2.5,
};
/** Leaves room for the peaks between samples. */
const CEILING = 10 ** (-1.5 / 20);
/** Below this a speaker only wastes its travel. */
const LOWEST_HZ = 28;
const LIMITER_ATTACK_SAMPLES = samplesIn(0.002);
const LIMITER_RELEASE_SAMPLES = samplesIn(0.02);
/** Limiting takes back some of the gain, so a second pass makes it up. */
const LEVELLING_PASSES = 2;

/** What a loop still has to say at its end is heard over its start. */
function wrapped(signal: Signal, seconds: number): Signal {
  const loop = silence(seconds);
  addTo(loop, signal);
  addTo(loop, excerpt(signal, seconds));
  return loop;
}

function ended(signal: Signal, seconds: number): Signal {
  const sound = silence(seconds);
  addTo(sound, signal);
  return shaped(sound, through([0, 1], [seconds * 0.88, 1], [seconds, 0]));
}

/** Ducks smoothly round each peak, and round the end into the start, so loops keep no seam. */
function limited(channels: Signal[]): Signal[] {
  const length = channels[0]?.length ?? 0;
  const cuts = new Float32Array(length);
  for (const channel of channels) {
    for (let at = 0; at < length; at++) {
      const cut = 1 - CEILING / Math.abs(channel[at] ?? 0);
      if (cut > (cuts[at] ?? 0)) cuts[at] = cut;
    }
  }
  for (const samples of [LIMITER_RELEASE_SAMPLES, LIMITER_ATTACK_SAMPLES]) {
    const kept = Math.exp(-1 / samples);
    let cut = 0;
    for (let step = 0; step < length + 10 * samples; step++) {
      cut = Math.max(cut * kept, cuts[step % length] ?? 0);
      cuts[step % length] = cut;
    }
    cuts.reverse();
  }
  return channels.map((channel) =>
    channel.map((sample, at) => sample * (1 - (cuts[at] ?? 0))),
  );
}

/** Gives a recipe's sound its exact length and the library's common loudness. */
export function master(
  raw: Signal[],
  { key, durationMs, loops }: (typeof LIBRARY)[number],
) {
  const seconds = durationMs / 1000;
  const targetLufs = TARGET_LUFS + (TRIMS_DB[key] ?? 0);
  const fit = loops ? wrapped : ended;
  let channels = raw.map((side) => fit(highPass(side, LOWEST_HZ), seconds));
  for (let pass = 0; pass < LEVELLING_PASSES; pass++) {
    const gain = 10 ** ((targetLufs - loudestMoment(channels)) / 20);
    channels = limited(channels.map((side) => shaped(side, gain)));
  }
  return channels;
}
