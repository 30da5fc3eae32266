import { copyProtected, cutShort, soundless } from './causes';
import type { Part } from './fields';
import type { Encoding, Measurement } from './measurement';
import {
  afterDates,
  boxesAt,
  boxesIn,
  fieldsAt,
  fieldsOf,
  timeWidth,
} from './mp4-boxes';
import { fragmentTicks } from './mp4-fragments';
import type { Source } from './source';

const SAMPLE_TABLE = 'mdia/minf/stbl';
const OFFSET_TABLE_WIDTHS = { stco: 4, co64: 8 };
const MOST_EDITS = 100;
const PROTECTED_CODECS = ['drms', 'enca', 'aavd'];
const CODECS: Record<string, string> = {
  mp4a: 'AAC',
  alac: 'ALAC',
  fLaC: 'FLAC',
  Opus: 'Opus',
  'ac-3': 'Dolby Digital',
  'ec-3': 'Dolby Digital Plus',
  '.mp3': 'MP3',
  samr: 'AMR',
  sawb: 'AMR',
  ima4: 'IMA ADPCM',
  lpcm: 'PCM',
  ipcm: 'PCM',
  sowt: 'PCM',
  twos: 'PCM',
};

async function findSoundTrack(source: Source, boxes: Part[]) {
  const movie = boxes.find(({ type }) => type === 'moov');
  if (!movie) throw cutShort();
  for (const track of await boxesAt(source, movie, 'trak')) {
    const handler = await fieldsAt(source, track, 'mdia/hdlr');
    if (handler.code(8) !== 'soun') continue;
    const entry = await fieldsAt(source, track, `${SAMPLE_TABLE}/stsd`);
    if (PROTECTED_CODECS.includes(entry.code(12))) throw copyProtected();
    const codec = CODECS[entry.code(12)] ?? 'unrecognised';
    return { movie, track, entry, codec };
  }
  throw soundless();
}

export async function mp4Encoding(
  source: Source,
  start: number,
): Promise<Encoding> {
  const boxes = await boxesIn(source, { start, end: source.size }, 'moov');
  const { entry, codec } = await findSoundTrack(source, boxes);
  // The codec's code, then its channels, sample size and sample rate.
  return { codec, layout: [12, 32, 40].map((at) => entry.code(at)).join() };
}

/** Shows a cut that box sizes cannot: between two boxes, or in one that states no size. */
async function lastChunkOffset(source: Source, track: Part): Promise<number> {
  for (const [type, width] of Object.entries(OFFSET_TABLE_WIDTHS)) {
    const [table] = await boxesAt(source, track, `${SAMPLE_TABLE}/${type}`);
    const chunks = table ? (await fieldsOf(source, table)).uint(4, 4) : 0;
    if (!table || chunks === 0) continue;
    const lastAt = table.start + 8 + (chunks - 1) * width;
    return (await source.fields(lastAt, width, 'big-endian')).uint(0, width);
  }
  return 0;
}

async function readClock(source: Source, parent: Part, path: string) {
  const header = await fieldsAt(source, parent, path);
  const at = afterDates(header);
  const width = timeWidth(header);
  const ticks = header.uint(at + 4, width);
  const isUnknown = ticks >= 256 ** width - 1;
  return { ticksPerSecond: header.uint(at, 4), ticks: isUnknown ? 0 : ticks };
}

/** A file trimmed without re-encoding keeps sound that its edit list skips. Zero without a list. */
async function editedSeconds(source: Source, movie: Part, track: Part) {
  const [box] = await boxesAt(source, track, 'edts/elst');
  if (!box) return 0;
  const list = await fieldsOf(source, box);
  const edits = list.uint(4, 4);
  if (edits > MOST_EDITS) return 0;
  const width = timeWidth(list);
  let ticks = 0;
  for (let edit = 0; edit < edits; edit++) {
    ticks += list.uint(8 + edit * (2 * width + 4), width);
  }
  return ticks / (await readClock(source, movie, 'mvhd')).ticksPerSecond;
}

export async function measureMp4(
  source: Source,
  start: number,
): Promise<Measurement> {
  const boxes = await boxesIn(source, { start, end: source.size });
  const { movie, track, codec } = await findSoundTrack(source, boxes);
  const lastChunkAt = await lastChunkOffset(source, track);
  if (lastChunkAt >= source.size) throw cutShort();

  const clock = await readClock(source, track, 'mdia/mdhd');
  // With nothing but fragments, a length in the header would count them twice.
  const ownTicks = lastChunkAt > 0 ? clock.ticks : 0;
  const addedTicks = await fragmentTicks(source, boxes, movie, track);
  const seconds = (ownTicks + addedTicks) / clock.ticksPerSecond;
  if (addedTicks > 0) return { codec, seconds };
  const edited = await editedSeconds(source, movie, track);
  return { codec, seconds: Math.min(seconds, edited || seconds) };
}
