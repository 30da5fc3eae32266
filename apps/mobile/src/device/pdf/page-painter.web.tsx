import { memo, useLayoutEffect, useRef } from 'react';
import { openLanes, orderPainting } from './paint-queue';
import { PAPER_COLOR, type PagePainterProps, sharpSize } from './painting';
import {
  discardPicture,
  fitPicture,
  newPicture,
  type Picture,
  revealPicture,
} from './picture';
import { keepPicture, takePicture } from './recent-pictures';
import { useLatest } from './use-latest';

/** Three pages are held at once, so the deepest zoom gives up some sharpness. */
const MOST_PIXELS = 8_000_000;

/** Starts the workers, so that the first page doesn't wait for pdf.js to load. */
export const warmUpPainter: () => void = openLanes;

/** How a neighbour hides. At no opacity the browser would put off its copying until the turn. */
export const UNSEEN = { opacity: 1, scale: 0.0001 };

export const PagePainter = memo(function PagePainter({
  path,
  width,
  height,
  zoom,
  current,
  onDrawn,
  onError,
}: PagePainterProps) {
  const frame = useRef<HTMLDivElement>(null);
  /** The newest is last, and the others show beneath it until it is whole. */
  const pictures = useRef<Picture[]>([]);
  const listeners = useLatest({ onDrawn, onError });

  useLayoutEffect(() => {
    const held = pictures.current;
    const recent = takePicture(path);
    if (recent) held.push(recent);
    return () => {
      const newest = held.pop();
      if (newest) keepPicture(path, newest);
      held.splice(0).forEach(discardPicture);
    };
  }, [path]);

  useLayoutEffect(() => {
    const size = sharpSize({ width, height }, zoom, MOST_PIXELS);
    if (!(size.width > 0 && size.height > 0)) return;
    const held = pictures.current;
    const isSharp = (picture?: Picture) =>
      picture?.width === size.width && picture.height === size.height;
    let stopRevealing: (() => void) | undefined;

    function presentNewest() {
      const picture = held.at(-1);
      if (!picture) return;
      for (const each of held) {
        fitPicture(each, { width, height });
        if (!isSharp(each)) each.element.removeAttribute('data-drawn');
      }
      if (!picture.element.isConnected) frame.current?.append(picture.element);
      stopRevealing?.();
      stopRevealing = revealPicture({
        picture,
        urgent: current,
        onWhole() {
          held.splice(0, held.length - 1).forEach(discardPicture);
          if (!isSharp(picture)) return;
          picture.element.setAttribute('data-drawn', 'true');
          listeners.current.onDrawn?.();
        },
      });
    }

    presentNewest();
    const withdraw = isSharp(held.at(-1))
      ? undefined
      : orderPainting({
          request: { path, ...size },
          urgent: current,
          onError: (error) => listeners.current.onError(error),
          onPainted(bands) {
            held.push(newPicture(bands, size));
            presentNewest();
          },
        });
    return () => {
      withdraw?.();
      stopRevealing?.();
    };
  }, [path, width, height, zoom, current, listeners]);

  return (
    <div
      ref={frame}
      aria-hidden
      style={{
        position: 'relative',
        flex: 'none',
        width,
        height,
        background: PAPER_COLOR,
        pointerEvents: 'none',
      }}
    />
  );
});
