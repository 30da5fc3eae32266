import { useLayoutEffect, useRef } from 'react';
import { onEveryStep } from './steps';
import type { GrowingStrokeProps } from './stroke';

/** Sets the attribute itself, since Reanimated takes milliseconds for that on the thread that Stop all needs. */
export function GrowingStroke({
  progress,
  d,
  length,
  color,
  width,
}: GrowingStrokeProps) {
  const path = useRef<SVGPathElement>(null);
  useLayoutEffect(
    () =>
      onEveryStep(() =>
        path.current?.setAttribute(
          'stroke-dashoffset',
          String(length * (1 - progress())),
        ),
      ),
    [progress, length],
  );
  return (
    <path
      ref={path}
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={length}
    />
  );
}
