import {
  addImportedCue,
  attempt,
  Cancelled,
  describeFailure,
  inNaturalOrder,
  LIMITS,
  Refusal,
  stepOf,
  type Task,
} from '@stagecue/models';
import type { PickedFile } from '../device';
import { refuseIfLocked, type Shows } from '../shows/shows';
import type { MediaParts } from './copy-in';
import { importAudio } from './import-audio';

export interface ImportReport {
  importedPaths: string[];
  failures: { fileName: string; cause: string }[];
}

export type ShowParts = MediaParts & { shows: Shows };

/** One cue a file. A bad file is reported and the rest go on; Cancel keeps those already in. */
export async function importCues(
  parts: ShowParts,
  setId: string,
  files: readonly PickedFile[],
  task: Task = {},
): Promise<ImportReport> {
  const report: ImportReport = { importedPaths: [], failures: [] };

  async function importOne(picked: PickedFile, step: Task) {
    const { asset, release } = await importAudio(parts, picked, step);
    await parts.shows
      .edit(setId, addImportedCue(parts.device.newId(), asset))
      .finally(release);
    report.importedPaths.push(asset.localPath);
  }

  async function importAll() {
    const show = await parts.shows.read(setId);
    refuseIfLocked(show);
    if (show.cues.length + files.length > LIMITS.cuesInSet) {
      throw new Refusal(`A set can hold up to ${LIMITS.cuesInSet} cues.`);
    }
    for (const [index, picked] of inNaturalOrder(files).entries()) {
      const step = stepOf(
        task,
        index / files.length,
        (index + 1) / files.length,
      );
      const [error] = await attempt(() => importOne(picked, step));
      if (error instanceof Cancelled) return;
      if (error) {
        report.failures.push({
          fileName: picked.name,
          cause: describeFailure(error),
        });
      }
      step.onProgress?.(1);
    }
  }

  await importAll().finally(() => {
    for (const picked of files) picked.discard();
  });
  return report;
}
