// Judgements on recorded sound. They poll, so a busy machine makes them slower and not wrong.
import { expect } from '@playwright/test';
import { now, RATE } from './loopback.js';

/** The amplitude of `toneFile` at volume 100. */
export const FULL = 0.25;
export const SILENT = 0.001;

const WINDOW_MS = 200;
const EAGERLY = { intervals: [10] };

export function levelNow(loopback, hz) {
  const from = now();
  return loopback.level(hz, from, from + WINDOW_MS);
}

export const expectTone = (loopback, hz, level = FULL, tolerance = 0.1) =>
  expect
    .poll(async () => Math.abs((await levelNow(loopback, hz)) / level - 1), {
      ...EAGERLY,
      message: `${hz} Hz is heard at ${level}`,
    })
    .toBeLessThan(tolerance);

/** Other sound may go on. */
export const expectToneGone = (loopback, hz) =>
  expect
    .poll(() => levelNow(loopback, hz), {
      ...EAGERLY,
      message: `${hz} Hz is gone`,
    })
    .toBeLessThan(SILENT);

export const heardAfter = (loopback, time, threshold = SILENT) =>
  loopback.onsetAfter(time, { threshold, timeoutMs: 15_000 });

/** Resolves to when the silence began. */
export const silentAfter = (loopback, time = now()) =>
  loopback.silenceAfter(time, {
    threshold: SILENT,
    holdMs: 400,
    timeoutMs: 8000,
  });

/** Cutting a full 440 Hz tone dead, even where it crosses zero, has a roughness of 0.014. */
export const CLICK = 0.005;
/** A busy machine adds clicks of its own but never hides one, so one clean take is proof. */
export const TAKES = { ...EAGERLY, timeout: 45_000 };

/** The largest departure from a smooth sine, which each sample's two forerunners predict. */
export async function roughness(loopback, hz, from, to) {
  const samples = await loopback.samples(from, to);
  const turn = 2 * Math.cos((2 * Math.PI * hz) / RATE);
  let worst = 0;
  for (let at = 2; at < samples.length; at++) {
    const predicted = turn * samples[at - 1] - samples[at - 2];
    worst = Math.max(worst, Math.abs(samples[at] - predicted));
  }
  return worst;
}
