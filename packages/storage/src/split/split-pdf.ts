import {
  LIMITS,
  MB,
  type PageShape,
  stepOf,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import { inSmallGroups, together } from '../overlap';
import { openPdf } from './open-pdf';
import { listPages } from './pages';
import { createPiecePlanner, type PiecePlan } from './plan-piece';
import { refusal } from './refusals';
import { pieceBytes } from './write-piece';

interface PdfSource {
  size: number;
  /** Not called for a file that is past the size limit. */
  bytes(): Promise<Uint8Array>;
}

type WritePiece = (
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
) => Promise<void> | void;

/** Every piece carries its own fonts, so a small file can multiply. */
const MOST_OUTPUT_BYTES = 1024 * MB;
const WORK_SLICE_MS = 30;
const PARSED_AT = 0.25;
const PLANNED_AT = 0.5;

/** Pauses now and then, so that progress is drawn and Cancel is heard. */
async function forEachPaced<Item>(
  items: readonly Item[],
  task: Task,
  work: (item: Item) => Promise<void> | void,
) {
  let sliceStartMs = 0;
  for (const [index, item] of items.entries()) {
    if (Math.abs(Date.now() - sliceStartMs) >= WORK_SLICE_MS) {
      task.onProgress?.(index / items.length);
      await new Promise((resume) => setTimeout(resume, 0));
      sliceStartMs = Date.now();
    }
    stopIfCancelled(task);
    await work(item);
  }
  stopIfCancelled(task);
}

/**
 * Hands `write` the one-page PDFs `1.pdf`, `2.pdf` and so on, a few at a time.
 * Any Refusal comes before the first of them.
 */
export async function splitPdf(
  source: PdfSource,
  write: WritePiece,
  task: Task = {},
): Promise<PageShape[]> {
  if (source.size === 0) throw refusal('empty');
  if (source.size > LIMITS.scriptBytes) throw refusal('tooLarge');
  const catalog = await openPdf(
    await source.bytes(),
    stepOf(task, 0, PARSED_AT),
  );
  const pages = listPages(catalog);

  const planPiece = createPiecePlanner(catalog);
  const plans: PiecePlan[] = [];
  let outputBytes = 0;
  await forEachPaced(pages, stepOf(task, PARSED_AT, PLANNED_AT), (page) => {
    const plan = planPiece(page);
    outputBytes += plan.sizeBytes;
    if (outputBytes > MOST_OUTPUT_BYTES) throw refusal('tooHeavy');
    plans.push(plan);
  });

  const groups = inSmallGroups(
    [...plans.entries()],
    ([, plan]) => plan.sizeBytes,
  );
  await forEachPaced(groups, stepOf(task, PLANNED_AT, 1), (group) =>
    together(group, ([index, plan]) => {
      stopIfCancelled(task);
      return write(`${index + 1}.pdf`, pieceBytes(plan));
    }),
  );
  task.onProgress?.(1);
  return pages.map((page) => page.shape);
}
