import {
  type AudioAsset,
  attempt,
  Cancelled,
  cannotDecode,
  isDiskFull,
  LIMITS,
  onFailure,
  Refusal,
  STORAGE_FULL,
  stepOf,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { PickedFile } from '../device';
import { inspectAudio } from '../inspect-audio';
import { copyIn, type MediaParts } from './copy-in';
import type { Release } from './media-store';

/** Its file goes on release, unless a cue has been saved with the asset. */
export interface ImportedAudio {
  asset: AudioAsset;
  release: Release;
}

async function bringIn(
  parts: MediaParts,
  picked: PickedFile,
  task: Task,
): Promise<ImportedAudio> {
  const { device, media } = parts;
  const stored = await media.admit(async (path) => {
    const target = { path, limitBytes: LIMITS.audioBytes };
    const file = await copyIn(parts, picked, target, stepOf(task, 0, 0.4));
    const facts = await inspectAudio(file, stepOf(task, 0.4, 0.5));
    const sha256 = await device.files.sha256(path, stepOf(task, 0.5, 1));
    stopIfCancelled(task);
    return { ...facts, sha256, sizeBytes: file.size };
  });
  const { path, release, codec, extension, mimeType, sizeBytes } = stored;
  // Probed under its final name, because iOS chooses its decoder by the extension.
  await onFailure(async () => {
    if (!(await parts.canDecode(path))) throw new Refusal(cannotDecode(codec));
    stopIfCancelled(task);
  }, release);
  const asset = {
    id: device.newId(),
    fileName: picked.name || `audio.${extension}`,
    localPath: path,
    mimeType,
    sizeBytes,
    durationMs: stored.durationMs,
    sha256: stored.sha256,
    importedAt: new Date().toISOString(),
  };
  return { asset, release };
}

export async function importAudio(
  parts: MediaParts,
  picked: PickedFile,
  task: Task = {},
): Promise<ImportedAudio> {
  const [error, imported] = await attempt(() => bringIn(parts, picked, task));
  picked.discard();
  if (!error) return imported;
  if (error instanceof Cancelled) throw error;
  if (isDiskFull(error)) throw new Refusal(STORAGE_FULL);
  const cause =
    error instanceof Refusal
      ? error.message
      : `It could not be copied (${error.message}).`;
  throw new Refusal(`This file can't be played. ${cause}`);
}
