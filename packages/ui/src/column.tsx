import clsx from 'clsx';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const TWO_PANES_MIN_PX = 900;

/** Centred, and no wider than is easy to read on a tablet. */
export function Column({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('w-full max-w-190 self-center', className)}
      {...props}
    />
  );
}

export function useTwoPanes() {
  const { width, height } = useWindowDimensions();
  return width >= TWO_PANES_MIN_PX && width > height;
}
