import {
  type PDFContext,
  PDFDict,
  type PDFName,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import { namesInContent } from './content-names';
import { dictOf, entry, hasName, numberOf, remembered } from './objects';

type Found = PDFObject | undefined;

const KINDS = [
  'Font',
  'XObject',
  'ExtGState',
  'ColorSpace',
  'Pattern',
  'Shading',
  'Properties',
];
/** These apply without being named. */
const DEFAULT_COLOR_SPACES = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'];

/** The content streams of a form, a tiling pattern or a Type 3 font. */
export function drawingsOf(object: Found): Found[] {
  const isTiling = numberOf(entry(object, 'PatternType')) === 1;
  if (isTiling || hasName(object, 'Subtype', 'Form')) return [object];
  if (!hasName(object, 'Subtype', 'Type3')) return [];
  const glyphs = dictOf(entry(object, 'CharProcs'));
  return glyphs?.keys().map((glyph) => glyphs.lookup(glyph)) ?? [];
}

/**
 * Returns a function that cuts a resource dictionary down to what some content
 * uses. Many files list every page's pictures in one shared dictionary, and
 * copying that whole into each piece would be quadratic.
 */
export function createResourceTrimmer(context: PDFContext) {
  const namesIn = remembered(namesInContent);
  const indexOf = remembered((list: PDFDict) => {
    const index = new Map<string, [PDFName, PDFObject]>();
    for (const pair of list.entries()) index.set(pair[0].decodeText(), pair);
    return index;
  });

  function find(resources: Found, kind: string, name: string) {
    const list = dictOf(entry(resources, kind));
    return list && indexOf(list).get(name);
  }

  function namesInAll(drawings: Found[]): string[] | null {
    const lists = drawings
      .filter((drawing) => drawing instanceof PDFRawStream)
      .map(namesIn);
    return lists.every((list) => list !== null) ? lists.flat() : null;
  }

  /** Readers look up what a form does not define in the resources of its user. */
  const namesBorrowedBy = remembered((resource: Found) => {
    const borrower = entry(entry(resource, 'SMask'), 'G') ?? resource;
    const own = entry(borrower, 'Resources');
    const names = namesInAll(drawingsOf(borrower));
    if (!names) return own ? [] : null;
    return names.filter((name) => !KINDS.some((kind) => find(own, kind, name)));
  });

  return function trim(resources: Found, drawings: Found[]): PDFObject {
    const trimmed: Record<string, PDFDict> = {};
    const whole = resources ?? context.obj({});
    const named = namesInAll(drawings);
    if (!named) return whole;
    const names = new Set([...DEFAULT_COLOR_SPACES, ...named]);
    for (const name of names) {
      for (const kind of KINDS) {
        const found = find(resources, kind, name);
        if (!found) continue;
        const list = trimmed[kind] ?? PDFDict.withContext(context);
        list.set(...found);
        trimmed[kind] = list;
        const borrowed = namesBorrowedBy(context.lookup(found[1]));
        if (!borrowed) return whole;
        for (const other of borrowed) names.add(other);
      }
    }
    return context.obj(trimmed);
  };
}

export type ResourceTrimmer = ReturnType<typeof createResourceTrimmer>;
