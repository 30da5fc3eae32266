import clsx from 'clsx';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Eyebrow, MAX_TEXT_SCALE, Words } from './text';
import { usePalette } from './theme-provider';

interface InputProps extends TextInputProps {
  label: string;
  error?: string;
}

/** A bare text box, for where its purpose is plain from its place. */
export function Input({ label, error, className, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      autoComplete="off"
      className={clsx(
        'bg-raised font-code text-ink min-h-12 min-w-0 rounded-xl border text-base',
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

export function Field({ className, ...props }: InputProps) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Eyebrow aria-hidden>{props.label}</Eyebrow>
      <Input
        className={props.multiline ? 'h-24 p-3' : 'px-3 py-3.5'}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
      />
      <FieldError error={props.error} />
    </View>
  );
}
