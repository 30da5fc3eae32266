import { cutShort } from './causes';
import { type Frame, frameAt, sameStream } from './frame-header';
import { type FoundFrame, findFrame, RUN_BYTES } from './frame-search';
import {
  LENGTH_HEADER_BYTES,
  type LengthHeader,
  readLengthHeader,
} from './length-header';
import type { Measurement } from './measurement';
import type { Source } from './source';

const CHUNK_BYTES = 512 * 1024;
/** Encoders differ on counting the header's own frame, and the last one may be partial. */
const SPARE_FRAMES = 2;
/** A file of full size may lose this share of its frames to glitches and still play. */
const SPARE_SHARE = 0.05;

interface Tally {
  frames: number;
  seconds: number;
  /** Null while lost in junk. */
  previous: Frame | null;
}

/** Adds the chunk's frames to the tally, and returns where the next chunk starts. */
function countChunk(chunk: Uint8Array, isLast: boolean, tally: Tally): number {
  const limit = isLast ? chunk.length : chunk.length - RUN_BYTES;
  let at = 0;
  while (at < limit) {
    const frame = frameAt(chunk, at);
    if (frame && tally.previous && sameStream(frame, tally.previous)) {
      at += frame.byteLength;
      if (at > chunk.length) break;
      tally.frames += 1;
      tally.seconds += frame.samples / frame.sampleRate;
      continue;
    }
    const found = findFrame(chunk, at, limit);
    tally.previous = found?.frame ?? null;
    at = found?.at ?? limit;
  }
  return at;
}

async function countFrames(source: Source, from: number, first: Frame) {
  const tally: Tally = { frames: 0, seconds: 0, previous: first };
  let at = from;
  while (at < source.size) {
    const chunk = await source.bytes(at, CHUNK_BYTES);
    at += countChunk(chunk, at + chunk.length === source.size, tally);
    source.task.onProgress?.(Math.min(1, at / source.size));
  }
  return tally;
}

function fallsShort(claim: LengthHeader, frames: number, bytes: number) {
  const missing = claim.frames - frames;
  if (missing <= SPARE_FRAMES) return false;
  return bytes < claim.bytes || missing > claim.frames * SPARE_SHARE;
}

/** Counts every frame: an estimate from the bitrate is far off after a silent opening. */
export async function measureFrames(
  source: Source,
  { at, frame }: FoundFrame,
): Promise<Measurement> {
  const claim =
    frame.codec === 'MP3'
      ? readLengthHeader(await source.bytes(at, LENGTH_HEADER_BYTES))
      : null;
  const soundAt = claim ? at + frame.byteLength : at;
  const { frames, seconds } = await countFrames(source, soundAt, frame);
  if (claim && fallsShort(claim, frames, source.size - at)) throw cutShort();
  const paddingSeconds = (claim?.paddingSamples ?? 0) / frame.sampleRate;
  return { codec: frame.codec, seconds: seconds - paddingSeconds };
}
