import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Heading, useStacked, Words } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Nothing else is on the screen, so its title is the screen's. */
  alone?: boolean;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isError,
  alone,
  children,
}: EmptyStateProps) {
  const stacked = useStacked();
  return (
    <ScrollView
      tabIndex={children ? undefined : 0}
      contentContainerClassName="grow justify-center p-4"
    >
      <Card className="w-full max-w-120 self-center">
        <View className="items-center gap-2 py-2">
          {!stacked && (
            <Icon name={icon} tone={isError ? 'alarm' : 'live'} size={40} />
          )}
          <Heading aria-level={alone ? 1 : 2} className="text-center">
            {title}
          </Heading>
          <Words
            role={isError ? 'alert' : undefined}
            tone="muted"
            className="text-center"
          >
            {message}
          </Words>
        </View>
        {children}
      </Card>
    </ScrollView>
  );
}
