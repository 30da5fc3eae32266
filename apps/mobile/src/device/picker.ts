import type { PickedFile } from '@stagecue/storage';
import { getDocumentAsync } from 'expo-document-picker';
import { pickedFile } from './picked-file';

// Narrow filters hide valid files, so these are wide and the content is judged afterwards.
const TYPES = {
  audio: ['audio/*', 'application/octet-stream'],
  script: ['application/pdf', 'application/octet-stream'],
  backup: ['*/*'],
};

export type PickKind = keyof typeof TYPES;

/** Empty when the operator cancels. */
export async function pickFiles(
  kind: PickKind,
  multiple: boolean,
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: TYPES[kind],
    multiple,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(pickedFile);
}
