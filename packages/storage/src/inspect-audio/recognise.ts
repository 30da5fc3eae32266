import { cutShort, empty, otherFormat, unknownFormat } from './causes';
import { textAt } from './fields';
import { findFrame } from './frame-search';
import { measureFrames } from './frames';
import type { Encoding, Measurement } from './measurement';
import { measureMp4, mp4Encoding } from './mp4';
import { nameOtherFormat } from './other-formats';
import type { Source } from './source';
import { measureWav, wavEncoding } from './wav';

export type AudioExtension = 'mp3' | 'm4a' | 'wav' | 'aac';

interface Recognised {
  extension: AudioExtension;
  encoding(): Promise<Encoding>;
  measure(): Promise<Measurement>;
}

/** Android's player looks no further than this for an MP3's first frame. */
const HEAD_BYTES = 32 * 1024;
const SIGNATURE_BYTES = 12;
const ID3_HEADER_BYTES = 10;
/** Careless taggers put a new tag in front of the old one. */
const MOST_ID3_TAGS = 8;

async function skipId3Tags(source: Source): Promise<number> {
  let at = 0;
  for (let tags = 0; tags < MOST_ID3_TAGS; tags++) {
    const header = await source.bytes(at, ID3_HEADER_BYTES);
    if (textAt(header, 0, 3) !== 'ID3') break;
    const bodyBytes = header
      .subarray(6)
      .reduce((size, sevenBits) => size * 128 + (sevenBits & 0x7f), 0);
    at += ID3_HEADER_BYTES + bodyBytes;
    if (at >= source.size) throw cutShort();
  }
  return at;
}

/** Tells the format from the head of the file, or refuses it. */
export async function recognise(source: Source): Promise<Recognised> {
  if (source.size === 0) throw empty();
  const start = await skipId3Tags(source);
  const head = await source.bytes(start, HEAD_BYTES);
  const opening = textAt(head, 0, SIGNATURE_BYTES);

  const other = nameOtherFormat(opening);
  if (other) throw otherFormat(other);
  if (/^(RIFF|RF64|BW64).{4}WAVE/s.test(opening)) {
    return {
      extension: 'wav',
      encoding: () => wavEncoding(source, start),
      measure: () => measureWav(source, start),
    };
  }
  if (/^.{4}(ftyp|moov|mdat|wide)/s.test(opening)) {
    return {
      extension: 'm4a',
      encoding: () => mp4Encoding(source, start),
      measure: () => measureMp4(source, start),
    };
  }
  const found = findFrame(head, 0, head.length);
  if (!found) throw unknownFormat();
  const { codec, sampleRate } = found.frame;
  return {
    extension: codec === 'AAC' ? 'aac' : 'mp3',
    encoding: async () => ({ codec, layout: String(sampleRate) }),
    measure: () => measureFrames(source, { ...found, at: start + found.at }),
  };
}
