import { through, times } from '../dsp/curves';
import { band, highPass } from '../dsp/filters';
import type { Random } from '../dsp/random';
import {
  addTo,
  atSpeed,
  type Curve,
  type Signal,
  secondsOf,
  shaped,
  silence,
  TURN,
  tone,
} from '../dsp/signal';
import { emptyStage, heardIn, OUTDOORS, place } from '../dsp/space';
import type { Recipe } from '../recipe';
import { endless } from './weather';

const LONGEST_SONG_SECONDS = 3;

const whistled = (phase: number) =>
  Math.sin(TURN * phase) + 0.04 * Math.sin(2 * TURN * phase);

function note(random: Random, seconds: number, hz: Curve): Signal {
  const breath = through(
    [0, 0],
    [seconds * 0.3, 1],
    [seconds * 0.65, 0.8],
    [seconds, 0],
  );
  return shaped(
    tone(seconds, times(hz, random.wander(180, 0.985, 1.015)), whistled),
    times(breath, random.wander(90, 0.6, 1)),
  );
}

/** Quick falling notes that swell and sink, like a finch's. */
function trill(random: Random): Signal {
  const song = silence(LONGEST_SONG_SECONDS);
  const notes = Math.round(random.between(9, 15));
  const pace = random.between(0.065, 0.085);
  for (let index = 0; index < notes; index++) {
    const hz = (6200 - index * 90) * random.about(0.015);
    const chip = note(random, 0.045, through([0, hz], [0.045, hz * 0.58]));
    addTo(
      song,
      chip,
      index * pace,
      Math.sin((Math.PI * (index + 1)) / (notes + 2)),
    );
  }
  return song;
}

/** A loose phrase of slides and shakes, like a robin's. */
function warble(random: Random): Signal {
  const song = silence(LONGEST_SONG_SECONDS);
  const end = random.between(1, 1.7);
  let time = 0;
  while (time < end) {
    const seconds = random.logBetween(0.05, 0.22);
    const hz = random.logBetween(2100, 4300);
    const slide = through(
      [0, hz * random.about(0.25)],
      [seconds / 2, hz],
      [seconds, hz * random.about(0.25)],
    );
    const depth = random.logBetween(0.004, 0.09);
    const shake: Curve = (at) => 1 + depth * Math.sin(TURN * 48 * at);
    addTo(
      song,
      note(random, seconds, times(slide, shake)),
      time,
      random.between(0.5, 1),
    );
    time += seconds + random.between(0.02, 0.08);
  }
  return song;
}

/** High then low, three times, like a great tit's. */
function seesaw(random: Random): Signal {
  const song = silence(LONGEST_SONG_SECONDS);
  for (const time of [0, 0.38, 0.76]) {
    addTo(song, note(random, 0.1, through([0, 5300], [0.1, 4900])), time, 0.7);
    addTo(
      song,
      note(random, 0.16, through([0, 3700], [0.05, 3400])),
      time + 0.14,
    );
  }
  return song;
}

export const birdsong: Recipe = ({ seconds, random, recordings }) => {
  const chirp = () => {
    const call = atSpeed(
      highPass(recordings.bird, 1200),
      random.between(0.92, 1.18),
    );
    return shaped(
      call,
      through([0, 0], [0.005, 1], [0.6, 1], [secondsOf(call), 0]),
    );
  };
  const birds = [
    {
      sing: chirp,
      gain: 1,
      pan: -0.3,
      at: [0, 0.65, 4.3, 7.9, 8.5, 9.25, 13.4],
    },
    { sing: warble, gain: 0.7, pan: 0.5, at: [1.5, 5.9, 10.3, 14.1] },
    { sing: trill, gain: 0.45, pan: -0.8, at: [3.1, 9.4, 12.2] },
    { sing: seesaw, gain: 0.22, pan: 0.9, at: [4.7, 11.6] },
    { sing: warble, gain: 0.12, pan: -0.6, at: [0.4, 3.6, 7.2, 12.7, 15.2] },
    { sing: trill, gain: 0.1, pan: 0.3, at: [1.1, 6.6, 14.8] },
  ];
  const wood = emptyStage(seconds + LONGEST_SONG_SECONDS + OUTDOORS.seconds);
  for (const { sing, gain, pan, at } of birds) {
    for (const time of at) {
      place(wood, sing(random), { time, gain: gain * random.about(0.15), pan });
    }
  }
  return wood.map((side) => {
    addTo(
      side,
      endless(seconds, (length) => band(random.noise(length), 200, 1500)),
      0,
      0.012,
    );
    return heardIn({ ...OUTDOORS, brightnessHz: 6000 }, side, random);
  });
};
