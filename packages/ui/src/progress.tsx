import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from './theme-provider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING_STROKE_PX = 4;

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

interface MovingProps {
  /** 0 to 1. It animates without a render. */
  progress: SharedValue<number>;
}

export function ProgressLine({ progress }: MovingProps) {
  const { live } = usePalette();
  const filled = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));
  return (
    <View className="bg-line h-1 overflow-hidden rounded-full">
      <Animated.View
        style={[
          { height: 4, backgroundColor: live, transformOrigin: 'left' },
          filled,
        ]}
      />
    </View>
  );
}

interface ProgressRingProps extends MovingProps {
  size: number;
  color: string;
}

export function ProgressRing({ progress, size, color }: ProgressRingProps) {
  const radius = (size - RING_STROKE_PX) / 2;
  const length = 2 * Math.PI * radius;
  const drawn = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth: RING_STROKE_PX,
  };
  return (
    <View aria-hidden className="pointer-events-none absolute -rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.25} />
        <AnimatedCircle
          {...circle}
          strokeDasharray={[length, length]}
          animatedProps={drawn}
        />
      </Svg>
    </View>
  );
}
