import type { PageShape } from '@stagecue/models';
import { PixelRatio } from 'react-native';

export interface PagePainterProps {
  /** The stored one-page PDF. */
  path: string;
  /** The box to fill, in layout px, with the page's shape. */
  width: number;
  height: number;
  /** The settled zoom at which the picture must be sharp. */
  zoom: number;
  /** False for a neighbour that is drawn ahead. */
  current: boolean;
  /** The page shows at the asked sharpness. Both listeners hear again when `current` changes. */
  onDrawn?(): void;
  onError(error: Error): void;
}

/** Paper, whatever the theme: pages are drawn on white. */
export const PAPER_COLOR = '#fff';

/** The whole device pixels that make a box sharp at `zoom`, within a budget. */
export function sharpSize(
  { width, height }: PageShape,
  zoom: number,
  mostPixels: number,
): PageShape {
  const scale = Math.min(
    zoom * PixelRatio.get(),
    Math.sqrt(mostPixels / (width * height)),
  );
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
