import { Directory, disk, File, Paths } from './expo-file-system';

let chosen = [];

/** What the operator picks next, as `{ name, bytes }`. Otherwise they cancel. */
export function willPick(...files) {
  chosen = files;
}

export async function getDocumentAsync({ multiple }) {
  const picked = chosen.splice(0).slice(0, multiple ? undefined : 1);
  if (picked.length === 0) return { canceled: true, assets: null };
  const inbox = new Directory(Paths.cache, 'picked');
  disk.makeFolder(inbox.path);
  const assets = picked.map(({ name, bytes }) => {
    const file = new File(inbox, name);
    file.write(bytes);
    // Some providers give no size.
    return { name, uri: file.uri, size: undefined };
  });
  return { canceled: false, assets };
}
