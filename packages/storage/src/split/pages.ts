import { PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { LIMITS, type PageShape } from '@stagecue/models';
import { entry, hasName, itemsOf, numberOf } from './objects';
import { refusal } from './refusals';

type Box = [left: number, bottom: number, right: number, top: number];

export interface SourcePage {
  dict: PDFDict;
  resources: PDFObject | undefined;
  /** The part that shows, before rotation. */
  box: Box;
  rotation: number;
  shape: PageShape;
}

const INHERITED = ['Resources', 'MediaBox', 'CropBox', 'Rotate'] as const;
type Inherited = Partial<Record<(typeof INHERITED)[number], PDFObject>>;

/** What PDF readers assume for a page with no usable size. */
const US_LETTER: Box = [0, 0, 612, 792];

const ifNotEmpty = (box: Box) =>
  box[2] > box[0] && box[3] > box[1] ? box : undefined;

function boxOf(object: PDFObject | undefined): Box | undefined {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = itemsOf(object).map(numberOf);
  return ifNotEmpty([
    Math.min(x1, x2),
    Math.min(y1, y2),
    Math.max(x1, x2),
    Math.max(y1, y2),
  ]);
}

function visibleBox({ MediaBox, CropBox }: Inherited): Box {
  const media = boxOf(MediaBox) ?? US_LETTER;
  const crop = boxOf(CropBox) ?? media;
  const overlap = ifNotEmpty([
    Math.max(media[0], crop[0]),
    Math.max(media[1], crop[1]),
    Math.min(media[2], crop[2]),
    Math.min(media[3], crop[3]),
  ]);
  return overlap ?? media;
}

function describePage(dict: PDFDict, inherited: Inherited): SourcePage {
  const box = visibleBox(inherited);
  const angle = numberOf(inherited.Rotate) ?? 0;
  const rotation = angle % 90 === 0 ? ((angle % 360) + 360) % 360 : 0;
  const unit = Math.abs(numberOf(entry(dict, 'UserUnit')) || 1);
  const width = (box[2] - box[0]) * unit;
  const height = (box[3] - box[1]) * unit;
  const shape =
    rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return { dict, resources: inherited.Resources, box, rotation, shape };
}

/** A hole in the page tree is refused: skipping it would renumber the pages under the pins. */
export function listPages(catalog: PDFDict): SourcePage[] {
  const pages: SourcePage[] = [];
  const branches = new Set<PDFDict>();
  const waiting = [{ node: entry(catalog, 'Pages'), above: {} as Inherited }];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const { node, above } = next;
    if (!(node instanceof PDFDict) || branches.has(node)) {
      throw refusal('damaged');
    }
    const inherited: Inherited = {};
    for (const key of INHERITED) {
      inherited[key] = entry(node, key) ?? above[key];
    }
    const kids = entry(node, 'Kids');
    if (kids || hasName(node, 'Type', 'Pages')) {
      branches.add(node);
      for (const kid of itemsOf(kids).reverse()) {
        waiting.push({ node: kid, above: inherited });
      }
      continue;
    }
    pages.push(describePage(node, inherited));
    if (pages.length > LIMITS.scriptPages) throw refusal('tooLong');
  }
  if (pages.length === 0) throw refusal('noPages');
  return pages;
}
