import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { disk } from './expo-file-system';

export default {
  fs: {
    hash: async (path, algorithm) =>
      createHash(algorithm).update(disk.read(path)).digest('hex'),
  },
  ios: {
    /** Never settles on Android. */
    excludeFromBackupKey: () =>
      new Promise((done) => Platform.OS === 'ios' && done()),
  },
};
