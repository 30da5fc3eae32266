import { type Frame, frameAt, SYNC_BYTE, sameStream } from './frame-header';

/** Pictures and other junk hold single false headers, but not this many in step. */
const RUN_FRAMES = 3;
const LONGEST_FRAME_BYTES = 8192;

/** How much must follow a position before a run there can be judged. */
export const RUN_BYTES = RUN_FRAMES * LONGEST_FRAME_BYTES;

export interface FoundFrame {
  at: number;
  frame: Frame;
}

function startsRun(bytes: Uint8Array, { at, frame }: FoundFrame): boolean {
  let nextAt = at + frame.byteLength;
  for (let seen = 1; seen < RUN_FRAMES; seen++) {
    if (nextAt === bytes.length && at === 0) return true;
    const next = frameAt(bytes, nextAt);
    if (!next || !sameStream(frame, next)) return false;
    nextAt += next.byteLength;
  }
  return true;
}

/** The first real frame that starts between `from` and `to`. */
export function findFrame(
  bytes: Uint8Array,
  from: number,
  to: number,
): FoundFrame | null {
  let at = bytes.indexOf(SYNC_BYTE, from);
  while (at !== -1 && at < to) {
    const frame = frameAt(bytes, at);
    if (frame && startsRun(bytes, { at, frame })) return { at, frame };
    at = bytes.indexOf(SYNC_BYTE, at + 1);
  }
  return null;
}
