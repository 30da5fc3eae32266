import { Directory, File, Paths } from 'expo-file-system';

// Resolved on every call: the iOS container moves between updates.
const ROOT = 'shows';

export const storedFile = (path: string) =>
  new File(Paths.document, ROOT, path);

export const storedFolder = (path: string) =>
  new Directory(Paths.document, ROOT, path);

/** A file that can be written, with its folders in place. */
export function writableFile(path: string): File {
  const file = storedFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const encodedPath = ({ uri }: { uri: string }) =>
  uri.replace(/^file:\/\//, '');

/** blob-util and zip-archive want a decoded path, not a URL. */
export const plainPath = (entry: { uri: string }) =>
  decodeURIComponent(encodedPath(entry));
