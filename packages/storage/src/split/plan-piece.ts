import { type PDFDict, PDFName, PDFNull, PDFRef } from '@cantoo/pdf-lib';
import { markupOf } from './annotations';
import { createLayerSettings } from './layers';
import { entry, itemsOf, remembered } from './objects';
import type { SourcePage } from './pages';
import { createResourceTrimmer } from './resources';
import {
  isDocumentPart,
  type Serialised,
  serialise,
  slimmed,
} from './serialise';

/** The objects of a one-page PDF, which share their bytes with other pieces. */
export interface PiecePlan {
  root: PDFRef;
  objects: Map<PDFRef, Serialised>;
  sizeBytes: number;
}

/** An object's heading, ending and line in the cross-reference table. */
const OBJECT_OVERHEAD_BYTES = 60;

export function createPiecePlanner(catalog: PDFDict) {
  const { context } = catalog;
  const trim = createResourceTrimmer(context);
  const layerSettings = createLayerSettings(catalog);
  const copyOf = remembered((ref: PDFRef) => {
    const object = context.lookup(ref);
    const isWanted = object && !isDocumentPart(object);
    return serialise(isWanted ? slimmed(object, trim) : PDFNull);
  });
  // Negative numbers cannot meet any in the file, even a dangling one.
  const root = PDFRef.of(-1);
  const tree = PDFRef.of(-2);
  const leaf = PDFRef.of(-3);

  function pageDict({ dict, resources, box, rotation }: SourcePage) {
    const contents = entry(dict, 'Contents');
    // One box and no UserUnit, so that every reader agrees on the shape.
    return context.obj({
      Type: 'Page',
      Parent: tree,
      MediaBox: box,
      CropBox: box,
      Rotate: rotation,
      Contents: dict.get(PDFName.Contents),
      Group: dict.get(PDFName.of('Group')),
      Resources: trim(resources, [contents, ...itemsOf(contents)]),
      Annots: markupOf(dict).map((markup) => context.register(markup)),
    });
  }

  return function planPiece(page: SourcePage): PiecePlan {
    const pages = context.obj({ Type: 'Pages', Kids: [leaf], Count: 1 });
    const objects = new Map([
      [tree, serialise(pages)],
      [leaf, serialise(pageDict(page))],
    ]);
    let sizeBytes = 0;
    // The loop also visits what it adds.
    for (const object of objects.values()) {
      sizeBytes += object.sizeBytes + OBJECT_OVERHEAD_BYTES;
      for (const part of object.syntax) {
        if (typeof part === 'string' || objects.has(part)) continue;
        objects.set(part, copyOf(part));
      }
    }
    const pieceCatalog = context.obj({
      Type: 'Catalog',
      Pages: tree,
      OCProperties: layerSettings([...objects.keys()]),
    });
    objects.set(root, serialise(pieceCatalog));
    return { root, objects, sizeBytes };
  };
}
