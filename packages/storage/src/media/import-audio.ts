import {
  type AudioAsset,
  attempt,
  Cancelled,
  isDiskFull,
  LIMITS,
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
  folder: string,
  task: Task,
): Promise<ImportedAudio> {
  const { device, media } = parts;
  const target = { path: `${folder}/picked`, limitBytes: LIMITS.audioBytes };
  const file = await copyIn(parts, picked, target, stepOf(task, 0, 0.4));
  const { extension, codec, mimeType, durationMs } = await inspectAudio(
    file,
    stepOf(task, 0.4, 0.5),
  );
  // iOS chooses its decoder by the extension.
  const staged = `${folder}/audio.${extension}`;
  await device.files.move(target.path, staged);
  const [unplayable] = await attempt(() => device.probeAudio(staged));
  if (unplayable) {
    throw new Refusal(`This device cannot decode its ${codec} audio.`);
  }
  const sha256 = await device.files.sha256(staged, stepOf(task, 0.5, 1));
  stopIfCancelled(task);
  const { path, release } = await media.admit(staged, sha256, extension);
  const asset = {
    id: device.newId(),
    fileName: picked.name || `audio.${extension}`,
    localPath: path,
    mimeType,
    sizeBytes: file.size,
    durationMs: Math.round(durationMs),
    sha256,
    importedAt: new Date().toISOString(),
  };
  return { asset, release };
}

export async function importAudio(
  parts: MediaParts,
  picked: PickedFile,
  task: Task = {},
): Promise<ImportedAudio> {
  const [error, imported] = await attempt(() =>
    parts.media.staged((folder) => bringIn(parts, picked, folder, task)),
  );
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
