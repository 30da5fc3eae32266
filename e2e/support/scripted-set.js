import { textScript } from '../../packages/storage/tests/support/pdfs.js';
import { expect } from './fixtures.js';
import {
  attachScript,
  field,
  fileOf,
  importFiles,
  pinSpot,
  startSet,
  toneFile,
} from './operator.js';

export const [BELL, RAIN, WIND] = ['1, Bell', '2, Rain', '3, Wind'];

export async function startWithScript(page, script = textScript(4)) {
  await startSet(page);
  await importFiles(
    page,
    ['Bell', 'Rain', 'Wind'].map((name) =>
      toneFile(name, { seconds: 120, sampleRate: 8000 }),
    ),
  );
  await attachScript(page, fileOf('Play.pdf', await script));
}

export const expectPage = (page, number) =>
  expect(field(page, 'Page number')).toHaveValue(String(number));
export const expectPinAt = (page, cue, x, y) =>
  expect
    .poll(() => pinSpot(page, cue))
    .toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
