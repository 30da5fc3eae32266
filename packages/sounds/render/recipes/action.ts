import { settling, struck, times } from '../dsp/curves';
import { band, bandPass, lowPass } from '../dsp/filters';
import {
  blend,
  excerpt,
  normalised,
  type Signal,
  saturated,
  shaped,
  silence,
  tone,
} from '../dsp/signal';
import { heardIn, inStereo, OUTDOORS, ROOM } from '../dsp/space';
import { burst, type Mode, ringing } from '../dsp/strikes';
import type { Recipe } from '../recipe';

/** Where each recording's blow lands, after a lead-in that would make the cue late. */
const HIT_SECONDS = { swash: 0.055, impact: 0.01, gun: 0.026, boom: 1.6 };

/** The tones of a free bar, as multiples of its lowest. */
const BAR_RATIOS = [1, 2.76, 5.4, 8.93, 13.34, 18.64, 24.8];

function thump(fromHz: number, toHz: number, decay: number): Signal {
  const sweep = tone(decay * 9, settling(fromHz, toHz, decay / 2));
  return shaped(sweep, struck(decay));
}

/** Two blades meet, slide apart and ring on. */
export const sword: Recipe = ({ seconds, random, recordings }) => {
  const modes = [352, 431, 517].flatMap((lowestHz) =>
    BAR_RATIOS.slice(1).flatMap((ratio): Mode[] => {
      const hz = lowestHz * ratio * random.about(0.02);
      const gain = random.between(0.5, 1) / (1 + Math.log2(hz / 4000) ** 2);
      const decay = random.between(0.16, 0.36) * (3000 / hz) ** 0.4;
      // A blade is not quite even, so each tone has a twin that it beats with.
      const twin = { hz: hz + random.between(4, 14), decay, gain: -gain / 2 };
      return [{ hz, decay, gain }, twin];
    }),
  );
  const clang = Array.from({ length: 50 }, () => ({
    hz: random.logBetween(900, 11000),
    decay: random.logBetween(0.012, 0.07),
    gain: random.between(0.4, 1),
  }));
  const slide = shaped(
    bandPass(random.noise(seconds), settling(4000, 8500, 0.15), 5),
    times(struck(0.11, 0.03), random.wander(140, 0.3, 1)),
  );
  const clash = blend(
    [ringing(modes), 1],
    [ringing(clang), 0.9],
    [burst(random, [1500, 12000], 0.008), 0.7],
    [slide, 0.55],
    [shaped(excerpt(recordings.swash, HIT_SECONDS.swash), struck(1)), 0.6],
  );
  return [heardIn(ROOM, clash, random)];
};

export const punch: Recipe = ({ seconds, random, recordings }) => {
  const blow = blend(
    [silence(seconds), 0],
    [
      shaped(excerpt(recordings.impact, HIT_SECONDS.impact), struck(0.075)),
      1.1,
    ],
    [thump(190, 58, 0.05), 0.9],
    [burst(random, [150, 700], 0.03), 0.7],
    [burst(random, [1000, 5000], 0.012), 0.7],
  );
  return [heardIn({ ...ROOM, wet: 0.15 }, saturated(blow, 3), random)];
};

export const gunshot: Recipe = ({ seconds, random, recordings }) => {
  const report = excerpt(recordings.gun, HIT_SECONDS.gun);
  const shot = blend(
    [silence(seconds), 0],
    [shaped(report, struck(0.3)), 1],
    [burst(random, [900, 15000], 0.009), 1.6],
    [burst(random, [2500, 10000], 0.06), 0.3],
    [thump(170, 55, 0.04), 0.8],
  );
  return [heardIn(OUTDOORS, saturated(shot, 2.5), random)];
};

export const explosion: Recipe = ({ seconds, random, recordings }) => {
  const core = blend(
    [shaped(excerpt(recordings.boom, HIT_SECONDS.boom), struck(3)), 0.8],
    [burst(random, [200, 9000], 0.04), 1],
    [thump(120, 38, 0.22), 0.7],
  );
  return inStereo(() => {
    const fire = blend(
      [random.noise(seconds), 1],
      [random.crackle(seconds, 500), 6],
    );
    const blast = shaped(
      blend(
        [lowPass(fire, settling(3000, 520, 0.6)), 1],
        [lowPass(fire, 220), 3],
      ),
      times(struck(1.35, 0.004), random.wander(19, 0.5, 1)),
    );
    const debris = shaped(
      band(random.crackle(seconds, 160), 600, 4500),
      struck(1.1, 1.2),
    );
    const whole = blend(
      [core, 1],
      [normalised(blast), 2.2],
      [normalised(debris), 0.4],
    );
    return heardIn(
      { ...OUTDOORS, seconds: 2.5, wet: 0.35 },
      saturated(whole, 2.6),
      random,
    );
  });
};
