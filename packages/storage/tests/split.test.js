import { PDFName, PDFString } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import {
  A4,
  addPicture,
  addRawPage,
  buildPdf,
  linkedScript,
  ownerLockedScript,
  sharedResourcesScript,
  TARGET_PAGES,
  targetScript,
  textScript,
} from './support/pdfs.js';
import {
  CATALOG,
  contentOfPiece,
  handWritten,
  load,
  onlyPageOf,
  picturesIn,
  split,
  withRevision,
} from './support/split.js';

const name = PDFName.of;

describe('pages', () => {
  test('each page becomes a PDF of its own, in order', async () => {
    const { names, pieces, shapes } = await split(await textScript(3));
    expect(names).toEqual(['1.pdf', '2.pdf', '3.pdf']);
    expect(shapes).toEqual([A4, A4, A4]);
    for (const [index, piece] of pieces.entries()) {
      expect(await contentOfPiece(piece)).toContain(`(Page ${index + 1})`);
      expect(piece.includes('/Helvetica')).toBe(true);
    }
  });

  test('a strict reader finds every object where the piece says it is', async () => {
    const { pieces } = await split(await sharedResourcesScript(2, 'form'));
    const text = pieces[1].toString('latin1');
    const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
    expect(table).toMatch(/^xref\n/);
    const offsets = table.match(/\d{10}(?= 00000 n \n)/g).map(Number);
    const found = [...text.matchAll(/^\d+ 0 obj$/gm)];
    expect(offsets).toEqual(found.map(({ index }) => index));
  });

  test('rotated and cropped pages have the shape that they show', async () => {
    const { shapes, pieces } = await split(await targetScript());
    expect(shapes).toEqual(TARGET_PAGES.map((page) => page.shape));
    const page = await onlyPageOf(pieces[5]);
    expect(page.getRotation().angle).toBe(90);
    expect(page.getCropBox()).toEqual({
      x: 100,
      y: 150,
      width: 400,
      height: 500,
    });
  });

  test.each([
    ['inherits its size and rotation', '', [200, 100]],
    ['is turned backwards', '/Rotate -180', [100, 200]],
    ['is turned by a wrong angle', '/Rotate 45', [100, 200]],
    ['is cropped past its edge', '/CropBox [50 50 900 900]', [150, 50]],
    ['is cropped to nothing', '/CropBox [0 0 0 0]', [200, 100]],
    ['gives its corners the wrong way', '/MediaBox [30 40 0 0]', [40, 30]],
    ['uses a larger unit', '/UserUnit 10', [2000, 1000]],
  ])('a page that %s has the right shape', async (_, keys, [width, height]) => {
    const { shapes } = await split(
      handWritten(
        CATALOG,
        '<</Type /Pages /Kids [3 0 R] /MediaBox [0 0 100 200] /Rotate 90>>',
        `<</Type /Page /Parent 2 0 R ${keys}>>`,
      ),
    );
    expect(shapes).toEqual([{ width, height }]);
  });

  test("a director's markup stays, without the pages that it refers to", async () => {
    const script = await buildPdf((pdf) => {
      const { context } = pdf;
      const other = addRawPage(pdf, '/Im Do', {
        Resources: { XObject: { Im: addPicture(pdf, '<picture 1>') } },
      });
      const stamp = context.stream('/Im Do', {
        Subtype: 'Form',
        Resources: { XObject: { Im: addPicture(pdf, '<picture 2>') } },
      });
      addRawPage(pdf, '', {
        Annots: [
          { Subtype: 'Highlight', Contents: PDFString.of('Slower') },
          { Subtype: 'Link', Dest: [other.ref, 'Fit'] },
          {
            Subtype: 'Stamp',
            AP: { N: context.register(stamp) },
            Own: other.ref,
          },
        ],
      });
    });
    const [, piece] = (await split(script)).pieces;
    const { node } = await onlyPageOf(piece);
    const kinds = node
      .Annots()
      .asArray()
      .map((ref) => node.context.lookup(ref).get(name('Subtype')).decodeText());
    expect(kinds).toEqual(['Highlight', 'Stamp']);
    expect(piece.includes('(Slower)')).toBe(true);
    expect(picturesIn(piece)).toEqual(['<picture 2>']);
  });

  test('a hidden layer stays hidden', async () => {
    const script = await buildPdf((pdf) => {
      const [Cuts, Notes] = ['Cuts', 'Notes'].map((title) =>
        pdf.context.register(
          pdf.context.obj({ Type: 'OCG', Name: PDFString.of(title) }),
        ),
      );
      const layers = { OCGs: [Cuts, Notes], D: { OFF: [Cuts] } };
      pdf.catalog.set(name('OCProperties'), pdf.context.obj(layers));
      addRawPage(pdf, '/OC /Cuts BDC EMC /OC /Notes BDC EMC', {
        Resources: { Properties: { Cuts, Notes } },
      });
    });
    const { catalog } = await load((await split(script)).pieces[0]);
    const hidden = catalog
      .lookup(name('OCProperties'))
      .lookup(name('D'))
      .lookup(name('OFF'));
    expect(hidden.size()).toBe(1);
    expect(hidden.lookup(0).get(name('Name')).decodeText()).toBe('Cuts');
  });
});

describe('long scripts', () => {
  const PIECE_BYTES = 5000;

  test('1,000 pages that link to each other stay small', async () => {
    const { pieces, totalBytes } = await split(await linkedScript(1000));
    expect(pieces).toHaveLength(1000);
    expect(totalBytes).toBeLessThan(1000 * PIECE_BYTES);
    expect(await contentOfPiece(pieces[999])).toContain('(Page 1000)');
  });

  test.each(['direct', 'inherited', 'form', 'bare form'])(
    '1,000 pages that share resources (%s) each keep only their own picture',
    async (sharing) => {
      const script = await sharedResourcesScript(1000, sharing);
      const { pieces, totalBytes } = await split(script);
      expect(pieces.map(picturesIn)).toEqual(
        Array.from({ length: 1000 }, (_, index) => [`<picture ${index + 1}>`]),
      );
      expect(totalBytes).toBeLessThan(1000 * PIECE_BYTES);
    },
  );
});

describe('quirks', () => {
  test('junk before the header and after the end changes nothing', async () => {
    const script = await textScript(2);
    const wrapped = Buffer.concat([
      Buffer.from('Content-Type: application/pdf\r\n\r\n'),
      script,
      Buffer.from('\n<html>100% done, xref 12 trailer</html>'),
      Buffer.alloc(50_000),
    ]);
    expect(await split(wrapped)).toEqual(await split(script));
  });

  test('the last saved revision is the one shown', async () => {
    const script = await textScript(2);
    const [page] = (await load(script)).getPages();
    const { objectNumber } = page.node.get(PDFName.Contents);
    const body = '<</Length 12>>\nstream\n(Revised) Tj\nendstream';
    const { pieces } = await split(withRevision(script, objectNumber, body));
    expect(await contentOfPiece(pieces[0])).toBe('(Revised) Tj');
    expect(await contentOfPiece(pieces[1])).toContain('(Page 2)');
  });

  test('a line about a stream does not swallow the next page', async () => {
    const { pieces } = await split(
      handWritten(
        CATALOG,
        '<</Type /Pages /Kids [3 0 R 6 0 R]>>',
        '<</Type /Page /Contents 4 0 R>>',
        '<</Length 5 0 R>>\nstream\n(By the stream) Tj\r\nendstream',
        '18',
        '<</Type /Page>>',
      ),
    );
    expect(pieces).toHaveLength(2);
    expect(await contentOfPiece(pieces[0])).toBe('(By the stream) Tj');
  });

  test('a picture whose name is written with escapes is kept', async () => {
    const script = await buildPdf((pdf) =>
      addRawPage(pdf, '/Act#201#2f2 Do', {
        Resources: { XObject: { 'Act 1/2': addPicture(pdf, '<picture 1>') } },
      }),
    );
    const { pieces } = await split(script);
    expect(picturesIn(pieces[0])).toEqual(['<picture 1>']);
  });

  test('a page whose content cannot be read here keeps all its pictures', async () => {
    const script = await buildPdf((pdf) => {
      const content = pdf.context.stream('?', { Filter: 'BrotliDecode' });
      addRawPage(pdf, '', {
        Contents: pdf.context.register(content),
        Resources: { XObject: { Im: addPicture(pdf, '<picture 1>') } },
      });
    });
    const { pieces } = await split(script);
    expect(picturesIn(pieces[0])).toEqual(['<picture 1>']);
  });

  test('an owner-locked script opens', async () => {
    const { pieces } = await split(await ownerLockedScript(2));
    expect(pieces[1].includes('/Encrypt')).toBe(false);
    expect(await contentOfPiece(pieces[1])).toContain('(Page 2)');
  });

  test('an owner-locked script keeps its colours', async () => {
    // Bytes that mean something inside a string: a bracket, a backslash, a return.
    const palette = [0x29, 0x5c, 0x0d];
    const fill = (pdf) => {
      const { context } = pdf;
      pdf.encrypt({ ownerPassword: 'author' });
      // pdf-lib encrypts only streams when it saves.
      const Inks = context.nextRef();
      const encrypt = context.security.getEncryptFn(Inks.objectNumber, 0);
      const hex = Buffer.from(encrypt(Uint8Array.from(palette))).toString(
        'hex',
      );
      const literal = hex.replace(
        /../g,
        (pair) => `\\${Number.parseInt(pair, 16).toString(8).padStart(3, '0')}`,
      );
      context.assign(
        Inks,
        context.obj(['Indexed', 'DeviceRGB', 0, PDFString.of(literal)]),
      );
      addRawPage(pdf, '/Inks cs', { Resources: { ColorSpace: { Inks } } });
    };
    const script = await buildPdf(fill, { useObjectStreams: false });
    const { node } = await onlyPageOf((await split(script)).pieces[0]);
    const inks = node
      .Resources()
      .lookup(name('ColorSpace'))
      .lookup(name('Inks'));
    expect([...inks.get(3).asBytes()]).toEqual(palette);
  });
});
