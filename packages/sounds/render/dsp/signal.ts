export const RATE_HZ = 44100;
export const TURN = 2 * Math.PI;

export type Signal = Float32Array;
/** A value over time, in seconds. */
export type Curve = (time: number) => number;
export type Control = number | Curve;

/** Controls move slowly, so they are worked out once in this many samples. */
export const CONTROL_SAMPLES = 16;

export const samplesIn = (seconds: number) => Math.round(seconds * RATE_HZ);
export const secondsOf = (signal: Signal) => signal.length / RATE_HZ;
export const silence = (seconds: number): Signal =>
  new Float32Array(samplesIn(seconds));
export const valueAt = (control: Control, time: number) =>
  typeof control === 'number' ? control : control(time);

export function peakOf(signal: Signal): number {
  let peak = 0;
  for (let at = 0; at < signal.length; at++) {
    peak = Math.max(peak, Math.abs(signal[at] ?? 0));
  }
  return peak;
}

/** Adds `source` into `target`, dropping whatever overruns it. */
export function addTo(target: Signal, source: Signal, time = 0, gain = 1) {
  const start = samplesIn(time);
  const length = Math.min(source.length, target.length - start);
  for (let at = 0; at < length; at++) {
    target[start + at] = (target[start + at] ?? 0) + (source[at] ?? 0) * gain;
  }
}

/** Signals that start together, each with its gain. */
export function blend(...layers: [Signal, number][]): Signal {
  const sum = new Float32Array(Math.max(...layers.map(([one]) => one.length)));
  for (const [layer, gain] of layers) addTo(sum, layer, 0, gain);
  return sum;
}

export function shaped(signal: Signal, gain: Control): Signal {
  const result = new Float32Array(signal.length);
  let to = valueAt(gain, 0);
  for (let start = 0; start < signal.length; start += CONTROL_SAMPLES) {
    const from = to;
    to = valueAt(gain, (start + CONTROL_SAMPLES) / RATE_HZ);
    const end = Math.min(start + CONTROL_SAMPLES, signal.length);
    for (let at = start; at < end; at++) {
      const share = (at - start) / CONTROL_SAMPLES;
      result[at] = (signal[at] ?? 0) * (from + (to - from) * share);
    }
  }
  return result;
}

export const normalised = (signal: Signal) =>
  shaped(signal, 1 / peakOf(signal));

/** Rounds off peaks as an overloaded microphone does, which the ear takes for force. */
export const saturated = (signal: Signal, drive: number) =>
  normalised(signal).map((sample) => Math.tanh(sample * drive));

export const excerpt = (signal: Signal, from: number, seconds = 3600) =>
  signal.subarray(samplesIn(from), samplesIn(from + seconds));

/** Drops the silence that a recording opens with. */
export function fromOnset(signal: Signal): Signal {
  const threshold = peakOf(signal) / 20;
  return signal.subarray(signal.findIndex((one) => Math.abs(one) > threshold));
}

/** Plays faster and higher, or slower and lower, with cubic interpolation. */
export function atSpeed(signal: Signal, speed: number): Signal {
  return new Float32Array(Math.floor(signal.length / speed)).map((_, index) => {
    const at = Math.floor(index * speed);
    const x = index * speed - at;
    const a = signal[at - 1] ?? 0;
    const b = signal[at] ?? 0;
    const c = signal[at + 1] ?? 0;
    const d = signal[at + 2] ?? 0;
    const bend = 2 * a - 5 * b + 4 * c - d + x * (3 * (b - c) + d - a);
    return b + 0.5 * x * (c - a + x * bend);
  });
}

/** An oscillator. `wave` maps a phase from 0 to 1 onto a sample. */
export function tone(
  seconds: number,
  hz: Control,
  wave = (phase: number) => Math.sin(TURN * phase),
): Signal {
  const result = silence(seconds);
  let phase = 0;
  let step = 0;
  for (let at = 0; at < result.length; at++) {
    if (at % CONTROL_SAMPLES === 0) step = valueAt(hz, at / RATE_HZ) / RATE_HZ;
    result[at] = wave(phase);
    phase += step;
    if (phase >= 1) phase -= 1;
  }
  return result;
}
