import { attemptSync } from '@stagecue/models';
import type { PickedFile } from '@stagecue/storage';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { plainPath, writableFile } from './stored-file';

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
    async copyTo(path) {
      const target = writableFile(path);
      if (isOurCopy) await new File(uri).move(target);
      // `File.copy` leaves an empty file when a provider streams through a pipe.
      else await BlobUtil.fs.cp(uri, plainPath(target));
    },
    discard() {
      if (isOurCopy) attemptSync(() => new File(uri).delete());
    },
  };
}
