import { PDFDict } from '@cantoo/pdf-lib';
import { attempt, stopIfCancelled, type Task } from '@stagecue/models';
import { lastIndexOfText, textOf } from './bytes';
import { refusal } from './refusals';
import { loadScript } from './script-parser';

const SEARCHED_BYTES = 16 * 1024;
const END_MARKER = '%%EOF';

/** The PDF itself, without what mail and web servers put round it. */
function trimToPdf(file: Uint8Array): Uint8Array {
  const textFrom = (offset: number) =>
    textOf(file.subarray(offset, offset + SEARCHED_BYTES));
  const start = textFrom(0).search(/%PDF-\d\.\d/);
  if (start < 0) throw refusal('notPdf');
  // A cut file parses without complaint. It may still hold the marker of an
  // earlier revision or of its first page, but then objects follow that.
  const marker = lastIndexOfText(file, END_MARKER);
  if (marker < start || /\d\s+\d+\s+obj\b/.test(textFrom(marker))) {
    throw refusal('cutShort');
  }
  return file.subarray(start, marker + END_MARKER.length);
}

/** pdf-lib tells its failures apart by their wording alone. */
function refusalFor({ message }: Error) {
  if (/password/i.test(message)) return refusal('password');
  return refusal(/crypt/i.test(message) ? 'protected' : 'damaged');
}

/** Resolves with the document's catalogue. */
export async function openPdf(file: Uint8Array, task: Task): Promise<PDFDict> {
  const pdf = trimToPdf(file);
  const [error, document] = await attempt(() => loadScript(pdf, task));
  stopIfCancelled(task);
  if (error) throw refusalFor(error);
  if (!(document.catalog instanceof PDFDict)) throw refusal('damaged');
  return document.catalog;
}
