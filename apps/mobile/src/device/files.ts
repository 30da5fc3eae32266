import { MB } from '@stagecue/models';
import type { FileReader, FileStore } from '@stagecue/storage';
import { type File, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { hashFile } from './hash-file';
import {
  plainPath,
  storedFile,
  storedFolder,
  writableFile,
} from './stored-file';

// Reads block JavaScript, so a long scan stands back this often to let a tap through.
const BUSY_LIMIT_MS = 8;
let restedAt = 0;
// expo-crypto's digest blocks too, and the check hashes while sound may play.
const BLOCKING_HASH_BYTES = MB;

async function readPart(file: File, offset: number, length: number) {
  if (Date.now() - restedAt > BUSY_LIMIT_MS) {
    await new Promise((resume) => setTimeout(resume));
    restedAt = Date.now();
  }
  const handle = file.open(FileMode.ReadOnly);
  const read = async () => {
    handle.offset = offset;
    return handle.readBytes(length);
  };
  return read().finally(() => handle.close());
}

async function open(path: string): Promise<FileReader | null> {
  const file = storedFile(path);
  if (!file.exists) return null;
  const { size } = file;
  return {
    size,
    read: async (offset, length) =>
      offset < size
        ? readPart(file, offset, Math.min(length, size - offset))
        : new Uint8Array(),
  };
}

export const files: FileStore = {
  open,
  async list(path) {
    const folder = storedFolder(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  write: async (path, bytes) => writableFile(path).write(bytes),
  move: (from, to) =>
    storedFile(from).move(writableFile(to), { overwrite: true }),
  async remove(path) {
    [storedFolder(path), storedFile(path)]
      .find(({ exists }) => exists)
      ?.delete();
  },
  sha256: async (path) =>
    hashFile(
      await open(path),
      () => BlobUtil.fs.hash(plainPath(storedFile(path)), 'sha256'),
      BLOCKING_HASH_BYTES,
    ),
  freeBytes: async () => Paths.availableDiskSpace,
};
