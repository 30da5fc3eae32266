import {
  PDFDocument,
  PDFParser,
  type PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';
import { stepOf, stopIfCancelled, type Task } from '@stagecue/models';
import { hasTextAt, indexOfText, textOf } from './bytes';

type Cipher = Parameters<typeof PDFParser.forBytesWithOptions>[5];

const OBJECTS_PER_PAUSE = 250;
const PROGRESS_STEPS = 20;
/** An encrypted file is parsed a second time, once its key is known. */
const FIRST_PASS_ENDS_AT = 0.7;
const STREAM = 'stream';
const END = 'end';
const LOOK_BACK_BYTES = 8;

/** pdf-lib's parser, with progress, cancelling and two repairs. */
class ScriptParser extends PDFParser {
  private readonly file: Uint8Array;
  private readonly task: Task;
  private readonly decrypts: boolean;
  private nextReportOffset = 0;

  constructor(file: Uint8Array, task: Task, cipher?: Cipher) {
    super(file, OBJECTS_PER_PAUSE, false, false, false, cipher);
    this.file = file;
    this.task = cipher
      ? stepOf(task, FIRST_PASS_ENDS_AT, 1)
      : stepOf(task, 0, FIRST_PASS_ENDS_AT);
    this.decrypts = cipher !== undefined;
  }

  /** The one step that the parser also takes outside its own error recovery. */
  protected override skipWhitespaceAndComments() {
    const offset = this.bytes.offset();
    if (offset >= this.nextReportOffset) {
      this.nextReportOffset = offset + this.file.length / PROGRESS_STEPS;
      this.task.onProgress?.(Math.min(1, offset / this.file.length));
    }
    stopIfCancelled(this.task);
    super.skipWhitespaceAndComments();
  }

  /** pdf-lib leaves a decrypted string unescaped, which corrupts palettes when written. */
  protected override parseString(ref?: PDFRef) {
    const parsed = super.parseString(ref);
    if (!this.decrypts || !ref) return parsed;
    const escaped = parsed.asString().replace(/[\\()]/g, '\\$&');
    return PDFString.of(escaped.replace(/\r/g, '\\r'));
  }

  /**
   * Scanners often give a stream's length only after it. pdf-lib's search is
   * slow, and takes the word "stream" in a line of dialogue for a nested one.
   */
  protected override findEndOfStreamFallback() {
    const start = this.bytes.offset();
    let depth = 1;
    let offset = start;
    while (depth > 0) {
      const found = indexOfText(this.file, STREAM, offset);
      if (found < 0) throw new Error('A stream has no end.');
      if (hasTextAt(this.file, END, found - END.length)) depth--;
      else if (/>>\s*$/.test(this.textBefore(found))) depth++;
      offset = found + STREAM.length;
    }
    this.bytes.moveTo(offset);
    const end = offset - STREAM.length - END.length;
    const lineBreak = /\r?\n$|\r$/.exec(this.textBefore(end))?.[0] ?? '';
    return Math.max(start, end - lineBreak.length);
  }

  private textBefore(offset: number) {
    return textOf(this.file.subarray(offset - LOOK_BACK_BYTES, offset));
  }
}

// pdf-lib doesn't export its cipher, so its loader has to make our parser.
// Files that don't come through `loadScript` get the stock one.
const tasks = new WeakMap<Uint8Array, Task>();
const stockParser = PDFParser.forBytesWithOptions;
PDFParser.forBytesWithOptions = (...options) => {
  const [file, , , , , cipher] = options;
  const task = tasks.get(file);
  return task ? new ScriptParser(file, task, cipher) : stockParser(...options);
};

export function loadScript(file: Uint8Array, task: Task) {
  tasks.set(file, task);
  // The empty password opens a file that only its owner locked.
  return PDFDocument.load(file, { password: '', updateMetadata: false });
}
