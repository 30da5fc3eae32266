// Real zip files, under the library's rules: plain paths, flat names, and Android appends. CRCs are not checked.
import { unzipSync, zipSync } from 'fflate';
import { Platform } from 'react-native';
import { disk } from './expo-file-system';

export const NO_COMPRESSION = 0;

const listeners = new Set();
const isIos = () => Platform.OS === 'ios';

function report(progress) {
  for (const listener of listeners) listener({ progress });
}

export const readArchive = (bytes) =>
  Object.entries(unzipSync(bytes)).map(([path, bytes]) => ({ path, bytes }));

export const writeArchive = (entries, level = NO_COMPRESSION) =>
  zipSync(Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes])), {
    level,
  });

export async function zip(paths, target, level) {
  const appends = !isIos() && disk.paths().includes(target);
  const entries = appends ? readArchive(disk.read(target)) : [];
  report(0);
  for (const [index, path] of paths.entries()) {
    entries.push({ path: path.split('/').pop(), bytes: disk.read(path) });
    // Android's total counts only the files that it has reached.
    report(isIos() ? (index + 1) / paths.length : 1);
  }
  disk.write(target, writeArchive(entries, level));
  report(1);
  return target;
}

export const listContents = async (source) =>
  readArchive(disk.read(source)).map(({ path, bytes }) => ({
    path,
    size: bytes.length,
    isDirectory: path.endsWith('/'),
  }));

export async function unzip(source, target, { entries }) {
  const wanted = readArchive(disk.read(source)).filter(({ path }) =>
    entries.includes(path),
  );
  if (wanted.length === 0) throw new Error('None of the entries were found');
  if (isIos() && disk.isFull) throw new Error('failed to write extracted file');
  for (const { path, bytes } of wanted) {
    const written = `${target}/${path}`;
    disk.makeFolder(written.slice(0, written.lastIndexOf('/')));
    disk.write(written, bytes);
  }
  report(1);
  return target;
}

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function cancel() {}
