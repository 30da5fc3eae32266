import { expect, test } from 'vitest';
import {
  cueNameFromFile,
  cueSettingsSchema,
  describeFailure,
  formatDuration,
  newCueSettings,
  STORAGE_FULL,
  setNameSchema,
} from '../src';

const FAMILY = '👩‍👩‍👧‍👦';
const typed = (field, value) =>
  cueSettingsSchema.validateSync({
    ...newCueSettings('1'),
    name: 'Bell',
    [field]: value,
  })[field];

test.each([
  ['fadeInSec', '1,5', 1.5],
  ['fadeInSec', '１．５', 1.5],
  ['fadeInSec', '１。５', 1.5],
  ['fadeOutSec', ' .5 ', 0.5],
  ['fadeOutSec', '10.', 10],
  ['volume', '８０', 80],
  ['name', '\u3000 Door slam ', 'Door slam'],
  ['number', ' 007 ', '007'],
])('%s typed as "%s" is %j', (field, text, value) => {
  expect(typed(field, text)).toBe(value);
});

test.each([
  ...['', '-1', '10.1', '1,5,0', '1e1', '1 0', 'two'].map((text) => [
    'fadeInSec',
    text,
    'Fade in must be from 0 to 10 seconds.',
  ]),
  ['volume', '101', 'whole number from 0 to 100'],
  ['volume', '50,5', 'whole number from 0 to 100'],
  ['name', '  ', 'Give the cue a name.'],
  ['number', '123456789', 'up to 8 characters'],
])('%s typed as "%s" is refused with its rule', (field, text, message) => {
  expect(() => typed(field, text)).toThrow(message);
});

test.each([FAMILY, 'e\u0301', '🇯🇵', '𠮷'])(
  '%s counts as one character',
  (letter) => {
    expect(setNameSchema.validateSync(letter.repeat(60))).toBe(
      letter.repeat(60),
    );
    expect(() => setNameSchema.validateSync(letter.repeat(61))).toThrow(
      'up to 60',
    );
  },
);

test.each([
  ['雷 #2 50%.WAV', '雷 #2 50%'],
  ['Act 1.2 bell.mp3', 'Act 1.2 bell'],
  ['Cafe\u0301.m4a', 'Café'],
  ['.wav', '.wav'],
  ['', 'Cue'],
])('the file "%s" makes the cue "%s"', (fileName, name) => {
  expect(cueNameFromFile(fileName)).toBe(name);
});

test('a long file name is cut between characters', () => {
  expect(cueNameFromFile(`${FAMILY.repeat(90)}.wav`)).toBe(FAMILY.repeat(80));
});

test('durations read as m:ss, and a click is not 0:00', () => {
  expect([0, 20, 59_600, 3_725_000].map(formatDuration)).toEqual([
    '0:00',
    '0:01',
    '1:00',
    '62:05',
  ]);
});

test.each([
  new DOMException('No room', 'QuotaExceededError'),
  new Error('database or disk is full'),
  new Error('write failed: ENOSPC'),
])('"%s" is reported as full storage', (error) => {
  expect(describeFailure(error)).toBe(STORAGE_FULL);
});
