const HEADER_SEARCH_BYTES = 256 * 1024;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const OVERLAP_FRAMES = 1024;

/** The part of a decoded sound that repeats. */
export interface LoopRegion {
  startSec: number;
  lengthSec: number;
}

/** Where the chunk's body begins, if the header holds its first `bytes`. */
function findChunk(header: DataView<ArrayBuffer>, name: string, bytes: number) {
  const text = new TextDecoder();
  const nameAt = (at: number) => text.decode(header.buffer.slice(at, at + 4));
  if (nameAt(0) !== 'RIFF') return null;
  let at = RIFF_HEADER_BYTES;
  while (at + CHUNK_HEADER_BYTES + bytes <= header.byteLength) {
    if (nameAt(at) === name) return at + CHUNK_HEADER_BYTES;
    const size = header.getUint32(at + 4, true);
    at += CHUNK_HEADER_BYTES + size + (size % 2);
  }
  return null;
}

/**
 * Decoding resamples a file as if silence lay beyond its ends, which puts a
 * click in every pass of a loop. With its own start appended, a WAV can repeat
 * over a region that is clear of both ends. Other formats come back as they are.
 */
export async function withCleanSeam(
  file: Blob,
): Promise<{ file: Blob; region?: LoopRegion }> {
  const bytes = await file.slice(0, HEADER_SEARCH_BYTES).arrayBuffer();
  const header = new DataView(bytes);
  const formatAt = findChunk(header, 'fmt ', 16);
  const dataAt = findChunk(header, 'data', 0);
  if (formatAt === null || dataAt === null || formatAt > dataAt)
    return { file };

  const rateHz = header.getUint32(formatAt + 4, true);
  const frameBytes = header.getUint16(formatAt + 12, true);
  const size = Math.min(header.getUint32(dataAt - 4, true), file.size - dataAt);
  const frames = Math.floor(size / frameBytes);
  if (!Number.isFinite(frames) || frames < OVERLAP_FRAMES) return { file };

  const samples = file.slice(dataAt, dataAt + frames * frameBytes);
  const overlap = samples.slice(0, OVERLAP_FRAMES * frameBytes);
  const dataBytes = samples.size + overlap.size;
  header.setUint32(4, dataAt + dataBytes - CHUNK_HEADER_BYTES, true);
  header.setUint32(dataAt - 4, dataBytes, true);
  return {
    file: new Blob([bytes.slice(0, dataAt), samples, overlap]),
    region: {
      startSec: OVERLAP_FRAMES / 2 / rateHz,
      lengthSec: frames / rateHz,
    },
  };
}
