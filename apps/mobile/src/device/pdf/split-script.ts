import type { StorageDevice } from '@stagecue/storage';
import { storedFile, storedFolder } from '../stored-file';

export const splitScript: StorageDevice['splitScript'] = async (
  path,
  folder,
  task,
) => {
  // Required here so that launch doesn't evaluate pdf-lib. Unlike import(),
  // this needs no development server in a debug build.
  const {
    splitPdf,
  }: typeof import('@stagecue/storage/split') = require('@stagecue/storage/split');
  const script = storedFile(path);
  if (!script.exists) throw new Error(`${path} is missing.`);
  storedFolder(folder).create({ intermediates: true, idempotent: true });
  return splitPdf(
    script,
    (name, bytes) => storedFile(`${folder}/${name}`).write(bytes),
    task,
  );
};
