// Keeps the library's rules (plain paths, flat names, Android appends) but not the zip format.
import { Platform } from 'react-native';
import { disk } from './expo-file-system';

export const NO_COMPRESSION = 0;

export const readArchive = (bytes) =>
  JSON.parse(Buffer.from(bytes).toString()).map(({ path, data }) => ({
    path,
    bytes: Buffer.from(data, 'base64'),
  }));

export const writeArchive = (entries) =>
  Buffer.from(
    JSON.stringify(
      entries.map(({ path, bytes }) => ({
        path,
        data: Buffer.from(bytes).toString('base64'),
      })),
    ),
  );

export async function zip(paths, target) {
  const appends = Platform.OS === 'android' && disk.paths().includes(target);
  const before = appends ? readArchive(disk.read(target)) : [];
  const added = paths.map((path) => ({
    path: path.split('/').pop(),
    bytes: disk.read(path),
  }));
  disk.write(target, writeArchive([...before, ...added]));
  return target;
}

export const listContents = async (source) =>
  readArchive(disk.read(source)).map(({ path, bytes }) => ({
    path,
    size: bytes.length,
    isDirectory: false,
  }));

export async function unzip(source, target, { entries }) {
  for (const { path, bytes } of readArchive(disk.read(source))) {
    if (entries.includes(path)) disk.write(`${target}/${path}`, bytes);
  }
  return target;
}

export const subscribe = () => ({ remove() {} });
export async function cancel() {}
