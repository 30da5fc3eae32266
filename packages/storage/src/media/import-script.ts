import {
  attempt,
  LIMITS,
  onFailure,
  type PageShape,
  Refusal,
  type Script,
  type ScriptFile,
  stepOf,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { FileStore, PickedFile } from '../device';
import { inSmallGroups, together } from '../overlap';
import { copyIn, type MediaParts } from './copy-in';
import type { Release } from './media-store';
import { pagePath, pagesFolder } from './paths';

/** Its file and pages go on release, unless a set has taken the script. */
export interface ImportedScript {
  file: ScriptFile;
  release: Release;
}

/** A set may be showing these pages, so each is drawn aside and moved in whole. */
function replacePages(
  { device, media }: MediaParts,
  scriptPath: string,
  task: Task,
) {
  return media.staged(async (folder) => {
    const shapes = await device.splitScript(
      scriptPath,
      folder,
      stepOf(task, 0, 0.9),
    );
    const pages = shapes.map((_, index) => index + 1);
    const groups = inSmallGroups(pages, () => 0);
    for (const [index, group] of groups.entries()) {
      stopIfCancelled(task);
      await together(group, (page) =>
        device.files.move(`${folder}/${page}.pdf`, pagePath(scriptPath, page)),
      );
      task.onProgress?.(0.9 + (0.1 * (index + 1)) / groups.length);
    }
    return shapes;
  });
}

/**
 * The caller holds the script. One that nothing else uses is drawn straight into place:
 * its pages go with it on release, or at the start after a crash.
 */
export async function drawPages(
  parts: MediaParts,
  scriptPath: string,
  task: Task,
): Promise<PageShape[]> {
  return (await parts.media.isUnshared(scriptPath))
    ? parts.device.splitScript(scriptPath, pagesFolder(scriptPath), task)
    : replacePages(parts, scriptPath, task);
}

export async function hasAllPages(files: FileStore, script: Script) {
  const names = new Set(await files.list(pagesFolder(script.localPath)));
  return script.pageShapes.every((_, index) => names.has(`${index + 1}.pdf`));
}

export async function redrawPages(
  parts: MediaParts,
  script: Script,
  task: Task,
) {
  const release = parts.media.hold([script.localPath]);
  async function redraw() {
    const [, intact] = await attempt(() =>
      parts.media.isIntact(script.localPath, script.sha256),
    );
    if (!intact) {
      throw new Refusal(
        `Script missing: "${script.fileName}" is gone from storage or damaged.`,
      );
    }
    await drawPages(parts, script.localPath, task);
  }
  await redraw().finally(release);
}

export async function importScript(
  parts: MediaParts,
  picked: PickedFile,
  task: Task = {},
): Promise<ImportedScript> {
  const { device, media } = parts;
  const { sha256, path, release } = await media
    .admit(async (path) => {
      const target = { path, limitBytes: LIMITS.scriptBytes };
      await copyIn(parts, picked, target, stepOf(task, 0, 0.1));
      const sha256 = await device.files.sha256(path, stepOf(task, 0.1, 0.15));
      return { sha256, extension: 'pdf' };
    })
    .finally(() => picked.discard());
  const pageShapes = await onFailure(
    () => drawPages(parts, path, stepOf(task, 0.15, 1)),
    release,
  );
  const file = {
    fileName: picked.name || 'script.pdf',
    localPath: path,
    pageCount: pageShapes.length,
    pageShapes,
    sha256,
  };
  return { file, release };
}
