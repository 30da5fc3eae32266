import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { useStacked, Words } from './text';

const TONES = {
  alarm: { border: 'border-alarm', icon: 'error-outline' },
  caution: { border: 'border-caution', icon: 'warning-amber' },
  live: { border: 'border-live', icon: 'info-outline' },
} as const;

// Longer than this, a message may need to scroll so that its buttons stay in view.
const SHORT_MESSAGE_LENGTH = 80;

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: keyof typeof TONES;
}

/** An error, banner or toast, with its buttons as children. */
export function Notice({ message, tone = 'alarm', children }: NoticeProps) {
  const { border, icon } = TONES[tone];
  const stacked = useStacked();
  const words = (
    <Words
      steady
      role={tone === 'live' ? 'status' : 'alert'}
      aria-live="polite"
      size="xs"
      className="py-2 pr-2"
    >
      {message}
    </Words>
  );
  return (
    <View
      className={clsx(
        'bg-card min-h-13 flex-row items-center gap-2 rounded-2xl border py-0.5 pr-0.5 pl-3',
        border,
      )}
    >
      {!stacked && <Icon name={icon} tone={tone} />}
      <View className="flex-1">
        {message.length <= SHORT_MESSAGE_LENGTH && words}
        {message.length > SHORT_MESSAGE_LENGTH && (
          <ScrollView tabIndex={0} nestedScrollEnabled className="max-h-44">
            {words}
          </ScrollView>
        )}
      </View>
      {children}
    </View>
  );
}
