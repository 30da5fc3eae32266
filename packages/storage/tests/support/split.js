import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { splitPdf } from '../../src/split';

export const sourceOf = (bytes) => ({
  size: bytes.length,
  bytes: async () => new Uint8Array(bytes),
});

/** Splits in memory. `pieces[0]` is page 1. */
export async function split(bytes, task) {
  const names = [];
  const pieces = [];
  const keep = (name, piece) => {
    names.push(name);
    pieces.push(Buffer.from(piece));
  };
  const shapes = await splitPdf(sourceOf(bytes), keep, task);
  const totalBytes = pieces.reduce((sum, piece) => sum + piece.length, 0);
  return { shapes, names, pieces, totalBytes };
}

export const load = (bytes) =>
  PDFDocument.load(bytes, {
    password: '',
    updateMetadata: false,
    throwOnInvalidObject: true,
    parseSpeed: Number.POSITIVE_INFINITY,
  });

export async function onlyPageOf(piece) {
  const pages = (await load(piece)).getPages();
  if (pages.length !== 1) throw new Error(`${pages.length} pages in a piece`);
  return pages[0];
}

/** A page's drawing commands. */
export function contentOf({ node }) {
  const contents = node.Contents();
  const streams =
    contents instanceof PDFRawStream ? [contents] : (contents?.asArray() ?? []);
  return streams
    .map((stream) => decodePDFRawStream(node.context.lookup(stream)).decode())
    .map((bytes) => Buffer.from(bytes).toString('latin1'))
    .join('\n');
}

export const contentOfPiece = async (piece) =>
  contentOf(await onlyPageOf(piece));

/** The labels of the generated pictures that a piece holds. */
export const picturesIn = (piece) => [
  ...new Set(piece.toString('latin1').match(/<picture \d+>/g)),
];

/** A file written out by hand, from the bodies of objects 1, 2 and so on. */
export const handWritten = (...objects) =>
  Buffer.from(
    `%PDF-1.4\n${objects.map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer\n<</Root 1 0 R>>\n%%EOF\n`,
    'latin1',
  );

export const CATALOG = '<</Type /Catalog /Pages 2 0 R>>';

/** Adds a revision that replaces one object, as an editor's Save does. */
export const withRevision = (bytes, objectNumber, body) =>
  Buffer.concat([
    bytes,
    Buffer.from(
      `\n${objectNumber} 0 obj\n${body}\nendobj\ntrailer\n<<>>\nstartxref\n0\n%%EOF\n`,
    ),
  ]);
