import type { PageShape } from '@stagecue/models';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { PageSheet } from './page-sheet';
import { PAPER_COLOR, type PagePainterProps, sharpSize } from './painting';
import { useLatest } from './use-latest';

/** The viewer holds the whole sheet in memory, and three pages are mounted. */
const MOST_PIXELS = 6_000_000;
/** Lets the current page go first, and spares pages that are flipped past. */
const NEIGHBOUR_DELAY_MS = 150;

/** The phones' viewers are part of the app, so there is nothing to start. */
export function warmUpPainter(): void {}

/** How a neighbour hides. */
export const UNSEEN = { opacity: 0, scale: 1 };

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
  const wanted = sharpSize(box, zoom, MOST_PIXELS);
  const wantedKey = keyOf(wanted);
  const [shown, setShown] = useState<PageShape>();
  const [startedKey, setStartedKey] = useState<string>();
  const [error, setError] = useState<Error>();
  const listeners = useLatest({ onDrawn, onError });
  const isSharp = shown !== undefined && keyOf(shown) === wantedKey;

  // A neighbour's outcome is told again when it is turned to.
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of `current` is the reason to tell again
  useEffect(() => {
    if (isSharp) listeners.current.onDrawn?.();
    else if (error) listeners.current.onError(error);
  }, [isSharp, error, current, listeners]);

  useEffect(() => {
    const delayMs = current ? 0 : NEIGHBOUR_DELAY_MS;
    const timer = setTimeout(() => setStartedKey(wantedKey), delayMs);
    return () => clearTimeout(timer);
  }, [wantedKey, current]);

  const hasStarted = current || startedKey === wantedKey;
  const isComing = hasStarted && wanted.width > 0 && !isSharp;
  // A viewer is blank while it loads, so the old sheet covers the new until then.
  const sizes = [...(isComing ? [wanted] : []), ...(shown ? [shown] : [])];

  return sizes.map((size) => (
    <PageSheet
      key={keyOf(size)}
      path={path}
      size={size}
      box={box}
      onError={setError}
      onDrawn={() => {
        setShown(size);
        setError(undefined);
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
