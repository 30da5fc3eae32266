import clsx from 'clsx';
import {
  Text,
  type TextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import { fontSizeFor, useSystemTextScale } from './system-text';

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

const SIZES_PX = {
  '2xs': 11,
  xs: 12,
  sm: 14,
  base: 16,
  lg: 18,
  xl: 22,
  '2xl': 28,
  '3xl': 36,
  '4xl': 56,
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

const MAX_TEXT_SCALE = 2;
export const STEADY_TEXT_SCALE = 1.5;
const TIGHT_TEXT_SCALE = 1.2;
// The width, in px of unenlarged text, that a row of fields needs.
const ROW_MIN_PX = 290;
// Text that is already large grows less, or one word of a heading would outgrow a phone.
const GROWN_TEXT_PX = 32;

const maxScaleOf = (px: number) =>
  Math.max(TIGHT_TEXT_SCALE, GROWN_TEXT_PX / px);

/** How much the system's text size enlarges body text. */
export const useTextScale = () =>
  Math.min(MAX_TEXT_SCALE, Math.max(1, useSystemTextScale()));

/** Whether things that sit side by side have to stack, because large text leaves no room. */
export function useStacked() {
  const scale = useTextScale();
  const { width } = useWindowDimensions();
  return scale > 1 && width / scale < ROW_MIN_PX;
}

/** The props that size a text or a text box. */
export function sized(size: keyof typeof SIZES_PX, maxScale?: number | null) {
  const px = SIZES_PX[size];
  const maxFontSizeMultiplier = Math.min(
    maxScale ?? MAX_TEXT_SCALE,
    maxScaleOf(px),
  );
  const fontSize = fontSizeFor(px, maxFontSizeMultiplier);
  return { maxFontSizeMultiplier, style: { ...NO_LIGATURES, fontSize } };
}

export type Tone = keyof typeof TONES;

interface WordsProps extends TextProps {
  tone?: Tone;
  size?: keyof typeof SIZES_PX;
  /** `display` is for our own words only; what the user typed is `plain` or `bold`. */
  face?: keyof typeof FACES;
  /** In a control of fixed size: one line, and it grows little with the system's text size. */
  tight?: boolean;
  /** Beside a control, or where nothing scrolls: it wraps, and grows by half at most. */
  steady?: boolean;
}

export function Words({
  tone = 'ink',
  size = 'sm',
  face = 'plain',
  tight = false,
  steady = false,
  maxFontSizeMultiplier = tight ? TIGHT_TEXT_SCALE : undefined,
  className,
  ...props
}: WordsProps) {
  // Pixelify's 5, 8 and S are nearly one shape.
  const legible =
    face === 'display' && /\d/.test(String(props.children)) ? 'bold' : face;
  return (
    <Text
      className={clsx('min-w-0', TONES[tone], FACES[legible], className)}
      {...sized(
        size,
        maxFontSizeMultiplier ?? (steady ? STEADY_TEXT_SCALE : undefined),
      )}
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
