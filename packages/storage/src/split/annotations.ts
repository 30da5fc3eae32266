import { PDFDict, PDFName } from '@cantoo/pdf-lib';
import { entry, hasName, itemsOf } from './objects';

/** Links would pull the pages that they lead to into the piece. */
const LEFT_OUT_KINDS = ['Link', 'Popup'];
/** Entries that lead away from the page, or to files and actions. */
const LEFT_OUT_KEYS = [
  'P',
  'Parent',
  'Kids',
  'Popup',
  'IRT',
  'Dest',
  'A',
  'AA',
  'FS',
  'Sound',
  'Movie',
  'RichMediaContent',
  '3DD',
];
/** A filled-in form field keeps these on its parent. */
const FIELD_KEYS = ['FT', 'Ff', 'V', 'DA', 'Q'];

function detach(annotation: PDFDict): PDFDict {
  const copy = annotation.clone();
  for (const key of LEFT_OUT_KEYS) copy.delete(PDFName.of(key));
  const field = entry(annotation, 'Parent');
  for (const key of FIELD_KEYS) {
    const inherited = entry(field, key);
    if (inherited && !entry(copy, key)) copy.set(PDFName.of(key), inherited);
  }
  return copy;
}

/** A director's highlights, notes and ink, free of the rest of the document. */
export const markupOf = (page: PDFDict): PDFDict[] =>
  itemsOf(entry(page, 'Annots'))
    .filter((item) => item instanceof PDFDict)
    .filter(
      (item) => !LEFT_OUT_KINDS.some((kind) => hasName(item, 'Subtype', kind)),
    )
    .map(detach);
