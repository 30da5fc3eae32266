import { highPass } from './filters';
import { blend, type Signal, samplesIn } from './signal';

const MOMENT_SAMPLES = samplesIn(0.4);
const CALIBRATION_DB = -0.691;

/** Close to the K-weighting of ITU-R BS.1770: less rumble, 4 dB more treble. */
function weighted(signal: Signal): Signal {
  const body = highPass(signal, 38, 0.5);
  const treble = highPass(body, 1000, 0.5);
  return blend([body, 1], [treble, 0.585]);
}

/** The loudest 400 ms in LUFS, with a mono sound counted on both speakers. */
export function loudestMoment(channels: Signal[]): number {
  const sides = channels.map(weighted);
  const energy = new Float64Array(sides[0]?.length ?? 0);
  let moment = 0;
  let loudest = 0;
  for (let at = 0; at < energy.length; at++) {
    let sum = 0;
    for (const side of sides) sum += (side[at] ?? 0) ** 2;
    energy[at] = sum;
    moment += sum;
    if (at >= MOMENT_SAMPLES) moment -= energy[at - MOMENT_SAMPLES] ?? 0;
    loudest = Math.max(loudest, moment);
  }
  const power = (loudest / MOMENT_SAMPLES) * (2 / sides.length);
  return CALIBRATION_DB + 10 * Math.log10(power);
}
