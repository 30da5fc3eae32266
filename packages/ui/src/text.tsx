import clsx from 'clsx';
import { Text, type TextProps, type TextStyle } from 'react-native';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  live: 'text-live',
  actionInk: 'text-action-ink',
  alarm: 'text-alarm',
  caution: 'text-caution',
  night: 'text-night',
  ground: 'text-ground',
  paper: 'text-paper',
};

const SIZES = {
  '2xs': 'text-2xs',
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
  '4xl': 'text-4xl',
};

const FACES = {
  plain: 'font-code',
  bold: 'font-code-bold',
  display: 'font-display',
};

// Pixelify joins "fi" into an A, and JetBrains Mono redraws typed text such as "->".
const NO_LIGATURES: TextStyle = {
  fontVariant: ['no-common-ligatures', 'no-contextual'],
};

export const MAX_TEXT_SCALE = 2;
const TIGHT_TEXT_SCALE = 1.2;

export type Tone = keyof typeof TONES;

export interface WordsProps extends TextProps {
  tone?: Tone;
  size?: keyof typeof SIZES;
  /** `display` is for our own words only; what the user typed is `plain` or `bold`. */
  face?: keyof typeof FACES;
  /** In a control of fixed size: one line, and it grows little with the system's text size. */
  tight?: boolean;
}

export function Words({
  tone = 'ink',
  size = 'sm',
  face = 'plain',
  tight = false,
  className,
  ...props
}: WordsProps) {
  // Pixelify's 5, 8 and S are nearly one shape.
  const legible =
    face === 'display' && /\d/.test(String(props.children)) ? 'bold' : face;
  return (
    <Text
      className={clsx(
        'min-w-0',
        TONES[tone],
        SIZES[size],
        FACES[legible],
        className,
      )}
      style={NO_LIGATURES}
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : MAX_TEXT_SCALE}
      numberOfLines={tight ? 1 : undefined}
      {...props}
    />
  );
}

export function Heading(props: WordsProps) {
  return (
    <Words role="heading" aria-level={2} face="display" size="xl" {...props} />
  );
}

/** The small label above a heading or a field. */
export function Eyebrow({ className, ...props }: WordsProps) {
  return (
    <Words
      tone="muted"
      size="xs"
      className={clsx('uppercase', className)}
      {...props}
    />
  );
}
