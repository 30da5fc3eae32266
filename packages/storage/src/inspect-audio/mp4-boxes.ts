import { cutShort, damaged } from './causes';
import type { Fields, Part } from './fields';
import type { Source } from './source';

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const SIZE_IS_THE_REST = 0;
const SIZE_IS_LONG = 1;
const LONGEST_FIELDS_BYTES = 4096;
const MOST_BOXES = 500_000;
/** Anything else that overruns is a foreign tag or junk after the last box. */
const ESSENTIAL_TYPES = ['ftyp', 'moov', 'moof', 'mdat'];

/** Stops early at a box of `lastType`. */
export async function boxesIn(
  source: Source,
  parent: Pick<Part, 'start' | 'end'>,
  lastType?: string,
): Promise<Part[]> {
  const boxes: Part[] = [];
  let at = parent.start;
  while (at + HEADER_BYTES <= parent.end) {
    if (boxes.length === MOST_BOXES) throw damaged();
    const header = await source.fields(at, LONG_HEADER_BYTES, 'big-endian');
    const type = header.code(4);
    const stated = header.uint(0, 4);
    const isLong = stated === SIZE_IS_LONG;
    const start = at + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES);
    if (start > parent.end) throw cutShort();
    const size = isLong ? header.uint(8, 8) : stated;
    const end = size === SIZE_IS_THE_REST ? parent.end : at + size;
    if (end > parent.end && ESSENTIAL_TYPES.includes(type)) throw cutShort();
    if (end > parent.end || end < start) break;
    boxes.push({ type, start, end });
    if (type === lastType) break;
    at = end;
  }
  return boxes;
}

/** Every box at a path such as `mdia/minf/stbl`. */
export async function boxesAt(source: Source, parent: Part, path: string) {
  let found = [parent];
  for (const type of path.split('/')) {
    const children: Part[][] = [];
    for (const box of found) children.push(await boxesIn(source, box));
    found = children.flat().filter((box) => box.type === type);
  }
  return found;
}

export function fieldsOf(source: Source, { start, end }: Part) {
  const length = Math.min(end - start, LONGEST_FIELDS_BYTES);
  return source.fields(start, length, 'big-endian');
}

/** The fields of a box that every sound file has. */
export async function fieldsAt(source: Source, parent: Part, path: string) {
  const [box] = await boxesAt(source, parent, path);
  if (!box) throw damaged();
  return fieldsOf(source, box);
}

/** Version 1 of a box holds its times in 64 bits. */
export const timeWidth = (box: Fields) => (box.uint(0, 1) === 1 ? 8 : 4);

/** Movie, track and media headers begin with a version and two dates. */
export const afterDates = (header: Fields) => 4 + 2 * timeWidth(header);
