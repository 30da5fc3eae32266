import { crossfaded, settling, struck, through, times } from '../dsp/curves';
import { band, bandPass, lowPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addTo,
  blend,
  normalised,
  type Signal,
  saturated,
  shaped,
  silence,
  tone,
} from '../dsp/signal';
import { emptyStage, heardIn, inStereo, OUTDOORS, place } from '../dsp/space';
import { burst } from '../dsp/strikes';
import type { Recipe } from '../recipe';

const OVERLAP_SECONDS = 2;
const NEAR_DROPS_PER_SECOND = 45;

/** A steady sound that overruns its loop and crossfades into its own start. */
export function endless(seconds: number, make: (length: number) => Signal) {
  const length = seconds + OVERLAP_SECONDS;
  return shaped(make(length), crossfaded(length, OVERLAP_SECONDS));
}

/** Each kink of the lightning sends one N-shaped shock; close ones arrive in clusters. */
function tearingCrack(random: Random, seconds: number): Signal {
  const crack = silence(seconds);
  const force = times(struck(0.4), random.wander(16, 0.15, 1));
  for (let time = 0; time < 2.5; time += random.logBetween(0.0003, 0.012)) {
    const width = random.logBetween(0.0004, 0.006);
    const shock = tone(width, 1 / width, (phase) => 1 - 2 * phase);
    addTo(crack, shock, time, force(time + 0.001) * random.logBetween(0.15, 1));
  }
  const snap = burst(random, [300, 9000], 0.045);
  const dulled = lowPass(crack, settling(9000, 900, 0.5));
  return blend([normalised(dulled), 1], [snap, 0.8]);
}

export const thunder: Recipe = ({ seconds, random }) => {
  const crack = tearingCrack(random, seconds);
  const rolls = through(
    [0, 0.3],
    [0.35, 1],
    [1.1, 0.55],
    [1.7, 0.95],
    [2.6, 0.38],
    [3.4, 0.7],
    [4.5, 0.25],
    [5.3, 0.4],
    [6.6, 0.14],
    [7.3, 0.17],
    [seconds, 0],
  );
  return inStereo(() => {
    const lumps = times(random.wander(5, 0.35, 1), random.wander(17, 0.55, 1));
    const force = times(rolls, lumps);
    const reach = settling(1100, 380, 3);
    const noise = random.noise(seconds);
    const growl = lowPass(noise, (time) => reach(time) * (0.5 + force(time)));
    const rumble = blend(
      [normalised(growl), 0.8],
      [normalised(lowPass(noise, 110)), 1],
    );
    const sky = blend([crack, 1], [shaped(rumble, force), 1]);
    const valley = {
      ...OUTDOORS,
      seconds: 3,
      size: 0.4,
      brightnessHz: 1800,
      wet: 0.5,
    };
    return saturated(heardIn(valley, sky, random), 1.8);
  });
};

function nearDrop(random: Random): Signal {
  const hz = random.logBetween(700, 4500);
  const tap = burst(random, [hz, hz * 2.5], random.between(0.0008, 0.003));
  if (random.between(0, 1) > 0.12) return tap;
  // In a puddle, a drop traps a bubble whose pitch rises.
  const bubble = tone(0.05, (time) => hz * (1 + 12 * time));
  return blend([tap, 0.6], [shaped(bubble, struck(0.007)), 0.45]);
}

export const rain: Recipe = ({ seconds, random }) => {
  const stage = inStereo(() =>
    endless(seconds, (length) => {
      const patter = blend(
        [band(random.crackle(length, 3500), 1500, 8000), 1],
        [band(random.crackle(length, 900), 450, 2200), 2.2],
        [band(random.noise(length), 1200, 6000), 0.1],
        [band(random.noise(length), 120, 900), 0.2],
      );
      return shaped(patter, random.wander(0.6, 0.85, 1));
    }),
  );
  for (let drop = 0; drop < seconds * NEAR_DROPS_PER_SECOND; drop++) {
    place(stage, nearDrop(random), {
      time: random.between(0, seconds),
      gain: random.logBetween(0.08, 0.6),
      pan: random.between(-1, 1),
    });
  }
  return stage;
};

export const wind: Recipe = ({ seconds, random }) => {
  const gusts = through(
    [0, 0.5],
    [2.5, 0.85],
    [5, 0.45],
    [6.5, 0.55],
    [8, 0.4],
    [11, 1],
    [12.5, 0.75],
    [13.5, 0.85],
    [16, 0.35],
    [18, 0.55],
    [seconds, 0.5],
    [seconds + 2.5, 0.85],
  );
  const speed = times(gusts, random.wander(1.7, 0.9, 1.1));
  return inStereo(() =>
    endless(seconds, (length) => {
      const local = times(speed, random.wander(4, 0.95, 1.05));
      // Air sings round an edge at a pitch that follows its speed.
      const howl = (hz: number, q: number) =>
        bandPass(random.noise(length), (time) => hz * (0.45 + local(time)), q);
      const leaves = band(random.noise(length), 1500, 4500);
      const air = blend(
        [lowPass(random.noise(length), 130), 1.6],
        [lowPass(howl(330, 1.4), 2000), 1],
        [howl(420, 22), 3.4],
        [howl(660, 30), 2.2],
        [shaped(howl(1130, 40), local), 1.1],
        [shaped(leaves, (time) => local(time) ** 2), 0.07],
      );
      return shaped(air, times(local, random.wander(9, 0.85, 1)));
    }),
  );
};

/** A wave rears up, breaks at `breakAt`, runs up the sand and fizzes away. */
function breaker(random: Random, breakAt: number): Signal {
  const seconds = breakAt + 8;
  const openness = through(
    [0, 280],
    [breakAt - 0.5, 700],
    [breakAt + 0.3, 3200],
    [breakAt + 4, 1300],
  );
  const weight = through(
    [0, 0],
    [breakAt - 0.5, 0.4],
    [breakAt + 0.15, 1],
    [breakAt + 2, 0.4],
    [breakAt + 5.5, 0],
  );
  const water = blend(
    [lowPass(random.noise(seconds), openness, 0.5), 1],
    [lowPass(random.noise(seconds), 420), 1.5],
    [lowPass(random.noise(seconds), 110), 2.6],
  );
  const foam = blend(
    [band(random.noise(seconds), 1500, 6000), 0.2],
    [band(random.crackle(seconds, 2500), 1800, 8500), 0.9],
  );
  const wash = through(
    [0, 0],
    [breakAt, 0],
    [breakAt + 1.4, 1],
    [breakAt + 4, 0.4],
    [seconds, 0],
  );
  return blend(
    [shaped(water, times(weight, random.wander(7, 0.7, 1))), 1],
    [shaped(foam, times(wash, random.wander(3, 0.75, 1))), 1],
  );
}

export const waves: Recipe = ({ seconds, random }) => {
  const breakers = [
    { time: 0, gain: 0.9, breakAt: 1.4, sweep: 0.25 },
    { time: 6.4, gain: 0.7, breakAt: 2.4, sweep: -0.3 },
    { time: 13.4, gain: 1, breakAt: 2.9, sweep: 0.15 },
    { time: 19, gain: 0.35, breakAt: 2, sweep: -0.2 },
  ];
  return emptyStage(seconds + 8).map((shore, side) => {
    addTo(
      shore,
      endless(seconds, (length) => lowPass(random.noise(length), 650, 0.4)),
      0,
      0.4,
    );
    for (const { time, gain, breakAt, sweep } of breakers) {
      addTo(shore, breaker(random, breakAt + side * sweep), time, gain);
    }
    return shore;
  });
};
