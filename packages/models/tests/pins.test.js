import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cuesOutOfOrder,
  deleteCues,
  firstCueFromPage,
  framePage,
  nextUnplacedCue,
  PIN_TARGET_PX,
  pageToWindow,
  pinsInTray,
  pinsOnPages,
  removeScript,
  shiftPage,
  spreadPins,
  viewShowing,
  windowToPage,
} from '../src';
import { draft, edited, pin, showOf } from './support/shows.js';

const scripted = (...pins) => edited(showOf('abcde'), draft(20), ...pins);
const places = (pins) => pins.map(({ cueId, page }) => `${cueId}${page}`);

describe('placing', () => {
  test('keeps a pin on its page, and its page in the script', () => {
    expect(scripted(pin('a', 1, 1.4)).markers[0].y).toBe(1);
    expect(() => scripted(pin('a', 21))).toThrow('pages 1 to 20');
    expect(() => edited(showOf('a'), pin('a', 1))).toThrow('Attach a script');
  });

  test('counts play pins only, and wraps to the first unplaced cue', () => {
    const show = scripted(pin('a', 1), pin('b', 2, 0.5, 'stop'), pin('e', 3));
    expect(nextUnplacedCue(show, 'a').id).toBe('b');
    expect(nextUnplacedCue(show, 'd').id).toBe('b');
    expect(firstCueFromPage(show, 2)).toBe('e');
  });

  test('pins go with their cue or their script', () => {
    const show = scripted(pin('a', 1), pin('b', 2));
    expect(places(edited(show, deleteCues(new Set('a'))).markers)).toEqual([
      'b2',
    ]);
    expect(edited(show, removeScript).markers).toEqual([]);
  });
});

describe('a new draft', () => {
  test.each([
    [[{ afterPage: 2, by: 2 }], [1, 2, 5, 6, 7]],
    [[{ afterPage: 0, by: 1 }], [2, 3, 4, 5, 6]],
    [[{ afterPage: 1, by: -2 }], [1, null, null, 2, 3]],
    [
      [
        { afterPage: 3, by: -1 },
        { afterPage: 1, by: 2 },
      ],
      [1, 4, 5, null, 6],
    ],
    [
      [
        { afterPage: 1, by: -2 },
        { afterPage: 2, by: -2 },
      ],
      [1, null, null, null, 2],
    ],
  ])('with the shifts %j has pages 1 to 5 at %j', (shifts, pages) => {
    expect([1, 2, 3, 4, 5].map((page) => shiftPage(page, shifts))).toEqual(
      pages,
    );
  });

  test('sends pins from lost pages to the tray, where they wait to be placed', () => {
    const old = scripted(pin('a', 1), pin('b', 5), pin('c', 9), pin('d', 20));
    const show = edited(old, draft(10, [{ afterPage: 4, by: -1 }]));
    expect(places(pinsOnPages(show))).toEqual(['a1', 'c8']);
    expect(places(pinsInTray(show))).toEqual(['b5', 'd20']);
    expect(places(pinsInTray(edited(show, draft(30))))).toEqual(['b5', 'd20']);
    expect(places(pinsInTray(edited(show, pin('b', 5))))).toEqual(['d20']);
  });
});

describe('pins out of cue order', () => {
  test.each([
    [[1, 2, 3, 4, 5], []],
    [[1, 19, 3, 4, 5], ['b']],
    [[2, 3, 4, 1, 5], ['d']],
    [
      [18, 19, 1, 2, 3],
      ['a', 'b'],
    ],
  ])('on pages %j are those of cues %j', (pages, stray) => {
    const show = scripted(...pages.map((page, at) => pin('abcde'[at], page)));
    expect([...cuesOutOfOrder(show)]).toEqual(stray);
  });

  test('leave out pins on one line, repeats and stop pins', () => {
    const show = scripted(
      pin('a', 2, 0.51),
      pin('b', 2),
      pin('a', 9),
      pin('c', 1, 0.5, 'stop'),
    );
    expect(cuesOutOfOrder(show).size).toBe(0);
  });
});

describe('on screen', () => {
  const size = { width: 360, height: 520 };

  test('a pin with room stays on its point, and a crowded one steps sideways', () => {
    const pins = [100, 100, 300].map((y) => ({ x: 180, y, width: 48 }));
    const steps = spreadPins(pins, size).map(({ x, y }) => [
      Math.abs(x),
      Math.abs(y),
    ]);
    expect(steps).toEqual([
      [0, 0],
      [48, 0],
      [0, 0],
    ]);
  });

  test('crowded pins never overlap or leave the page', () => {
    const anyPin = fc.record({
      x: fc.nat(size.width),
      y: fc.nat(size.height),
      width: fc.constantFrom(48, 64, 96),
    });
    fc.assert(
      fc.property(fc.array(anyPin, { maxLength: 16, size: 'max' }), (pins) => {
        const shown = spreadPins(pins, size).map((step, at) => ({
          ...pins[at],
          x: pins[at].x + step.x,
          y: pins[at].y + step.y,
        }));
        const apart = (a, b) =>
          Math.abs(a.x - b.x) >= (a.width + b.width) / 2 ||
          Math.abs(a.y - b.y) >= PIN_TARGET_PX;
        const inside = ({ x, y }) =>
          x >= 0 && x <= size.width && y >= 0 && y <= size.height;
        return shown.every(
          (a, at) => inside(a) && shown.slice(at + 1).every((b) => apart(a, b)),
        );
      }),
      { seed: 48 },
    );
  });

  test.each([2, 5])(
    'zooming %i times keeps the spot under the finger',
    (zoom) => {
      const frame = framePage({ width: 595, height: 842 }, size);
      const [spot, finger] = [
        { x: 0.4, y: 0.6 },
        { x: 150, y: 300 },
      ];
      const view = viewShowing(spot, finger, zoom, frame);
      const near = ({ x, y }) => ({
        x: expect.closeTo(x, 6),
        y: expect.closeTo(y, 6),
      });
      expect(pageToWindow(spot, view, frame)).toEqual(near(finger));
      expect(windowToPage(finger, view, frame)).toEqual(near(spot));
    },
  );
});
