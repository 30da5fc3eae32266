// Lenient readers: real files leave entries out or give them the wrong type,
// where pdf-lib's typed look-ups throw.
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';

type Found = PDFObject | undefined;

export function dictOf(object: Found): PDFDict | undefined {
  if (object instanceof PDFRawStream) return object.dict;
  return object instanceof PDFDict ? object : undefined;
}

/** What a dictionary or stream holds under `key`, with a reference followed. */
export function entry(owner: Found, key: string): Found {
  const value = dictOf(owner)?.lookup(PDFName.of(key));
  return value === PDFNull ? undefined : value;
}

export const hasName = (owner: Found, key: string, name: string) =>
  entry(owner, key) === PDFName.of(name);

export const numberOf = (object: Found) =>
  object instanceof PDFNumber ? object.asNumber() : undefined;

export function itemsOf(object: Found): Found[] {
  if (!(object instanceof PDFArray)) return [];
  return object.asArray().map((_, index) => object.lookup(index));
}

/** Works each answer out once, however many pages share the object. */
export function remembered<Key, Value>(work: (key: Key) => Value) {
  const answers = new Map<Key, Value>();
  return (key: Key): Value => {
    if (!answers.has(key)) answers.set(key, work(key));
    return answers.get(key) as Value;
  };
}
