import type { Band } from '../worker-messages';

/** What a browser with no GPU copies in about half a frame. */
const BAND_PIXELS = 1_000_000;
/** Hides the seams that scaling would open between bands. */
const OVERLAP_PX = 4;

export function cutBands(page: OffscreenCanvas): Promise<Band[]> {
  const count = Math.ceil((page.width * page.height) / BAND_PIXELS);
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const top = Math.floor((page.height * index) / count);
      const height = Math.min(
        Math.ceil(page.height / count) + OVERLAP_PX,
        page.height - top,
      );
      return {
        top,
        bitmap: await createImageBitmap(page, 0, top, page.width, height),
      };
    }),
  );
}
