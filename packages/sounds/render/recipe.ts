import type { Random } from './dsp/random';
import type { Signal } from './dsp/signal';
import type { Recordings } from './recordings';

export interface Ingredients {
  seconds: number;
  random: Random;
  recordings: Recordings;
}

/** Returns one or two channels at any level. A loop may overrun: the excess wraps onto its start. */
export type Recipe = (ingredients: Ingredients) => Signal[];
