import { decodePDFRawStream, type PDFRawStream } from '@cantoo/pdf-lib';
import { attemptSync, MB } from '@stagecue/models';
import { textOf } from './bytes';
import { entry, itemsOf, numberOf } from './objects';

const READ_BYTES = 64 * 1024;
const MOST_CONTENT_BYTES = 64 * MB;
const NAME = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

const withoutEscapes = (name: string) =>
  name.replace(/#([0-9a-f]{2})/gi, (_, hex) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );

function readContent(stream: PDFRawStream): string | null {
  // pdf-lib ignores predictors, and would hand back noise.
  const settings = entry(stream, 'DecodeParms');
  const isPredicted = [settings, ...itemsOf(settings)].some(
    (setting) => (numberOf(entry(setting, 'Predictor')) ?? 1) > 1,
  );
  if (isPredicted) return null;
  const decoder = decodePDFRawStream(stream);
  let content = '';
  while (content.length < MOST_CONTENT_BYTES) {
    const chunk = decoder.getBytes(READ_BYTES) as Uint8Array;
    if (chunk.length === 0) return content;
    content += textOf(chunk);
  }
  return null;
}

/**
 * Every name in a content stream, or null when it cannot be read. A slash in
 * dialogue adds a false one, which at worst keeps a resource that is not needed.
 */
export function namesInContent(stream: PDFRawStream): string[] | null {
  const [, content] = attemptSync(() => readContent(stream));
  if (content === null) return null;
  return [...new Set(content.match(NAME))].map((name) =>
    withoutEscapes(name.slice(1)),
  );
}
