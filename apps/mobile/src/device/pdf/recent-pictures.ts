// Pages that left the screen, for coming back to the Script tab or turning back.
import { discardPicture, hidePicture, type Picture } from './picture';

const MOST_PICTURES = 6;
const MOST_PIXELS = 32_000_000;

const pictures = new Map<string, Picture>();

function discard(path: string) {
  const picture = takePicture(path);
  if (picture) discardPicture(picture);
}

const keptPixels = () =>
  [...pictures.values()].reduce(
    (sum, { width, height }) => sum + width * height,
    0,
  );

/** The caller owns the picture until it gives it to `keepPicture`. */
export function takePicture(path: string): Picture | undefined {
  const picture = pictures.get(path);
  pictures.delete(path);
  return picture;
}

export function keepPicture(path: string, picture: Picture): void {
  discard(path);
  hidePicture(picture);
  pictures.set(path, picture);
  for (const oldest of pictures.keys()) {
    if (pictures.size <= MOST_PICTURES && keptPixels() <= MOST_PIXELS) return;
    discard(oldest);
  }
}

export function forgetPictures(): void {
  for (const path of pictures.keys()) discard(path);
}
