import { cutShort, damaged } from './causes';
import { type Fields, isPartName, type Part } from './fields';
import type { Encoding, Measurement } from './measurement';
import type { Source } from './source';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const LONGEST_FIELDS_BYTES = 40;
const MOST_CHUNKS = 1000;
const SIZE_IS_ELSEWHERE = 0xffffffff;
/** Some writers count the file's header into the size of its sound. */
const OVERSTATED_BYTES = 44;
const EXTENSIBLE_TAG = 0xfffe;

/** `packing` says what one block holds: a sample, a stated number of them, or no fixed number. */
const CODECS: Record<number, { name: string; packing?: 'sample' | 'block' }> = {
  1: { name: 'PCM', packing: 'sample' },
  2: { name: 'Microsoft ADPCM', packing: 'block' },
  3: { name: 'floating-point PCM', packing: 'sample' },
  6: { name: 'A-law', packing: 'sample' },
  7: { name: 'µ-law', packing: 'sample' },
  17: { name: 'IMA ADPCM', packing: 'block' },
  49: { name: 'GSM', packing: 'block' },
  80: { name: 'MP2' },
  85: { name: 'MP3' },
};

type Chunks = Map<string, Part>;

async function chunkAt(source: Source, at: number): Promise<Part | null> {
  const start = at + CHUNK_HEADER_BYTES;
  if (start > source.size) return null;
  const header = await source.fields(at, CHUNK_HEADER_BYTES, 'little-endian');
  const type = header.code(0);
  if (!isPartName(type)) return null;
  return { type, start, end: start + header.uint(4, 4) };
}

function fieldsOf(source: Source, { start, end }: Part): Promise<Fields> {
  const length = Math.min(end - start, LONGEST_FIELDS_BYTES);
  return source.fields(start, length, 'little-endian');
}

/** A recorder that cannot go back to fill in the size leaves the largest that it can write. */
const isPlaceholder = (size: number) =>
  size === SIZE_IS_ELSEWHERE || (size >= 0x7fff0000 && size <= 0x80000000);

async function endOfSound(source: Source, data: Part, chunks: Chunks) {
  const sizes64 = chunks.get('ds64');
  const stated = data.end - data.start;
  const size =
    sizes64 && stated === SIZE_IS_ELSEWHERE
      ? (await fieldsOf(source, sizes64)).uint(8, 8)
      : stated;
  if (size === 0) {
    const next = await chunkAt(source, data.start);
    const onlyTagsFollow = next && next.end <= source.size;
    return onlyTagsFollow ? data.start : source.size;
  }
  const end = data.start + size;
  if (end > source.size + OVERSTATED_BYTES && !isPlaceholder(size)) {
    throw cutShort();
  }
  return Math.min(end, source.size);
}

/** An odd chunk should be followed by a zero byte, which not every writer adds. */
async function afterPadding(source: Source, { start, end }: Part) {
  if ((end - start) % 2 === 0) return end;
  const [next] = await source.bytes(end, 1);
  const unpadded = next !== 0 && (await chunkAt(source, end));
  return unpadded && unpadded.end <= source.size ? end : end + 1;
}

async function findChunks(source: Source, from: number) {
  const chunks: Chunks = new Map();
  let at = from;
  for (let count = 0; count < MOST_CHUNKS; count++) {
    const chunk = await chunkAt(source, at);
    if (!chunk) break;
    if (chunk.type === 'data') {
      chunk.end = await endOfSound(source, chunk, chunks);
    }
    if (chunk.end > source.size) throw cutShort();
    chunks.set(chunk.type, chunk);
    const format = chunks.get('fmt ');
    const data = chunks.get('data');
    if (format && data) return { format, data, fact: chunks.get('fact') };
    at = await afterPadding(source, chunk);
  }
  throw at + CHUNK_HEADER_BYTES > source.size ? cutShort() : damaged();
}

async function readHeader(source: Source, start: number) {
  const chunks = await findChunks(source, start + RIFF_HEADER_BYTES);
  const format = await fieldsOf(source, chunks.format);
  const statedTag = format.uint(0, 2);
  const tag = statedTag === EXTENSIBLE_TAG ? format.uint(24, 2) : statedTag;
  const channels = format.uint(2, 2);
  const sampleRate = format.uint(4, 4);
  if (channels === 0 || sampleRate === 0) throw damaged();
  const { name: codec, packing } = CODECS[tag] ?? {
    name: `WAV format ${tag}`,
  };
  return { chunks, format, channels, sampleRate, codec, packing };
}

export async function wavEncoding(
  source: Source,
  start: number,
): Promise<Encoding> {
  const { codec, format, channels, sampleRate } = await readHeader(
    source,
    start,
  );
  const blockBytes = format.uint(12, 2);
  return { codec, layout: `${channels} ${sampleRate} ${blockBytes}` };
}

export async function measureWav(
  source: Source,
  start: number,
): Promise<Measurement> {
  const { chunks, format, sampleRate, codec, packing } = await readHeader(
    source,
    start,
  );
  const soundBytes = chunks.data.end - chunks.data.start;
  if (packing) {
    const blocks = Math.floor(soundBytes / format.uint(12, 2));
    const samplesPerBlock = packing === 'block' ? format.uint(18, 2) : 1;
    return { codec, seconds: (blocks * samplesPerBlock) / sampleRate };
  }
  const statedSamples =
    chunks.fact && (await fieldsOf(source, chunks.fact)).uint(0, 4);
  if (statedSamples) return { codec, seconds: statedSamples / sampleRate };
  return { codec, seconds: soundBytes / format.uint(8, 4) };
}
