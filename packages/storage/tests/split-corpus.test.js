import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { passwordScript, TARGET_PAGES, targetScript } from './support/pdfs.js';
import { contentOf, contentOfPiece, load, split } from './support/split.js';

/** "1-2,4" gives 1, 2 and 4. */
const pagesOf = (ranges) =>
  ranges.split(',').flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, at) => first + at);
  });

function realScripts(folder) {
  const manifest = JSON.parse(readFileSync(join(folder, 'manifest.json')));
  return manifest
    .filter(({ file }) => file.endsWith('.pdf'))
    .map(({ file, password, pageCount, pageShapes, userUnit = 1 }) => {
      const shapes = new Array(pageCount);
      for (const { pages, widthPt, heightPt } of pageShapes) {
        for (const page of pagesOf(pages)) {
          shapes[page - 1] = {
            width: widthPt * userUnit,
            height: heightPt * userUnit,
          };
        }
      }
      const read = () => readFileSync(join(folder, file));
      return { file, read, shapes, needsPassword: Boolean(password) };
    });
}

const { CORPUS_DIR } = process.env;
const scripts = CORPUS_DIR
  ? realScripts(CORPUS_DIR)
  : [
      {
        file: 'targets',
        read: targetScript,
        shapes: TARGET_PAGES.map((page) => page.shape),
      },
      { file: 'password', read: passwordScript, needsPassword: true },
    ];

test.each(scripts.filter((script) => !script.needsPassword))(
  '$file opens with every page in its shape and with its content',
  async ({ read, shapes }) => {
    const bytes = await read();
    const result = await split(bytes);
    expect(result.shapes).toEqual(
      shapes.map(({ width, height }) => ({
        width: expect.closeTo(width, 1),
        height: expect.closeTo(height, 1),
      })),
    );
    const originals = (await load(bytes)).getPages().map(contentOf);
    expect(await Promise.all(result.pieces.map(contentOfPiece))).toEqual(
      originals,
    );
  },
);

test.each(scripts.filter((script) => script.needsPassword))(
  '$file is refused for its password',
  async ({ read }) => {
    await expect(split(await read())).rejects.toThrow(/needs a password/);
  },
);
