import { foldText } from './format';
import { LIMITS } from './limits';
import type { Cue } from './schemas';

type Numbered = Pick<Cue, 'number'>;

/** The first figure in a cue number: 12 in "Q12a". */
function figureIn({ number }: Numbered): number {
  const digits = /\d+([.,]\d+)?/.exec(foldText(number))?.[0] ?? '0';
  return Number(digits.replace(',', '.'));
}

const fits = (number: string) => number.length <= LIMITS.cueNumberLength;
const takenNumbers = (cues: readonly Numbered[]) =>
  new Set(cues.map((cue) => foldText(cue.number)));

export function nextWholeNumber(cues: readonly Numbered[]): string {
  const highest = cues.reduce((max, cue) => Math.max(max, figureIn(cue)), 0);
  const next = String(Math.floor(highest) + 1);
  if (fits(next)) return next;
  const taken = takenNumbers(cues);
  let free = 1;
  while (taken.has(String(free))) free += 1;
  return String(free);
}

/** A point cue between its neighbours, so no number that people know changes. */
export function numberAfter(cues: readonly Numbered[], index: number): string {
  const [previous, following] = [cues[index], cues[index + 1]];
  if (!previous || !following) return nextWholeNumber(cues);
  const low = figureIn(previous);
  const high = cues
    .map(figureIn)
    .reduce(
      (min, n) => (n > low ? Math.min(min, n) : min),
      Math.floor(low) + 1,
    );
  for (let decimals = 1; decimals < LIMITS.cueNumberLength; decimals += 1) {
    const middle = Number(((low + high) / 2).toFixed(decimals));
    if (middle > low && middle < high && fits(String(middle))) {
      return String(middle);
    }
  }
  return nextWholeNumber(cues);
}

export function repeatedNumbers(cues: readonly Numbered[]): Set<string> {
  const seen = new Set<string>();
  const repeated = new Set<string>();
  for (const cue of cues) {
    const number = foldText(cue.number);
    (seen.has(number) ? repeated : seen).add(number);
  }
  return repeated;
}
