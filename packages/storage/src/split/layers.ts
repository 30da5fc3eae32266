import type { PDFDict, PDFRef } from '@cantoo/pdf-lib';
import { entry, hasName, itemsOf } from './objects';

/**
 * Returns a function that gives the layer settings for a piece's objects.
 * Without them a hidden layer, such as cut lines, would show again.
 */
export function createLayerSettings(catalog: PDFDict) {
  const { context } = catalog;
  const properties = entry(catalog, 'OCProperties');
  const defaults = entry(properties, 'D');
  const all = new Set(itemsOf(entry(properties, 'OCGs')));
  const on = new Set(itemsOf(entry(defaults, 'ON')));
  const off = new Set(itemsOf(entry(defaults, 'OFF')));
  const startsOff = hasName(defaults, 'BaseState', 'OFF');

  function isHidden(ref: PDFRef) {
    const layer = context.lookup(ref);
    return off.has(layer) || (startsOff && !on.has(layer));
  }

  return (refs: PDFRef[]) => {
    const layers = refs.filter((ref) => {
      const object = context.lookup(ref);
      return object && all.has(object);
    });
    if (layers.length === 0) return undefined;
    return context.obj({ OCGs: layers, D: { OFF: layers.filter(isHidden) } });
  };
}
