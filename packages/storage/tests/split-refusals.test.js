import { Cancelled, LIMITS, MB, Refusal } from '@stagecue/models';
import { describe, expect, test, vi } from 'vitest';
import { splitPdf } from '../src/split';
import {
  addPicture,
  addRawPage,
  buildPdf,
  passwordScript,
  textScript,
} from './support/pdfs.js';
import {
  CATALOG,
  handWritten,
  sourceOf,
  split,
  withRevision,
} from './support/split.js';

async function expectRefusal(source, cause) {
  const write = vi.fn();
  const error = await splitPdf(source, write).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toMatch(cause);
  expect(write).not.toHaveBeenCalled();
}

const withPages = (kids) =>
  handWritten(CATALOG, `<</Type /Pages /Kids [${kids}]>>`, '<</Type /Page>>');

const heavyScript = () =>
  buildPdf((pdf) => {
    const Im = addPicture(pdf, 'watermark', Math.sqrt(4 * MB));
    for (let page = 0; page < 300; page++) {
      addRawPage(pdf, '/Im Do', { Resources: { XObject: { Im } } });
    }
  });

describe('a script is refused, with the cause and nothing written,', () => {
  test.each([
    ['is empty', () => Buffer.alloc(0), /empty/],
    ['is not a PDF', () => Buffer.from('ACT ONE\n%%EOF'), /not a PDF/],
    ['needs a password', passwordScript, /needs a password/],
    ['has 2,001 pages', () => textScript(2001), /more than 2,000 pages/],
    ['has no pages', () => withPages(''), /no pages/],
    ['has lost a page', () => withPages('3 0 R 9 0 R'), /damaged/],
    ['lists its pages in a circle', () => withPages('3 0 R 2 0 R'), /damaged/],
    ['holds only noise', () => Buffer.from('%PDF-1.4\n?\n%%EOF'), /damaged/],
    ['would fill the device', heavyScript, /over 1 GB/],
  ])('when it %s', async (_, make, cause) => {
    await expectRefusal(sourceOf(await make()), cause);
  });

  test('when it is over 250 MB, without reading it', async () => {
    const source = { size: LIMITS.scriptBytes + 1, bytes: vi.fn() };
    await expectRefusal(source, /over 250 MB/);
    expect(source.bytes).not.toHaveBeenCalled();
  });

  test('wherever it was cut short', async () => {
    const script = await textScript(3);
    for (let size = 10; size < script.length - 2; size += 37) {
      await expectRefusal(sourceOf(script.subarray(0, size)), /cut short/);
    }
  });

  test('when its last revision was cut short', async () => {
    const revised = withRevision(await textScript(3), 90, '(note)');
    await expectRefusal(sourceOf(revised.subarray(0, -20)), /cut short/);
  });
});

test('a script of exactly 2,000 pages opens', async () => {
  expect((await split(await textScript(2000))).shapes).toHaveLength(2000);
});

describe('while attaching', () => {
  test('progress only rises, and ends full', async () => {
    const seen = [];
    await split(await textScript(200), { onProgress: (at) => seen.push(at) });
    expect(seen.length).toBeGreaterThan(3);
    expect(seen).toEqual(seen.toSorted((a, b) => a - b));
    expect(seen.at(-1)).toBe(1);
  });

  test('Cancel is heard while the file is still being read', async () => {
    const script = await textScript(1000);
    const cancel = new AbortController();
    const write = vi.fn();
    let reached = 0;
    const splitting = splitPdf(sourceOf(script), write, {
      signal: cancel.signal,
      onProgress(at) {
        if (reached === 0 && at > 0) setTimeout(() => cancel.abort());
        reached = at;
      },
    });
    await expect(splitting).rejects.toBeInstanceOf(Cancelled);
    expect(reached).toBeGreaterThan(0);
    expect(reached).toBeLessThan(0.15);
    expect(write).not.toHaveBeenCalled();
  });

  test('no page is written after Cancel', async () => {
    const cancel = new AbortController();
    const write = vi.fn((name) => name === '2.pdf' && cancel.abort());
    const source = sourceOf(await textScript(5));
    await expect(
      splitPdf(source, write, { signal: cancel.signal }),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(write).toHaveBeenCalledTimes(2);
  });

  test('full storage stops the work and is not blamed on the file', async () => {
    const full = new DOMException('Full', 'QuotaExceededError');
    const write = vi.fn().mockRejectedValue(full);
    const source = sourceOf(await textScript(20));
    await expect(splitPdf(source, write)).rejects.toBe(full);
    // The pages that were being written together, and no later one.
    expect(write).toHaveBeenCalledTimes(8);
  });
});
