import { cutShort, damaged } from './causes';
import type { Part } from './fields';
import { afterDates, boxesAt, fieldsAt, fieldsOf } from './mp4-boxes';
import type { Source } from './source';

const HAS_BASE_OFFSET = 0x1;
const HAS_DESCRIPTION = 0x2;
const HAS_DEFAULT_DURATION = 0x8;
const HAS_SAMPLE_DURATIONS = 0x100;
/** Each flag that is set adds four bytes, to a run's header or to each of its entries. */
const RUN_HEADER_FLAGS = [0x1, 0x4];
const RUN_ENTRY_FLAGS = [HAS_SAMPLE_DURATIONS, 0x200, 0x400, 0x800];
const ENTRIES_PER_READ = 4096;

const bytesAdded = (flags: number, among: number[]) =>
  4 * among.filter((flag) => flags & flag).length;

async function runTicks(source: Source, run: Part, ticksPerSample: number) {
  const header = await fieldsOf(source, run);
  const flags = header.uint(1, 3);
  const samples = header.uint(4, 4);
  if (!(flags & HAS_SAMPLE_DURATIONS)) return samples * ticksPerSample;

  const tableAt = run.start + 8 + bytesAdded(flags, RUN_HEADER_FLAGS);
  const entryBytes = bytesAdded(flags, RUN_ENTRY_FLAGS);
  if (tableAt + samples * entryBytes > run.end) throw damaged();
  let ticks = 0;
  for (let first = 0; first < samples; first += ENTRIES_PER_READ) {
    const count = Math.min(ENTRIES_PER_READ, samples - first);
    const at = tableAt + first * entryBytes;
    const table = await source.fields(at, count * entryBytes, 'big-endian');
    for (let entry = 0; entry < count; entry++) {
      ticks += table.uint(entry * entryBytes, 4);
    }
  }
  return ticks;
}

async function trackDefaults(source: Source, movie: Part, track: Part) {
  const header = await fieldsAt(source, track, 'tkhd');
  const id = header.uint(afterDates(header), 4);
  for (const box of await boxesAt(source, movie, 'mvex/trex')) {
    const defaults = await fieldsOf(source, box);
    if (defaults.uint(4, 4) === id) return { id, ticks: defaults.uint(12, 4) };
  }
  throw damaged();
}

/** How long a track's fragments last. A fragmented file states no total. */
export async function fragmentTicks(
  source: Source,
  boxes: Part[],
  movie: Part,
  track: Part,
): Promise<number> {
  const fragments = boxes.filter(({ type }) => type === 'moof');
  if (fragments.length === 0) return 0;
  const types = boxes.map(({ type }) => type);
  if (types.lastIndexOf('moof') > types.lastIndexOf('mdat')) throw cutShort();

  const defaults = await trackDefaults(source, movie, track);
  let ticks = 0;
  for (const fragment of fragments) {
    for (const part of await boxesAt(source, fragment, 'traf')) {
      const header = await fieldsAt(source, part, 'tfhd');
      if (header.uint(4, 4) !== defaults.id) continue;
      const flags = header.uint(1, 3);
      const durationAt =
        8 +
        (flags & HAS_BASE_OFFSET ? 8 : 0) +
        (flags & HAS_DESCRIPTION ? 4 : 0);
      const ticksPerSample =
        flags & HAS_DEFAULT_DURATION
          ? header.uint(durationAt, 4)
          : defaults.ticks;
      for (const run of await boxesAt(source, part, 'trun')) {
        ticks += await runTicks(source, run, ticksPerSample);
      }
    }
  }
  return ticks;
}
