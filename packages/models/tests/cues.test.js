import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  closeGaps,
  deleteCues,
  duplicateCue,
  holdSlots,
  inNaturalOrder,
  kindForDuration,
  moveCue,
  nextWholeNumber,
  numberAfter,
  renumberCues,
  repeatedNumbers,
  restoreCues,
  restoreNumbers,
  searchCues,
} from '../src';
import { addCue, edited, showOf, standbyCueId } from './support/shows.js';

const numbered = (numbers) => numbers.map((number) => ({ number }));
const order = (show) => show.cues.map(({ id }) => id).join('');
const numbersOf = (show) => show.cues.map(({ number }) => number);
const without = (ids) => deleteCues(new Set(ids));

describe('cue numbers', () => {
  test.each([
    [[], '1'],
    [['1', '12.5', '3'], '13'],
    [['Q7a', 'Preshow'], '8'],
    [['１２'], '13'],
    [['1', '99999999'], '2'],
  ])('a new last cue after %j is %s', (numbers, next) => {
    expect(nextWholeNumber(numbered(numbers))).toBe(next);
  });

  test.each([
    [['12', '13'], '12.5'],
    [['12', '20'], '12.5'],
    [['12', '12.5'], '12.3'],
    [['12', '12.1'], '12.05'],
    [['12,5', '13'], '12.8'],
    [['12'], '13'],
  ])('a cue inserted after the first of %j is offered %s', (numbers, offer) => {
    expect(numberAfter(numbered(numbers), 0)).toBe(offer);
  });

  test('an offered number always fits and is never taken', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(3), { minLength: 40, maxLength: 60 }),
        (places) => {
          const cues = numbered(['1', '2', '3', '4']);
          for (const place of places) {
            const number = numberAfter(cues, place);
            expect(number.length).toBeLessThanOrEqual(8);
            cues.splice(place + 1, 0, { number });
          }
          expect(repeatedNumbers(cues).size).toBe(0);
        },
      ),
      { seed: 12 },
    );
  });

  test('a repeat is found whatever its case or width', () => {
    expect([...repeatedNumbers(numbered(['Q1', 'ｑ１', '2']))]).toEqual(['q1']);
  });

  test('change only on Renumber, which can be undone', () => {
    const moved = edited(showOf('abc'), moveCue('c', 0));
    expect(numbersOf(moved)).toEqual(['c', 'a', 'b']);
    const renumbered = edited(moved, renumberCues);
    expect(numbersOf(renumbered)).toEqual(['1', '2', '3']);
    expect(edited(renumbered, restoreNumbers(moved))).toEqual(moved);
  });
});

describe('the standby pointer', () => {
  test.each([
    ['a cue is inserted before it', addCue('x', 'a'), 'axbcd', 'b'],
    ['a cue is duplicated', duplicateCue('a', 'x'), 'axbcd', 'b'],
    ['its cue moves', moveCue('b', 3), 'acdb', 'b'],
    ['a cue moves over it', moveCue('d', 0), 'dabc', 'b'],
    ['an earlier cue is deleted', without('a'), 'bcd', 'b'],
    ['its cue and the next are deleted', without('bc'), 'ad', 'd'],
    ['all from it on are deleted', without('bcd'), 'a', null],
  ])('is right after %s', (_, edit, cues, standby) => {
    const show = edited(showOf('abcd', 1), edit);
    expect([order(show), standbyCueId(show)]).toEqual([cues, standby]);
  });

  test('leaves "End of cues" only for a cue added at the end', () => {
    const ended = showOf('ab', 2);
    expect(standbyCueId(edited(ended, addCue('x', 'a')))).toBeNull();
    expect(standbyCueId(edited(ended, moveCue('a', 1)))).toBeNull();
    expect(standbyCueId(edited(ended, addCue('x')))).toBe('x');
  });
});

test('undoing a delete keeps a cue added since', () => {
  const before = showOf('abcd');
  const undo = restoreCues(before, new Set('bd'));
  expect(order(edited(before, without('bd'), addCue('x'), undo))).toBe('abcdx');
});

test('a set refuses its 5,001st cue', () => {
  const show = showOf('a');
  const cues = Array.from({ length: 5000 }, (_, id) => ({
    ...show.cues[0],
    id,
  }));
  expect(() => edited({ ...show, cues }, addCue('x'))).toThrow('5000 cues');
});

test('files sort as a person would, and those under 30 s are SE', () => {
  const files = ['cue 10.wav', 'Cue 2b.wav', 'Cue ３.mp3', 'Cue 2.wav'];
  expect(
    inNaturalOrder(files.map((name) => ({ name }))).map(({ name }) => name),
  ).toEqual(['Cue 2.wav', 'Cue 2b.wav', 'Cue ３.mp3', 'cue 10.wav']);
  expect([29_999, 30_000].map(kindForDuration)).toEqual(['SE', 'BGM']);
});

test('search needs every word, in the number, name or notes', () => {
  const cues = [
    { number: '12', name: 'Thunder', notes: 'On the door' },
    { number: '13', name: 'Door', notes: '' },
  ];
  expect(searchCues(cues, ' DOOR ')).toEqual(cues);
  expect(searchCues(cues, 'door １２')).toEqual([cues[0]]);
});

describe('stop buttons', () => {
  test('stay in place when a neighbour ends, until the gaps are closed', () => {
    const slots = holdSlots(['a', 'b', 'c'], ['c', 'a'], false);
    expect(slots).toEqual(['a', null, 'c']);
    expect(closeGaps(slots)).toEqual(['a', 'c']);
  });

  test('never put a new sound under a finger', () => {
    expect(holdSlots(['a', 'b'], ['b', 'x'], true)).toEqual([null, 'b', 'x']);
    expect(holdSlots(['a', 'b'], ['b', 'x'], false)).toEqual(['x', 'b']);
  });
});
