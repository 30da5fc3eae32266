import clsx from 'clsx';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useStacked } from './text';

const TWO_PANES_MIN_PX = 900;
const NARROW_PX = 360;
const SHORT_PX = 500;

/** Centred, and no wider than is easy to read on a tablet. */
export function Column({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('w-full max-w-190 self-center', className)}
      {...props}
    />
  );
}

/** The smallest phones, or large text on any phone. */
export function useCramped() {
  const stacked = useStacked();
  return useWindowDimensions().width < NARROW_PX || stacked;
}

/** A browser that is zoomed in, or a small split screen. */
export const useShort = () => useWindowDimensions().height < SHORT_PX;

export function useTwoPanes() {
  const { width, height } = useWindowDimensions();
  return width >= TWO_PANES_MIN_PX && width > height;
}
