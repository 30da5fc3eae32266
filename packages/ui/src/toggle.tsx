import clsx from 'clsx';
import { View } from 'react-native';
import { Press } from './press';
import { Words } from './text';

interface ToggleProps {
  label: string;
  hint: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Toggle({ label, hint, on, onChange }: ToggleProps) {
  return (
    <Press
      name={label}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Words face="bold">{label}</Words>
        <Words tone="muted" size="xs">
          {hint}
        </Words>
      </View>
      <View
        className={clsx(
          'h-8 w-13 justify-center rounded-full border px-1',
          on
            ? 'border-live bg-live items-end'
            : 'border-muted bg-raised items-start',
        )}
      >
        <View
          className={clsx('size-6 rounded-full', on ? 'bg-ground' : 'bg-muted')}
        />
      </View>
    </Press>
  );
}
