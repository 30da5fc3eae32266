import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx(
        'border-line bg-card gap-3 rounded-2xl border p-4',
        className,
      )}
      {...props}
    />
  );
}
