import { memo, useLayoutEffect, useRef } from 'react';
import { openLanes, orderPainting } from './paint-queue';
import { PAPER_COLOR, type PagePainterProps, sharpSize } from './painting';
import { keepPicture, takePicture } from './recent-pictures';
import { useLatest } from './use-latest';

/**
 * Without a GPU the browser copies each new picture on the main thread, where
 * Stop all waits for it, so the deepest zoom gives up some sharpness.
 */
const MOST_PIXELS = 8_000_000;

/** Starts the workers, so that the first page doesn't wait for pdf.js to load. */
export const warmUpPainter: () => void = openLanes;

function newCanvas() {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'position:absolute;left:0;top:0;transform-origin:0 0';
  return canvas;
}

function show(canvas: HTMLCanvasElement, bitmap: ImageBitmap) {
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
}

/** A CSS size would snap to whole pixels, an error that zoom multiplies under the pins. */
function fit(canvas: HTMLCanvasElement, width: number, height: number) {
  canvas.style.transform = `scale(${width / canvas.width}, ${height / canvas.height})`;
}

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
  const picture = useRef<HTMLCanvasElement>(null);
  const listeners = useLatest({ onDrawn, onError });

  useLayoutEffect(() => {
    picture.current = takePicture(path) ?? null;
    if (picture.current) frame.current?.append(picture.current);
    return () => {
      if (!picture.current) return;
      picture.current.remove();
      keepPicture(path, picture.current);
    };
  }, [path]);

  useLayoutEffect(() => {
    const size = sharpSize({ width, height }, zoom, MOST_PIXELS);
    if (!(size.width > 0 && size.height > 0)) return;

    function present(canvas: HTMLCanvasElement) {
      const isSharp =
        canvas.width === size.width && canvas.height === size.height;
      fit(canvas, width, height);
      canvas.setAttribute('data-drawn', String(isSharp));
      if (isSharp) listeners.current.onDrawn?.();
      return isSharp;
    }

    if (picture.current && present(picture.current)) return;
    return orderPainting({
      request: { path, ...size },
      urgent: current,
      onError: (error) => listeners.current.onError(error),
      onPainted(bitmap) {
        const canvas = picture.current ?? newCanvas();
        picture.current = canvas;
        show(canvas, bitmap);
        frame.current?.append(canvas);
        present(canvas);
      },
    });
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
