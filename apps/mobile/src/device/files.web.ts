import {
  attempt,
  MB,
  onFailure,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { FileReader, FileStore } from '@stagecue/storage';
import { hashFile } from './hash-file';
import {
  fileHandle,
  folderHandle,
  openWritable,
  readBlob,
  splitPath,
} from './opfs';

const HASH_CHUNK_BYTES = 2 * MB;

interface Movable {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function unlessAbsent<T>(work: () => Promise<T>): Promise<T | null> {
  const [error, value] = await attempt(work);
  if (error && error.name !== 'NotFoundError') throw error;
  return value;
}

async function open(path: string): Promise<FileReader | null> {
  const blob = await unlessAbsent(() => readBlob(path));
  if (!blob) return null;
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

async function hashInChunks(file: FileReader, task: Task) {
  const { createSHA256 } = await import('hash-wasm');
  const hash = await createSHA256();
  for (let offset = 0; offset < file.size; offset += HASH_CHUNK_BYTES) {
    stopIfCancelled(task);
    hash.update(await file.read(offset, HASH_CHUNK_BYTES));
    task.onProgress?.(offset / file.size);
  }
  return hash.digest('hex');
}

export const files: FileStore = {
  open,
  async list(path) {
    const folder = await unlessAbsent(() => folderHandle(path));
    const names: string[] = [];
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },
  async write(path, bytes) {
    const file = await openWritable(path);
    await onFailure(
      () => file.write(bytes as Uint8Array<ArrayBuffer>),
      () => file.abort(),
    );
    await file.close();
  },
  async move(from, to) {
    const [folder, name] = splitPath(to);
    const [file, target] = await Promise.all([
      fileHandle(from),
      folderHandle(folder, true),
    ]);
    await (file as FileSystemFileHandle & Movable).move(target, name);
  },
  async remove(path) {
    const [folder, name] = splitPath(path);
    await unlessAbsent(async () =>
      (await folderHandle(folder)).removeEntry(name, { recursive: true }),
    );
  },
  sha256: async (path, task = {}) =>
    hashFile(await open(path), (file) => hashInChunks(file, task)),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
