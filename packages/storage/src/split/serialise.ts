import {
  PDFArray,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
} from '@cantoo/pdf-lib';
import { hasName } from './objects';
import { drawingsOf, type ResourceTrimmer } from './resources';

/** An object's PDF syntax, with the references left for each piece to number. */
export interface Serialised {
  syntax: (string | PDFRef)[];
  stream?: Uint8Array;
  sizeBytes: number;
}

const REFERENCE_BYTES = 10;
/** Following a stray reference to one of these would copy the whole document. */
const DOCUMENT_TYPES = ['Page', 'Pages', 'Catalog', 'StructElem'];
/** Editors keep their own copy of the artwork here. */
const UNSEEN_STREAM_KEYS = ['Metadata', 'PieceInfo'];

export function serialise(object: PDFObject): Serialised {
  const syntax: Serialised['syntax'] = [];
  let text = '';
  let sizeBytes = 0;

  function flush() {
    syntax.push(text);
    sizeBytes += text.length;
    text = '';
  }

  function add(value: PDFObject) {
    if (value instanceof PDFRef) {
      flush();
      syntax.push(value);
      sizeBytes += REFERENCE_BYTES;
    } else if (value instanceof PDFArray) {
      addAll('[', value.asArray(), ']');
    } else if (value instanceof PDFDict) {
      addAll('<<', value.entries().flat(), '>>');
    } else {
      // A stream is legal only as an object of its own.
      const isLegal = !(
        value instanceof PDFInvalidObject || value instanceof PDFRawStream
      );
      text += isLegal ? value.toString() : 'null';
    }
  }

  function addAll(open: string, values: PDFObject[], close: string) {
    text += open;
    for (const value of values) {
      add(value);
      text += ' ';
    }
    text += close;
  }

  const stream = object instanceof PDFRawStream ? object.contents : undefined;
  add(object instanceof PDFRawStream ? object.dict : object);
  flush();
  return { syntax, stream, sizeBytes: sizeBytes + (stream?.length ?? 0) };
}

export const isDocumentPart = (object: PDFObject) =>
  DOCUMENT_TYPES.some((type) => hasName(object, 'Type', type));

/** A copy of a form, picture, font or pattern that holds only what drawing it needs. */
export function slimmed(object: PDFObject, trim: ResourceTrimmer): PDFObject {
  function slimDict(dict: PDFDict) {
    const copy = dict.clone();
    const resources = dict.lookup(PDFName.Resources);
    const drawings = drawingsOf(object);
    if (resources && drawings.length > 0) {
      copy.set(PDFName.Resources, trim(resources, drawings));
    }
    return copy;
  }

  if (object instanceof PDFDict) return slimDict(object);
  if (!(object instanceof PDFRawStream)) return object;
  const dict = slimDict(object.dict);
  for (const key of UNSEEN_STREAM_KEYS) dict.delete(PDFName.of(key));
  dict.set(PDFName.Length, PDFNumber.of(object.contents.length));
  return PDFRawStream.of(dict, object.contents);
}
