import { crossfaded, through } from '../dsp/curves';
import { bandPass } from '../dsp/filters';
import {
  addTo,
  atSpeed,
  blend,
  excerpt,
  normalised,
  secondsOf,
  shaped,
  silence,
} from '../dsp/signal';
import { HALL, heardIn, inStereo, place, type Stereo } from '../dsp/space';
import { burst } from '../dsp/strikes';
import type { Ingredients, Recipe } from '../recipe';

const GRAIN_SECONDS = 1;
const NEAR_CLAPPERS = 26;

/** Overlapping pieces of the short recording, so that no repeat is heard. */
function backRows({ seconds, random, recordings }: Ingredients) {
  const crowd = silence(seconds);
  const lastStart = secondsOf(recordings.applause) - GRAIN_SECONDS;
  for (let time = 0; time < seconds; time += GRAIN_SECONDS / 4) {
    const from = random.between(0.05, lastStart);
    const piece = excerpt(recordings.applause, from, GRAIN_SECONDS);
    const grain = atSpeed(piece, random.between(0.82, 1.02));
    const length = secondsOf(grain);
    addTo(crowd, shaped(grain, crossfaded(length, length / 2)), time);
  }
  return shaped(
    crowd,
    through(
      [0, 1],
      [seconds * 0.55, 1],
      [seconds * 0.74, 0.35],
      [seconds * 0.9, 0],
    ),
  );
}

/** One pair of hands keeps its own pitch and pace, and tires towards the end. */
function addClapper(
  stage: Stereo,
  { seconds, random }: Ingredients,
  start: number,
) {
  const handsHz = random.logBetween(750, 2300);
  const pace = random.between(0.2, 0.33);
  const pan = random.between(-0.9, 0.9);
  const nearness = random.logBetween(0.5, 2.2);
  const stop = seconds * random.between(0.66, 0.92);
  const effort = through([0, 1], [stop - 1.5, 1], [stop, 0.45]);
  let time = start;
  while (time < stop) {
    const smack = burst(random, [400, 7000], random.between(0.003, 0.006));
    const cupped = bandPass(smack, handsHz * random.about(0.08), 4);
    const clap = normalised(blend([cupped, 1], [smack, 0.25]));
    const gain = nearness * effort(time) * random.about(0.25);
    place(stage, clap, { time, gain, pan });
    time += (pace * random.about(0.07)) / Math.sqrt(effort(time));
  }
}

export function clappingHouse(ingredients: Ingredients): Stereo {
  const stage = inStereo(() => backRows(ingredients));
  for (let clapper = 0; clapper < NEAR_CLAPPERS; clapper++) {
    addClapper(stage, ingredients, 0.6 * Math.sqrt(clapper / NEAR_CLAPPERS));
  }
  return stage;
}

export const applause: Recipe = (ingredients) =>
  clappingHouse(ingredients).map((side) =>
    heardIn(HALL, side, ingredients.random),
  );
