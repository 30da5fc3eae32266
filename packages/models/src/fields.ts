import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { number, string } from 'yup';

/** Full-width digits and a decimal comma read as the number that was meant. */
export function parseTypedNumber(typed: string): number {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : Number.NaN;
}

export const clipText = (text: string, length: number) =>
  [...splitGraphemes(text)].slice(0, length).join('').trim();

export const textField = (label: string, length: number) =>
  string()
    .trim()
    .defined()
    .test(
      'length',
      `${label} can be up to ${length} characters.`,
      (text = '') => text.length <= length || countGraphemes(text) <= length,
    );

export const numberField = (message: string, min: number, max: number) =>
  number()
    .transform((value, typed) =>
      typeof typed === 'string' ? parseTypedNumber(typed) : value,
    )
    .typeError(message)
    .required(message)
    .min(min, message)
    .max(max, message);
