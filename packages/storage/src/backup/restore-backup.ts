import {
  attempt,
  LIMITS,
  onFailure,
  Refusal,
  type Show,
  stepOf,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { PickedFile } from '../device';
import { copyIn } from '../media/copy-in';
import type { ShowParts } from '../media/import-cues';
import { drawPages } from '../media/import-script';
import type { Release } from '../media/media-store';
import { extensionOf } from '../media/paths';
import { refuseIfLocked } from '../shows/shows';
import { showIn } from './manifest';
import {
  type Archive,
  checksumRefusal,
  extract,
  readArchive,
  refuseIfLarge,
} from './read-archive';

export interface OpenBackup {
  name: string;
  cueCount: number;
  exportedAt: string;
  /** Restores as a new set, or in place of `replacedSetId`. */
  restore(replacedSetId: string | null, task?: Task): Promise<Show>;
  close(): Promise<void>;
}

function filesToUnpack({ manifest, entries }: Archive) {
  const listed = [
    ...manifest.assets,
    ...(manifest.script ? [manifest.script] : []),
  ];
  const present = listed.filter(({ omitted }) => !omitted);
  const distinct = new Map(
    present.map((item) => [item.sha256 + item.file, item]),
  );
  return [...distinct.values()].map((item) => {
    const entry = entries.get(item.file);
    if (!entry)
      throw new Refusal(`"${item.fileName}" is missing from the backup.`);
    const limitBytes =
      item === manifest.script ? LIMITS.scriptBytes : LIMITS.audioBytes;
    refuseIfLarge(item.fileName, entry.size, limitBytes);
    return { ...item, entry, limitBytes };
  });
}

async function unpack(
  { device, media }: ShowParts,
  archive: Archive,
  releases: Release[],
  task: Task,
) {
  const items = filesToUnpack(archive);
  const total = items.reduce((sum, { entry }) => sum + entry.size, 1);
  await media.needSpace(total);
  let done = 0;
  for (const { entry, file, fileName, sha256, limitBytes } of items) {
    const step = stepOf(task, done / total, (done + entry.size) / total);
    const { release } = await media.admit(async (path) => {
      await extract(entry, fileName, path, stepOf(step, 0, 0.6));
      // The archive's own word for the size may be false.
      const unpacked = await device.files.open(path);
      refuseIfLarge(fileName, unpacked?.size ?? 0, limitBytes);
      const actual = await device.files.sha256(path, stepOf(step, 0.6, 1));
      if (actual !== sha256) throw checksumRefusal(fileName);
      return { sha256, extension: extensionOf(file) };
    });
    releases.push(release);
    stopIfCancelled(task);
    step.onProgress?.(1);
    done += entry.size;
  }
}

async function withPages(parts: ShowParts, archive: Archive, task: Task) {
  const show = showIn(archive.manifest);
  const { script } = show;
  if (!script || archive.manifest.script?.omitted) return show;
  const pageShapes = await drawPages(parts, script.localPath, task);
  if (pageShapes.length !== script.pageCount) {
    throw new Refusal(
      `"${script.fileName}" has ${pageShapes.length} pages, but the backup lists ${script.pageCount}.`,
    );
  }
  return { ...show, script: { ...script, pageShapes } };
}

/** Nothing is committed until every file is verified and in place. */
async function restore(
  parts: ShowParts,
  archive: Archive,
  replacedSetId: string | null,
  task: Task,
) {
  const { shows } = parts;
  const releases: Release[] = [];
  async function verifyAndCommit() {
    if (replacedSetId) refuseIfLocked(await shows.read(replacedSetId));
    await unpack(parts, archive, releases, stepOf(task, 0, 0.8));
    const content = await withPages(parts, archive, stepOf(task, 0.8, 1));
    stopIfCancelled(task);
    return replacedSetId
      ? shows.replaceWithRestored(replacedSetId, content)
      : shows.addRestored(content);
  }
  return verifyAndCommit().finally(() =>
    Promise.all(releases.map((release) => release())),
  );
}

export async function openBackup(
  parts: ShowParts,
  picked: PickedFile,
  task: Task = {},
): Promise<OpenBackup> {
  const folder = parts.media.newStagingPath();
  const target = {
    path: `${folder}/backup.zip`,
    limitBytes: Number.POSITIVE_INFINITY,
  };
  async function close() {
    await attempt(() => parts.device.files.remove(folder));
  }
  const archive = await onFailure(async () => {
    await copyIn(parts, picked, target, task).finally(() => picked.discard());
    return readArchive(parts.device, target.path, `${folder}/manifest`);
  }, close);
  const { set, cues, exportedAt } = archive.manifest;
  return {
    name: set.name,
    cueCount: cues.length,
    exportedAt,
    restore: (replacedSetId, task = {}) =>
      restore(parts, archive, replacedSetId, task),
    close,
  };
}
