import { attempt } from '@stagecue/models';
import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { encodedPath, storedFolder } from './stored-file';

/** Keeps the app's data out of iCloud. Android does it with `allowBackup`, and there this call never settles. */
export async function claimStorage(_onWaiting: () => void) {
  if (Platform.OS !== 'ios') return;
  const databases = new Directory(
    `file://${encodeURI(defaultDatabaseDirectory)}`,
  );
  for (const folder of [storedFolder(''), databases]) {
    folder.create({ intermediates: true, idempotent: true });
    // This one call parses its path as a URL. Its failure must not keep the sets shut; the next start tries again.
    await attempt(() => BlobUtil.ios.excludeFromBackupKey(encodedPath(folder)));
  }
}
