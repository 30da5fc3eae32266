// The browser's file storage. Safe to import from a worker.
const ROOT = 'shows';

export async function folderHandle(path: string, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of [ROOT, ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

export function splitPath(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, slash + 1), path.slice(slash + 1)];
}

export async function fileHandle(path: string, create = false) {
  const [folder, name] = splitPath(path);
  return (await folderHandle(folder, create)).getFileHandle(name, { create });
}

/** Rejects with a NotFoundError when the file is gone. */
export const readBlob = async (path: string) =>
  (await fileHandle(path)).getFile();

export const openWritable = async (path: string) =>
  (await fileHandle(path, true)).createWritable();
