import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { disk } from './expo-file-system';

/** The folders that iCloud leaves alone. */
export const keptFromCloud = new Set();

export default {
  fs: {
    hash: async (path, algorithm) =>
      createHash(algorithm).update(disk.read(path)).digest('hex'),
    /** Reads a content:// address as a stream, to its end. */
    cp: async (from, to) =>
      disk.write(to, disk.documents.get(from)?.bytes ?? disk.read(from)),
  },
  ios: {
    /** Never settles on Android. A path that makes no valid URL is skipped without an error. */
    async excludeFromBackupKey(path) {
      if (Platform.OS !== 'ios') await new Promise(() => {});
      if (disk.isFull) throw new Error('The attribute could not be written');
      if (!path.includes(' ')) keptFromCloud.add(decodeURIComponent(path));
    },
  },
};
