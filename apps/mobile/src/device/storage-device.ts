import type { StorageDevice } from '@stagecue/storage';
import { probeAudio } from './audio';
import { files } from './files';
import { newId } from './new-id';
import { splitScript } from './pdf/split-script';
import { openSql } from './sql';
import { zip } from './zip';

export const storageDevice: StorageDevice = {
  openSql,
  files,
  zip,
  probeAudio,
  splitScript,
  newId,
};
