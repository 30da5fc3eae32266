import { readBlob } from './opfs';

export async function shareBackup(path: string, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(path));
  link.download = fileName;
  link.click();
}
