import { MB } from './limits';
import type { Cue } from './schemas';

/** m:ss, to the nearest second. */
export function formatClock(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A short click still reads 0:01, so it is not taken for an empty file. */
export const formatDuration = (ms: number) =>
  formatClock(ms > 0 ? Math.max(ms, 1000) : 0);

export function formatBytes(bytes: number): string {
  if (bytes < 1024 * MB) return `${Math.ceil(bytes / MB)} MB`;
  return `${Number((bytes / 1024 / MB).toFixed(1))} GB`;
}

export const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** How a cue is named aloud and to screen readers: "12.5, Thunder". */
export const cueLabel = (cue: Pick<Cue, 'number' | 'name'>) =>
  `${cue.number}, ${cue.name}`;

/** Text as it compares: full-width forms and case make no difference. */
export const foldText = (text: string) =>
  text.normalize('NFKC').trim().toLowerCase();
