import { Fields } from './fields';

/** What an MP3 encoder claims in the soundless frame that it puts first. */
export interface LengthHeader {
  /** Zero when the encoder did not say. */
  frames: number;
  /** Zero when the encoder did not say. */
  bytes: number;
  /** Silence added at both ends, which players leave out. */
  paddingSamples: number;
}

/** The Xing marker follows the side information, whose size varies with version and channels. */
const XING_OFFSETS = [13, 21, 36];
const VBRI_OFFSET = 36;
const XING_FIELD_BYTES = { frames: 4, bytes: 4, seekTable: 100, quality: 4 };
const ENCODERS_WITH_PADDING = ['LAME', 'Lavc', 'Lavf'];
const PADDING_OFFSET = 21;

export const LENGTH_HEADER_BYTES = 192;

function readXing(frame: Fields, markerAt: number): LengthHeader {
  const flags = frame.uint(markerAt + 4, 4);
  let at = markerAt + 8;
  const [frames = 0, bytes = 0] = Object.values(XING_FIELD_BYTES).map(
    (width, bit) => {
      if (!(flags & (1 << bit))) return 0;
      at += width;
      return frame.uint(at - width, 4);
    },
  );
  const padding = ENCODERS_WITH_PADDING.includes(frame.code(at))
    ? frame.uint(at + PADDING_OFFSET, 3)
    : 0;
  return { frames, bytes, paddingSamples: (padding >> 12) + (padding & 0xfff) };
}

export function readLengthHeader(firstFrame: Uint8Array): LengthHeader | null {
  const frame = new Fields(firstFrame, 'big-endian');
  const xingAt = XING_OFFSETS.find((at) => /Xing|Info/.test(frame.code(at)));
  if (xingAt) return readXing(frame, xingAt);
  if (frame.code(VBRI_OFFSET) !== 'VBRI') return null;
  return {
    bytes: frame.uint(VBRI_OFFSET + 10, 4),
    frames: frame.uint(VBRI_OFFSET + 14, 4),
    paddingSamples: 0,
  };
}
