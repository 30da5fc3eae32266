// Pages that left the screen, for coming back to the Script tab or turning
// back. The canvases themselves are kept, since copying one stalls the page.
const MOST_PICTURES = 6;
const MOST_PIXELS = 32_000_000;

const pictures = new Map<string, HTMLCanvasElement>();

function discard(path: string) {
  const canvas = takePicture(path);
  canvas?.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
}

const keptPixels = () =>
  [...pictures.values()].reduce(
    (sum, { width, height }) => sum + width * height,
    0,
  );

/** The caller owns the canvas until it gives it to `keepPicture`. */
export function takePicture(path: string): HTMLCanvasElement | undefined {
  const canvas = pictures.get(path);
  pictures.delete(path);
  return canvas;
}

export function keepPicture(path: string, canvas: HTMLCanvasElement): void {
  discard(path);
  pictures.set(path, canvas);
  for (const oldest of pictures.keys()) {
    if (pictures.size <= MOST_PICTURES && keptPixels() <= MOST_PIXELS) return;
    discard(oldest);
  }
}

export function forgetPictures(): void {
  for (const path of pictures.keys()) discard(path);
}
