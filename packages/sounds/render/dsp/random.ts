import { createHash } from 'node:crypto';
import { type Curve, RATE_HZ, type Signal, silence } from './signal';

const WANDER_POINTS = 512;

/** Seeded by name, so that changing one sound leaves the others as they were. */
export class Random {
  private state: number;

  constructor(name: string) {
    this.state = createHash('sha256').update(name).digest().readInt32LE() | 1;
  }

  between(low: number, high: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return low + ((high - low) * (this.state >>> 0)) / 2 ** 32;
  }

  /** A factor near 1. */
  about(spread: number): number {
    return this.between(1 - spread, 1 + spread);
  }

  /** Evenly spread in pitch or decibels. */
  logBetween(low: number, high: number): number {
    return low * (high / low) ** this.between(0, 1);
  }

  noise(seconds: number): Signal {
    const result = silence(seconds);
    for (let at = 0; at < result.length; at++) result[at] = this.between(-1, 1);
    return result;
  }

  /** Scattered clicks, most of them faint: drops, foam, debris. */
  crackle(seconds: number, perSecond: number): Signal {
    const result = silence(seconds);
    for (let count = 0; count < seconds * perSecond; count++) {
      const at = Math.floor(this.between(0, seconds) * RATE_HZ);
      result[at] = this.between(-1, 1) ** 5;
    }
    return result;
  }

  /** Drifts between `low` and `high`, finding a new value `hz` times a second. */
  wander(hz: number, low: number, high: number): Curve {
    const points = Array.from({ length: WANDER_POINTS }, () =>
      this.between(low, high),
    );
    return (time) => {
      const index = Math.floor(time * hz);
      const share = time * hz - index;
      const from = points[index % WANDER_POINTS] ?? low;
      const to = points[(index + 1) % WANDER_POINTS] ?? low;
      return from + (to - from) * share * share * (3 - 2 * share);
    };
  }
}
