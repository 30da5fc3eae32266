import { through, times } from '../dsp/curves';
import { bandPass, lowPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addTo,
  blend,
  normalised,
  type Signal,
  shaped,
  tone,
} from '../dsp/signal';
import { HALL, heardIn, place } from '../dsp/space';
import type { Recipe } from '../recipe';
import { clappingHouse } from './applause';

const SHOUTS = 150;
const OPENING_SHOUTS = 40;
/** A few voices must stand out, or the crowd is only a roar. */
const WHOOP_TIMES = [0.15, 0.55, 1.2, 1.7, 2.3, 2.9, 3.5, 4.2, 4.9];
const WHISTLE_TIMES = [0.7, 2.1, 3.7];

/** Each formant as its first frequency, its held frequency and its strength. */
type Word = [fromHz: number, toHz: number, gain: number][];

const YEAH: Word = [
  [380, 780, 1],
  [2100, 1450, 0.8],
  [2900, 2600, 0.4],
];
const HEY: Word = [
  [680, 540, 1],
  [1700, 2000, 0.7],
  [2550, 2700, 0.4],
];
const WHOA: Word = [
  [380, 620, 1],
  [720, 1020, 0.8],
  [2400, 2600, 0.15],
];
const WOO: Word = [
  [380, 520, 1],
  [750, 1050, 0.5],
  [2400, 2700, 0.08],
];
const WORDS = [YEAH, HEY, YEAH, WHOA, WOO];

const sawtooth = (phase: number) => 1 - 2 * phase;

function spoken(word: Word, breath: Signal, throat: number): Signal {
  return blend(
    ...word.map(([fromHz, toHz, gain]): [Signal, number] => {
      const hz = through([0, fromHz * throat], [0.22, toHz * throat]);
      return [bandPass(breath, hz, 6), gain];
    }),
  );
}

/** A shout leaps up in pitch, wavers, and sags as the breath runs out. */
function shout(random: Random, word: Word, isHigh: boolean): Signal {
  const seconds = random.between(0.7, 2);
  const hz =
    (isHigh ? random.between(360, 600) : random.between(190, 340)) *
    (word === WOO ? 1.4 : 1);
  const melody = through(
    [0, hz * 0.7],
    [random.between(0.12, 0.3), hz],
    [seconds * 0.65, hz * random.between(0.84, 1.08)],
    [seconds, hz * random.between(0.6, 0.8)],
  );
  const unsteady = times(
    random.wander(7, 0.975, 1.025),
    random.wander(110, 0.98, 1.02),
  );
  const cords = tone(seconds, times(melody, unsteady), sawtooth);
  const breath = blend([cords, 1], [random.noise(seconds), 0.5]);
  const voice = spoken(word, breath, (isHigh ? 1.16 : 1) * random.about(0.08));
  const force = through([0, 0], [0.09, 1], [seconds * 0.6, 0.85], [seconds, 0]);
  return shaped(voice, times(force, random.wander(25, 0.7, 1)));
}

function whistle(random: Random): Signal {
  const hz = random.between(2300, 3000);
  const seconds = random.between(0.7, 1.1);
  const melody = through(
    [0, hz * 0.65],
    [0.13, hz],
    [seconds * 0.7, hz * 1.05],
    [seconds, hz * 0.7],
  );
  return shaped(
    tone(seconds, times(melody, random.wander(60, 0.992, 1.008))),
    through([0, 0], [0.07, 1], [seconds * 0.75, 0.9], [seconds, 0]),
  );
}

export const cheering: Recipe = (ingredients) => {
  const { seconds, random } = ingredients;
  const stage = clappingHouse(ingredients);
  const spirit = through([0, 1], [seconds * 0.4, 0.9], [seconds * 0.85, 0]);

  for (let index = 0; index < SHOUTS; index++) {
    const latest = index < OPENING_SHOUTS ? 0.35 : seconds * 0.68;
    const time = random.between(0, latest);
    const voice = shout(
      random,
      WORDS[index % WORDS.length] ?? YEAH,
      index % 2 === 0,
    );
    const gain = random.logBetween(0.25, 1.6) * spirit(time);
    place(stage, voice, { time, gain, pan: random.between(-1, 1) });
  }
  for (const time of WHOOP_TIMES) {
    const whoop = normalised(shout(random, WOO, true));
    const gain = random.between(1.3, 2) * spirit(time);
    place(stage, whoop, { time, gain, pan: random.between(-0.8, 0.8) });
  }
  for (const time of WHISTLE_TIMES) {
    place(stage, whistle(random), {
      time,
      gain: 0.8,
      pan: random.between(-0.8, 0.8),
    });
  }
  return stage.map((side) => {
    // Far voices merge into one vowel with no pitch.
    const roar = spoken(YEAH, lowPass(random.noise(seconds), 2500), 1);
    const swell = times(spirit, through([0, 0], [0.3, 1]));
    addTo(side, shaped(roar, swell), 0, 3.5);
    return heardIn({ ...HALL, wet: 0.7 }, lowPass(side, 7000), random);
  });
};
