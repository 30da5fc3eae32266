import {
  formatBytes,
  Refusal,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { FileReader, PickedFile, StorageDevice } from '../device';
import type { MediaStore } from './media-store';

export interface MediaParts {
  device: StorageDevice;
  media: MediaStore;
  /** Whether this device can decode a stored file. Nothing sounds. */
  canDecode(path: string): Promise<boolean>;
}

/** Copies a picked file into staging, refusing first if it is past the limit or cannot fit. */
export async function copyIn(
  { device, media }: MediaParts,
  picked: PickedFile,
  target: { path: string; limitBytes: number },
  task: Task,
): Promise<FileReader> {
  function refuseIfLarge(size: number) {
    if (size <= target.limitBytes) return;
    throw new Refusal(
      `It is larger than the limit of ${formatBytes(target.limitBytes)}.`,
    );
  }
  stopIfCancelled(task);
  refuseIfLarge(picked.size ?? 0);
  await media.needSpace(picked.size ?? 0);
  await picked.copyTo(target.path, task);
  stopIfCancelled(task);
  const file = await device.files.open(target.path);
  if (!file) throw new Refusal('It could not be read.');
  // A picker does not always know the size.
  refuseIfLarge(file.size);
  return file;
}
