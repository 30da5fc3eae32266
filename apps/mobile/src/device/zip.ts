import {
  attempt,
  Refusal,
  STORAGE_FULL,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { Zip } from '@stagecue/storage';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip as zipFiles,
} from 'react-native-zip-archive';
import { files } from './files';
import {
  plainPath,
  storedFile,
  storedFolder,
  writableFile,
} from './stored-file';

// All that iOS says of a full disk, which would otherwise pass for a damaged backup.
const WRITE_FAILED = 'failed to write extracted file';

const nativePath = (path: string) => plainPath(storedFile(path));

// The library's own `signal` rejects while the native side is still writing, so wait for that side.
async function runNative(task: Task, work: () => Promise<unknown>) {
  stopIfCancelled(task);
  const progress = subscribe((event) => task.onProgress?.(event.progress));
  const abort = () => attempt(cancel);
  task.signal?.addEventListener('abort', abort);
  const [error] = await attempt(work);
  task.signal?.removeEventListener('abort', abort);
  progress.remove();
  stopIfCancelled(task);
  if (error?.message === WRITE_FAILED) throw new Refusal(STORAGE_FULL);
  if (error) throw error;
}

/** Zipping reports once at the start and once a file, but Android's fraction is always 1. */
function countingFiles(task: Task, fileCount: number): Task {
  let done = 0;
  return {
    signal: task.signal,
    onProgress: () => task.onProgress?.(Math.min(1, done++ / fileCount)),
  };
}

async function extractEntry(
  archivePath: string,
  name: string,
  path: string,
  task: Task,
) {
  const scratch = `${path}.unzipped`;
  async function extract() {
    storedFolder(scratch).create({ intermediates: true, idempotent: true });
    await runNative(task, () =>
      unzip(nativePath(archivePath), plainPath(storedFolder(scratch)), {
        entries: [name],
      }),
    );
    // The entry lands under its wrapping folders, whose names are the user's: walk down, never spell them.
    let entry = storedFolder(scratch).list()[0];
    while (entry && 'list' in entry) entry = entry.list()[0];
    if (!entry) throw new Error(`${name} was not extracted`);
    await entry.move(writableFile(path), { overwrite: true });
  }
  await extract().finally(() => files.remove(scratch));
}

export const zip: Zip = {
  async pack(paths, archivePath, task) {
    // Android would append to an existing archive.
    await files.remove(archivePath);
    const target = plainPath(writableFile(archivePath));
    await runNative(countingFiles(task, paths.length), () =>
      zipFiles(paths.map(nativePath), target, NO_COMPRESSION),
    );
  },
  async entries(archivePath) {
    const listed = await listContents(nativePath(archivePath));
    return listed
      .filter((entry) => !entry.isDirectory)
      .map(({ path: name, size }) => ({
        name,
        size,
        extractTo: (path, task) => extractEntry(archivePath, name, path, task),
      }));
  },
};
