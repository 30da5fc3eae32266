import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { onEveryStep } from './steps';
import type { GrowingStrokeProps } from './stroke';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function GrowingStroke({
  progress,
  d,
  length,
  color,
  width,
}: GrowingStrokeProps) {
  const fraction = useSharedValue(0);
  useEffect(
    () => onEveryStep(() => fraction.set(progress())),
    [progress, fraction],
  );
  const drawn = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
  }));
  return (
    <AnimatedPath
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={[length, length]}
      animatedProps={drawn}
    />
  );
}
