// Without a GPU the browser copies each new canvas on the main thread, where
// Stop all waits for it. So a page is in bands, and one is added each frame.
import type { PageShape } from '@stagecue/models';
import type { Band } from './worker-messages';

/** A drawn page. Its size is in device pixels. */
export interface Picture extends PageShape {
  element: HTMLElement;
  bands: HTMLCanvasElement[];
}

interface Reveal {
  picture: Picture;
  urgent: boolean;
  onWhole(): void;
}

const reveals = new Set<Reveal>();
let isAdding = false;

function canvasOf({ top, bitmap }: Band) {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = `position:absolute;left:0;top:${top}px`;
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return canvas;
}

export function newPicture(bands: Band[], size: PageShape): Picture {
  const element = document.createElement('div');
  element.style.cssText = `position:absolute;left:0;top:0;width:${size.width}px;height:${size.height}px;transform-origin:0 0`;
  return { ...size, element, bands: bands.map(canvasOf) };
}

/** A CSS size would snap to whole pixels, an error that zoom multiplies under the pins. */
export function fitPicture(
  { element, width, height }: Picture,
  box: PageShape,
) {
  element.style.transform = `scale(${box.width / width}, ${box.height / height})`;
}

const nextBand = ({ bands, element }: Picture) =>
  bands[element.childElementCount];

function addBand() {
  const reveal =
    [...reveals].find(({ urgent }) => urgent) ?? [...reveals].at(-1);
  isAdding = reveal !== undefined;
  if (!reveal) return;
  requestAnimationFrame(addBand);
  reveal.picture.element.append(nextBand(reveal.picture) ?? '');
  if (nextBand(reveal.picture)) return;
  reveals.delete(reveal);
  reveal.onWhole();
}

/** Adds the bands that a picture does not show yet. Returns a function that stops it. */
export function revealPicture(reveal: Reveal): () => void {
  if (nextBand(reveal.picture)) {
    reveals.add(reveal);
    if (!isAdding) requestAnimationFrame(addBand);
    isAdding = true;
  } else reveal.onWhole();
  return () => reveals.delete(reveal);
}

export function hidePicture({ element }: Picture) {
  element.remove();
  element.replaceChildren();
  element.removeAttribute('data-drawn');
}

/** Frees its pixels now, not at some later collection. */
export function discardPicture(picture: Picture) {
  hidePicture(picture);
  for (const band of picture.bands) {
    // Or the browser would fill a blank bitmap of the full size.
    band.height = 1;
    band.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
  }
}
