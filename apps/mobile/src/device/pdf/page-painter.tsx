import type { PageShape } from '@stagecue/models';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { PageSheet } from './page-sheet';
import {
  PAGE_PIXELS,
  PAPER_COLOR,
  type PagePainterProps,
  sharpSize,
} from './painting';

/** Lets the current page go first, and spares pages that are flipped past. */
const NEIGHBOUR_DELAY_MS = 150;

/** The phones' viewers are part of the app, so there is nothing to start. */
export function warmUpPainter(): void {}

const keyOf = ({ width, height }: PageShape) => `${width}x${height}`;

function Sheets({
  path,
  width,
  height,
  zoom,
  current,
  onDrawn,
  onError,
}: PagePainterProps) {
  const box = { width, height };
  const wanted = sharpSize(box, zoom, PAGE_PIXELS);
  const wantedKey = keyOf(wanted);
  const [shown, setShown] = useState<PageShape>();
  const [startedKey, setStartedKey] = useState<string>();

  useEffect(() => {
    const delayMs = current ? 0 : NEIGHBOUR_DELAY_MS;
    const timer = setTimeout(() => setStartedKey(wantedKey), delayMs);
    return () => clearTimeout(timer);
  }, [wantedKey, current]);

  const hasStarted = current || startedKey === wantedKey;
  const isComing =
    hasStarted && wanted.width > 0 && (!shown || keyOf(shown) !== wantedKey);
  // A viewer is blank while it loads, so the old sheet covers the new until then.
  const sizes = [...(isComing ? [wanted] : []), ...(shown ? [shown] : [])];

  return sizes.map((size) => (
    <PageSheet
      key={keyOf(size)}
      path={path}
      size={size}
      box={box}
      onError={onError}
      onDrawn={() => {
        if (keyOf(size) !== wantedKey) return;
        setShown(size);
        onDrawn?.();
      }}
    />
  ));
}

export const PagePainter = memo(function PagePainter(props: PagePainterProps) {
  const { path, width, height } = props;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{ width, height, backgroundColor: PAPER_COLOR }}
    >
      <Sheets key={path} {...props} />
    </View>
  );
});
