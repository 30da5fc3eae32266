import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GrowingStroke } from './motion/growing-stroke';
import type { Progress } from './motion/stroke';
import { usePalette } from './theme-provider';

const STROKE_PX = 4;
/** The line is drawn at this length and stretched to fit. */
const LINE_LENGTH = 100;

/** For work that reports how far it has come. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="bg-line h-2 overflow-hidden rounded-full"
    >
      <View className="bg-live h-2" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** A stroke and not a scaled box, since a changed transform has a browser sort all its layers again. */
export function ProgressLine({ progress }: { progress: Progress }) {
  const { live } = usePalette();
  return (
    <View aria-hidden className="bg-line h-1 overflow-hidden rounded-full">
      <Svg
        width="100%"
        height={STROKE_PX}
        viewBox={`0 0 ${LINE_LENGTH} ${STROKE_PX}`}
        preserveAspectRatio="none"
      >
        <GrowingStroke
          progress={progress}
          d={`M0 ${STROKE_PX / 2}h${LINE_LENGTH}`}
          length={LINE_LENGTH}
          color={live}
          width={STROKE_PX}
        />
      </Svg>
    </View>
  );
}

interface ProgressRingProps {
  progress: Progress;
  size: number;
  color: string;
}

export function ProgressRing({ progress, size, color }: ProgressRingProps) {
  const radius = (size - STROKE_PX) / 2;
  const halfTurn = (downPx: number) => `a${radius} ${radius} 0 0 1 0 ${downPx}`;
  const fromTop = `M${size / 2} ${STROKE_PX / 2}${halfTurn(2 * radius)}${halfTurn(-2 * radius)}`;
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <Svg width={size} height={size}>
        <Path
          d={fromTop}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_PX}
          strokeOpacity={0.25}
        />
        <GrowingStroke
          progress={progress}
          d={fromTop}
          length={2 * Math.PI * radius}
          color={color}
          width={STROKE_PX}
        />
      </Svg>
    </View>
  );
}
