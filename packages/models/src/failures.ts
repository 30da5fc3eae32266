import { Refusal } from './result';

export const STORAGE_FULL =
  'Storage is full. Free some space on this device and try again.';

export const cannotDecode = (codec: string) =>
  `This device cannot decode its ${codec} audio.`;

// Browsers, SQLite, Android and iOS each have their own words for it.
const FULL_DISK =
  /QuotaExceeded|disk is full|ENOSPC|no space left|enough space|out of space/i;

export const isDiskFull = (error: Error) =>
  error.message === STORAGE_FULL ||
  FULL_DISK.test(`${error.name} ${error.message}`);

/** What to tell the operator. */
export function describeFailure(error: Error): string {
  if (error instanceof Refusal || error.name === 'ValidationError') {
    return error.message;
  }
  if (isDiskFull(error)) return STORAGE_FULL;
  return `That didn't work, and nothing was changed. (${error.message})`;
}
