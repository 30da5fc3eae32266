import { attemptSync } from '@stagecue/models';
import type { PickedFile } from '@stagecue/storage';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { writableFile } from './stored-file';

export function pickedFile({
  name,
  size,
  uri,
}: DocumentPickerAsset): PickedFile {
  // iOS hands over a copy that is ours to keep; Android points at the original.
  const isOurCopy = Platform.OS === 'ios';
  return {
    name,
    size: size ?? null,
    copyTo: async (path) =>
      isOurCopy
        ? new File(uri).move(writableFile(path))
        : new File(uri).copy(writableFile(path)),
    discard() {
      if (isOurCopy) attemptSync(() => new File(uri).delete());
    },
  };
}
