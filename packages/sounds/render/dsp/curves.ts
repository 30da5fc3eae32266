import type { Curve } from './signal';

/** Eases through `[time, value]` points and holds the last value. */
export function through(...points: [number, number][]): Curve {
  return (time) => {
    let last = points[0] ?? [0, 0];
    for (const next of points) {
      if (time < next[0]) {
        const share = (time - last[0]) / (next[0] - last[0]);
        return last[1] + (next[1] - last[1]) * share * share * (3 - 2 * share);
      }
      last = next;
    }
    return last[1];
  };
}

/** Rises for `attack` seconds, then falls to about a third every `decay` seconds. */
export const struck =
  (decay: number, attack = 0.0005): Curve =>
  (time) =>
    time < attack ? time / attack : Math.exp((attack - time) / decay);

/** Starts at `from` and settles on `to`. */
export const settling =
  (from: number, to: number, seconds: number): Curve =>
  (time) =>
    to + (from - to) * Math.exp(-time / seconds);

/** Two of these, overlapped by `fade`, keep unrelated noises at a steady power. */
export const crossfaded =
  (seconds: number, fade: number): Curve =>
  (time) => {
    const share = Math.min(1, time / fade, (seconds - time) / fade);
    return Math.sin((Math.max(0, share) * Math.PI) / 2);
  };

export const times =
  (one: Curve, other: Curve): Curve =>
  (time) =>
    one(time) * other(time);
