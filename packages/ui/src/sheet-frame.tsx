import clsx from 'clsx';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from './button';
import { useShort } from './column';
import { takeFocus } from './input/focus';
import { Heading, Words } from './text';

const CENTRED_MIN_PX = 640;
const WIDTHS = {
  fit: 'max-w-130',
  tall: 'max-w-160',
  list: 'max-w-160',
  wide: 'max-w-240',
};

export interface SheetFrameProps extends PropsWithChildren {
  title: string;
  /** The user's own text, such as the name of the cue concerned. */
  subject?: string;
  closeLabel?: string;
  /** A `list` brings its own scrolling; the others scroll their content. */
  size?: keyof typeof WIDTHS;
  /** Stays in view below the content, unless that would leave the content no room. */
  footer?: ReactNode;
  /** Long work is not abandoned by a stray touch beside the sheet. */
  closesFromOutside?: boolean;
  onClose(): void;
}

/** A page sheet inside its parent's box. A system modal would cover the whole screen. */
export function SheetFrame({
  title,
  subject,
  closeLabel = 'Cancel',
  size = 'fit',
  footer,
  closesFromOutside = true,
  onClose,
  children,
}: SheetFrameProps) {
  const panel = useRef<View>(null);
  const centred = useWindowDimensions().width >= CENTRED_MIN_PX;
  const short = useShort();
  useEffect(() => (panel.current ? takeFocus(panel.current) : undefined), []);
  return (
    <View
      className={clsx(
        'flex-1 items-center',
        centred ? 'justify-center p-4' : 'justify-end pt-1',
      )}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => closesFromOutside && onClose()}
        className="bg-scrim absolute inset-0"
      />
      <View
        ref={panel}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        className={clsx(
          'border-line bg-ground max-h-full w-full overflow-hidden border',
          centred && WIDTHS[size],
          centred ? 'rounded-3xl' : 'rounded-t-3xl',
          size !== 'fit' && 'flex-1',
        )}
      >
        <View className="flex-row items-center gap-3 px-4 pt-3 pb-2">
          <View className="flex-1">
            <Heading tight numberOfLines={3}>
              {title}
            </Heading>
            {subject !== undefined && (
              <Words tight tone="muted" size="xs" numberOfLines={2}>
                {subject}
              </Words>
            )}
          </View>
          <Button name={closeLabel} size="small" onPress={onClose} />
        </View>
        {size === 'list' && (
          <View className="flex-1 px-4 pt-1">{children}</View>
        )}
        {size !== 'list' && (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pt-1 pb-4"
          >
            {children}
            {short && footer}
          </ScrollView>
        )}
        {footer && !short && (
          <View className="border-line gap-2 border-t px-4 py-2">{footer}</View>
        )}
      </View>
    </View>
  );
}
