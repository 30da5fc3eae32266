import { MB, onFailure, stopIfCancelled } from '@stagecue/models';
import type { PickedFile } from '@stagecue/storage';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { openWritable } from './opfs';

const COPY_CHUNK_BYTES = 16 * MB;

export function pickedFile({
  name,
  uri,
  file,
}: DocumentPickerAsset): PickedFile {
  const blob = file ?? new Blob();
  return {
    name,
    size: blob.size,
    async copyTo(path, task) {
      const target = await openWritable(path);
      async function copy() {
        // The browser copies a slice itself, without it passing through the page.
        for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTES) {
          stopIfCancelled(task);
          task.onProgress?.(offset / blob.size);
          await target.write(blob.slice(offset, offset + COPY_CHUNK_BYTES));
        }
      }
      await onFailure(copy, () => target.abort());
      await target.close();
    },
    discard: () => URL.revokeObjectURL(uri),
  };
}
