import { Platform } from 'react-native';
import { Directory, disk, File } from './expo-file-system';

let chosen = [];

/** What the operator picks next, as `{ name, bytes, piped }`. Otherwise they cancel. */
export function willPick(...files) {
  chosen = files;
}

/** iOS makes a copy under the file's own name. */
function copyInInbox({ name, bytes }) {
  const inbox = new Directory('/app data/tmp/Inbox');
  disk.makeFolder(inbox.path);
  const file = new File(inbox, name);
  file.write(bytes);
  return { name, uri: file.uri, size: bytes.length };
}

/** Android points at the original, whose provider may give no size. */
function providedDocument({ name, bytes, piped = false }) {
  const id = encodeURIComponent(`primary:Download/${name}`);
  const uri = `content://provider/document/${id}`;
  disk.documents.set(uri, { bytes, piped });
  return { name, uri, size: null };
}

export async function getDocumentAsync({ multiple }) {
  const picked = chosen.splice(0).slice(0, multiple ? undefined : 1);
  if (picked.length === 0) return { canceled: true, assets: null };
  const handOver = Platform.OS === 'ios' ? copyInInbox : providedDocument;
  return { canceled: false, assets: picked.map(handOver) };
}
