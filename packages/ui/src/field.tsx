import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Eyebrow, sized, useStacked, Words } from './text';
import { usePalette } from './theme-provider';

interface InputProps extends TextInputProps {
  label: string;
  error?: string;
}

/** A bare text box, for where its purpose is plain from its place. */
export function Input({
  label,
  error,
  maxFontSizeMultiplier,
  className,
  ...props
}: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={palette.muted}
      {...sized('base', maxFontSizeMultiplier)}
      autoComplete="off"
      className={clsx(
        'bg-raised font-code text-ink min-h-12 min-w-0 rounded-xl border',
        error ? 'border-alarm' : 'border-line',
        className,
      )}
      {...props}
    />
  );
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <Words role="alert" tone="alarm" size="xs">
      {error}
    </Words>
  );
}

/** Fields side by side, or one below the other when large text leaves no room. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View className={clsx('gap-2', useStacked() ? 'flex-col' : 'flex-row')}>
      {children}
    </View>
  );
}

interface FieldProps extends InputProps {
  /** Its part of the width of a `FieldRow`. */
  share?: number;
}

export function Field({ share, ...props }: FieldProps) {
  const stacked = useStacked();
  return (
    <View className="gap-1.5" style={{ flex: stacked ? undefined : share }}>
      <Eyebrow aria-hidden>{props.label}</Eyebrow>
      <Input
        className={props.multiline ? 'h-28 p-3' : 'px-3 py-3.5'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
      />
      <FieldError error={props.error} />
    </View>
  );
}
