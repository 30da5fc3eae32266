import { File } from './expo-file-system';

/** Each file handed to the share sheet, as `{ name, bytes }`. */
export const shared = [];

export async function shareAsync(uri) {
  const file = new File(uri);
  shared.push({ name: file.name, bytes: await file.bytes() });
}
