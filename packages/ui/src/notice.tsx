import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Words } from './text';

const TONES = {
  alarm: { border: 'border-alarm', icon: 'error-outline' },
  caution: { border: 'border-caution', icon: 'warning-amber' },
  live: { border: 'border-live', icon: 'info-outline' },
} as const;

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: keyof typeof TONES;
}

/** An error, banner or toast, with its buttons as children. */
export function Notice({ message, tone = 'alarm', children }: NoticeProps) {
  const { border, icon } = TONES[tone];
  return (
    <View
      className={clsx(
        'bg-card min-h-13 flex-row items-center gap-2 rounded-2xl border py-0.5 pr-0.5 pl-3',
        border,
      )}
    >
      <Icon name={icon} tone={tone} />
      <Words
        role={tone === 'live' ? 'status' : 'alert'}
        aria-live="polite"
        size="xs"
        className="flex-1 py-2 pr-2"
      >
        {message}
      </Words>
      {children}
    </View>
  );
}
