import { struck, through, times } from '../dsp/curves';
import { bandPass, lowPass } from '../dsp/filters';
import {
  addTo,
  atSpeed,
  blend,
  excerpt,
  fromOnset,
  type Signal,
  saturated,
  secondsOf,
  shaped,
  silence,
  TURN,
  tone,
} from '../dsp/signal';
import { HALL, heardIn, ROOM } from '../dsp/space';
import { burst, ringing, woodenPanel } from '../dsp/strikes';
import type { Recipe } from '../recipe';

const STRIDE_SECONDS = 0.54;
const RING_EVERY_SECONDS = 3;
const CHIME_RECORDED_HZ = 1052;
const DING_HZ = 659;
const DONG_HZ = 523;
const BUZZER_HZ = 400;
const MAINS_HUM_HZ = 100;

/** The recordings stop before they have died away. */
function diedAway(sound: Signal): Signal {
  const end = secondsOf(sound);
  return shaped(sound, through([0, 0], [0.0005, 1], [end * 0.6, 1], [end, 0]));
}

/** Hard shoes on a wooden floor. */
export const footsteps: Recipe = ({ seconds, random }) => {
  const walk = silence(seconds);
  for (let step = 0; (step + 1) * STRIDE_SECONDS < seconds; step++) {
    const isLeft = step % 2 === 0;
    const board = woodenPanel(
      random,
      (isLeft ? 105 : 120) * random.about(0.07),
      0.024,
    );
    const heel = blend(
      [board(), 1],
      [burst(random, [60, 260], 0.022, 0.002), 0.5],
      [burst(random, isLeft ? [900, 3800] : [1100, 4500], 0.006), 0.65],
    );
    const toe = blend(
      [board(), 0.3],
      [burst(random, [500, 2800], 0.009, 0.002), 0.32],
      [burst(random, [1500, 6000], 0.03, 0.02), 0.05],
    );
    const time =
      step * STRIDE_SECONDS + (step ? random.between(-0.015, 0.015) : 0);
    const weight = (isLeft ? 1 : 0.86) * random.about(0.1);
    addTo(walk, heel, time, weight);
    addTo(
      walk,
      toe,
      time + random.between(0.08, 0.115),
      weight * random.about(0.25),
    );
  }
  return [heardIn(ROOM, saturated(walk, 1.6), random)];
};

export const doorKnock: Recipe = ({ seconds, random }) => {
  const door = woodenPanel(random, 115, 0.04);
  const knocks = silence(seconds);
  for (const [time, force] of [
    [0, 0.95],
    [0.215, 0.82],
    [0.42, 1],
  ] as const) {
    const knock = blend(
      [door(), 1],
      [burst(random, [350, 1600], 0.009), 0.6],
      [burst(random, [1500, 4500], 0.002), 0.25],
    );
    addTo(knocks, knock, time, force);
    // The latch rattles just after the blow.
    addTo(
      knocks,
      burst(random, [1800, 3600], 0.008),
      time + 0.021,
      force * 0.05,
    );
  }
  return [heardIn(ROOM, saturated(knocks, 1.5), random)];
};

export const phoneBell: Recipe = ({ seconds, recordings }) => {
  const rings = silence(seconds);
  for (let time = 0; time < seconds; time += RING_EVERY_SECONDS) {
    addTo(rings, diedAway(recordings.telephone), time);
  }
  return [rings];
};

export const doorbell: Recipe = ({ seconds, random, recordings }) => {
  const chime = (hz: number) => {
    const tube = diedAway(atSpeed(recordings.chime, hz / CHIME_RECORDED_HZ));
    // A door chime's box brings out the note itself, which a bare tube only implies.
    const box = ringing([
      { hz, decay: 0.75, gain: 1 },
      { hz: hz + 1.7, decay: 0.6, gain: -0.15 },
    ]);
    return blend([lowPass(tube, 3500), 1], [box, 0.7]);
  };
  const bell = silence(seconds);
  addTo(bell, chime(DING_HZ));
  addTo(bell, chime(DONG_HZ), 0.62);
  return [heardIn(ROOM, bell, random)];
};

/** The long house buzzer that calls an audience to its seats. */
export const openingBuzzer: Recipe = ({ seconds, random }) => {
  const held = seconds - 1.2;
  const reed = (phase: number) => {
    let sum = 0;
    for (let harmonic = 1; harmonic <= 18; harmonic++) {
      sum +=
        (Math.sin(TURN * harmonic * phase) * (harmonic % 2 ? 1 : 0.55)) /
        harmonic;
    }
    return sum;
  };
  const spinUp = through([0, 0.93 * BUZZER_HZ], [0.05, BUZZER_HZ]);
  const buzz = shaped(
    tone(seconds, spinUp, reed),
    times(
      through([0, 0], [0.012, 1], [held, 1], [held + 0.07, 0]),
      (time) => 1 + 0.4 * Math.sin(TURN * MAINS_HUM_HZ * time),
    ),
  );
  const horn = blend([lowPass(buzz, 3200), 1], [bandPass(buzz, 1200, 2), 0.7]);
  return [heardIn({ ...HALL, wet: 0.3 }, horn, random)];
};

/** A snare roll that swells and ends on the cymbals. */
export const drumRoll: Recipe = ({ seconds, random, recordings }) => {
  const finish = seconds - 2.2;
  const swell = through(
    [0, 1],
    [0.5, 1.1],
    [finish - 0.05, 1.9],
    [finish + 0.04, 0],
  );
  const roll = fromOnset(recordings.drumRoll);
  const drums = silence(seconds);
  addTo(drums, shaped(roll, swell));
  addTo(drums, shaped(excerpt(roll, 0, 0.6), struck(0.07)), finish, 1.6);
  addTo(
    drums,
    ringing([
      { hz: 62, decay: 0.16, gain: 1 },
      { hz: 99, decay: 0.08, gain: 0.5 },
    ]),
    finish,
    0.5,
  );
  addTo(drums, diedAway(fromOnset(recordings.cymbals)), finish, 0.9);
  return [heardIn({ ...HALL, wet: 0.25 }, drums, random)];
};
