import {
  CONTROL_SAMPLES,
  type Control,
  RATE_HZ,
  type Signal,
  valueAt,
} from './signal';

const FLAT_Q = Math.SQRT1_2;

/** A state-variable filter, which stays stable while its frequency sweeps. */
const filter =
  (lowGain: number, bandGain: number, highGain: number) =>
  (signal: Signal, hz: Control, q = FLAT_Q): Signal => {
    const result = new Float32Array(signal.length);
    const damping = 1 / q;
    let bandState = 0;
    let lowState = 0;
    for (let start = 0; start < signal.length; start += CONTROL_SAMPLES) {
      const step = Math.tan((Math.PI * valueAt(hz, start / RATE_HZ)) / RATE_HZ);
      const scale = 1 / (1 + step * (step + damping));
      const end = Math.min(start + CONTROL_SAMPLES, signal.length);
      for (let at = start; at < end; at++) {
        const input = signal[at] ?? 0;
        const high = (input - (damping + step) * bandState - lowState) * scale;
        const band = step * high + bandState;
        const low = step * band + lowState;
        bandState = step * high + band;
        lowState = step * band + low;
        result[at] =
          lowGain * low + bandGain * damping * band + highGain * high;
      }
    }
    return result;
  };

export const lowPass = filter(1, 0, 0);
export const bandPass = filter(0, 1, 0);
export const highPass = filter(0, 0, 1);

export const band = (signal: Signal, lowHz: Control, highHz: Control) =>
  lowPass(highPass(signal, lowHz), highHz);
