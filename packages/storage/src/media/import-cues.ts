import {
  addImportedCue,
  attempt,
  Cancelled,
  describeFailure,
  inNaturalOrder,
  Refusal,
  refuseIfTooManyCues,
  stepOf,
  type Task,
} from '@stagecue/models';
import type { PickedFile } from '../device';
import { inSmallGroups } from '../overlap';
import { lockedMessage, refuseIfLocked, type Shows } from '../shows/shows';
import type { MediaParts } from './copy-in';
import { type ImportedAudio, importAudio } from './import-audio';

export interface ImportReport {
  importedPaths: string[];
  failures: { fileName: string; cause: string }[];
  /** Why the set would take no more cues, such as its lock. */
  stoppedBy: string | null;
}

export type ShowParts = MediaParts & { shows: Shows };

interface Batch {
  parts: ShowParts;
  setId: string;
  report: ImportReport;
}

function noteFailure({ report }: Batch, fileName: string, error: Error) {
  report.failures.push({ fileName, cause: describeFailure(error) });
}

/** After Cancel, only the files ahead of the first unfinished one are kept, so the order has no hole. */
async function bringInGroup(batch: Batch, group: PickedFile[], task: Task) {
  let done = 0;
  const outcomes = await Promise.all(
    group.map(async (picked) => {
      let own = 0;
      function onProgress(fraction: number) {
        done += fraction - own;
        own = fraction;
        task.onProgress?.(done / group.length);
      }
      const result = await attempt(() =>
        importAudio(batch.parts, picked, { ...task, onProgress }),
      );
      return { fileName: picked.name, result };
    }),
  );
  const kept: ImportedAudio[] = [];
  let cancelled = false;
  for (const { fileName, result } of outcomes) {
    const [error, imported] = result;
    cancelled ||= error instanceof Cancelled;
    if (cancelled) await imported?.release();
    else if (error) noteFailure(batch, fileName, error);
    else kept.push(imported);
  }
  return kept;
}

async function addCues(batch: Batch, imported: ImportedAudio[]) {
  const { parts, setId, report } = batch;
  const assets = imported.map(({ asset }) => asset);
  const [error] = await attempt(() =>
    parts.shows.edit(setId, (show) =>
      assets.reduce(
        (grown, asset) => addImportedCue(parts.device.newId(), asset)(grown),
        show,
      ),
    ),
  );
  await Promise.all(imported.map(({ release }) => release()));
  if (error instanceof Refusal) {
    report.stoppedBy = error.message;
    return;
  }
  for (const { fileName, localPath } of assets) {
    if (error) noteFailure(batch, fileName, error);
    else report.importedPaths.push(localPath);
  }
}

async function importAll(
  batch: Batch,
  files: readonly PickedFile[],
  task: Task,
) {
  const show = await batch.parts.shows.read(batch.setId);
  refuseIfLocked(show);
  refuseIfTooManyCues(show.cues.length + files.length);
  let done = 0;
  for (const group of inSmallGroups(
    inNaturalOrder(files),
    ({ size }) => size,
  )) {
    if (task.signal?.aborted || batch.report.stoppedBy) return;
    const from = done / files.length;
    done += group.length;
    const step = stepOf(task, from, done / files.length);
    const imported = await bringInGroup(batch, group, step);
    if (imported.length > 0) await addCues(batch, imported);
    step.onProgress?.(1);
  }
}

/** One cue a file. A bad file is reported and the rest go on; Cancel or the lock keeps those already in. */
export async function importCues(
  parts: ShowParts,
  setId: string,
  files: readonly PickedFile[],
  { signal, onProgress }: Task = {},
): Promise<ImportReport> {
  const report: ImportReport = {
    importedPaths: [],
    failures: [],
    stoppedBy: null,
  };
  const stopping = new AbortController();
  const stop = () => stopping.abort();
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  // A locked show may be about to start, so even a copy under way is dropped.
  const stopWatching = parts.shows.onCommit((show) => {
    if (show.set.id !== setId || !show.set.locked) return;
    report.stoppedBy = lockedMessage(show);
    stop();
  });
  const task = { signal: stopping.signal, onProgress };
  await importAll({ parts, setId, report }, files, task).finally(() => {
    stopWatching();
    signal?.removeEventListener('abort', stop);
    for (const picked of files) picked.discard();
  });
  const allTried =
    report.importedPaths.length + report.failures.length === files.length;
  return allTried ? { ...report, stoppedBy: null } : report;
}
