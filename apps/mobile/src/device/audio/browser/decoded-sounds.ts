import { attempt, MB, type SoundSource } from '@stagecue/models';
import { isStoredAt, type Recording, recordingKey } from '@stagecue/playback';
import { audioContext } from './context';
import { readSource } from './read-source';
import { type LoopRegion, withCleanSeam } from './wav-seam';

const LONGEST_SOUND_MS = 30_000;
/** A streamed loop has a gap at its seam, so loops are worth more memory. */
const LONGEST_LOOP_MS = 5 * 60_000;
const BUDGET_BYTES = 320 * MB;
const BYTES_PER_SAMPLE = 4;
const USUAL_CHANNELS = 2;

interface Entry {
  source: SoundSource;
  bytes: number;
  borrowers: number;
  decoding?: Promise<void>;
  buffer?: AudioBuffer;
  region?: LoopRegion;
}

export interface Decoded {
  buffer: AudioBuffer;
  region?: LoopRegion;
  giveBack(): void;
}

/** Least recently used first. */
const entries = new Map<string, Entry>();

const bytesOf = (some: Entry[]) =>
  some.reduce((sum, entry) => sum + entry.bytes, 0);

function makeRoom(bytes: number): boolean {
  const fits = (kept: Entry[]) => bytesOf(kept) + bytes <= BUDGET_BYTES;
  const inUse = [...entries.values()].filter((entry) => entry.borrowers > 0);
  if (!fits(inUse)) return false;
  for (const [key, entry] of entries) {
    if (fits([...entries.values()])) break;
    if (entry.borrowers === 0) entries.delete(key);
  }
  return true;
}

async function decodeWhole({ source, loop }: Recording) {
  const stored = await readSource(source);
  const { file, region } = loop
    ? await withCleanSeam(stored)
    : { file: stored };
  const buffer = await audioContext().decodeAudioData(await file.arrayBuffer());
  return { buffer, region };
}

async function fill(entry: Entry, recording: Recording) {
  const [error, decoded] = await attempt(() => decodeWhole(recording));
  if (error) return void entries.delete(recordingKey(recording));
  const { buffer } = Object.assign(entry, decoded);
  entry.bytes = buffer.length * buffer.numberOfChannels * BYTES_PER_SAMPLE;
}

/** It decodes in a moment; streamed, it would have a gap on every pass. */
export const isShortLoop = ({ source, loop }: Recording) =>
  loop && source.durationMs <= LONGEST_SOUND_MS;

export const deservesCleanSeam = ({ source, loop }: Recording) =>
  loop && source.durationMs <= LONGEST_LOOP_MS;

export const decodedSounds = {
  /** Does nothing for a sound that is too long, does not fit or will not decode: it streams. */
  async decode(recording: Recording) {
    const { source, loop } = recording;
    const key = recordingKey(recording);
    const longestMs = loop ? LONGEST_LOOP_MS : LONGEST_SOUND_MS;
    if (entries.has(key)) return entries.get(key)?.decoding;
    if (source.durationMs > longestMs) return;
    const frames = (source.durationMs / 1000) * audioContext().sampleRate;
    const bytes = frames * USUAL_CHANNELS * BYTES_PER_SAMPLE;
    if (!makeRoom(bytes)) return;
    // Listed before it is decoded, so that `forget` also reaches a decode under way.
    const entry: Entry = { source, bytes, borrowers: 0 };
    entries.set(key, entry);
    entry.decoding = fill(entry, recording);
    return entry.decoding;
  },

  borrow(recording: Recording): Decoded | undefined {
    const key = recordingKey(recording);
    const entry = entries.get(key);
    if (!entry?.buffer) return undefined;
    entries.delete(key);
    entries.set(key, entry);
    entry.borrowers += 1;
    return {
      buffer: entry.buffer,
      region: entry.region,
      giveBack() {
        entry.borrowers -= 1;
      },
    };
  },

  forget(path: string) {
    for (const [key, { source }] of entries) {
      if (isStoredAt(source, path)) entries.delete(key);
    }
  },

  clear: () => entries.clear(),
};
