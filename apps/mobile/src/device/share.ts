import { shareAsync } from 'expo-sharing';
import { storedFile } from './stored-file';

export async function shareBackup(path: string, fileName: string) {
  // The receiver sees the file's own name.
  const file = storedFile(path);
  file.rename(fileName);
  await shareAsync(file.uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    dialogTitle: fileName,
  });
}
