import {
  configure,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

configure({ useWebWorkers: false });

const MODIFIED = new Date(2027, 0, 1);

/** Takes [name, bytes] pairs; a pair with no bytes is a folder. */
export async function zipOf(entries, level = 0) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    level,
    lastModDate: MODIFIED,
    extendedTimestamp: false,
  });
  for (const [name, bytes] of entries) {
    const reader = bytes && new Uint8ArrayReader(new Uint8Array(bytes));
    await writer.add(name, reader, { directory: !bytes });
  }
  return writer.close();
}

export async function zipEntries(bytes) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)));
  return (await reader.getEntries())
    .filter((entry) => !entry.directory)
    .map((entry) => ({
      name: entry.filename,
      size: entry.uncompressedSize,
      read: () => entry.getData(new Uint8ArrayWriter()),
    }));
}

export async function unzip(bytes) {
  const entries = new Map();
  for (const { name, read } of await zipEntries(bytes)) {
    entries.set(name, await read());
  }
  return entries;
}

export const manifestIn = (entries) =>
  JSON.parse(Buffer.from(entries.get('manifest.json')).toString());

/** Zips a backup again after `change` has had its manifest and entries. */
export async function tampered(backup, change) {
  const entries = await unzip(backup);
  const manifest = manifestIn(entries);
  const original = entries.get('manifest.json');
  change(manifest, entries);
  if (entries.get('manifest.json') === original) {
    entries.set('manifest.json', Buffer.from(JSON.stringify(manifest)));
  }
  return zipOf(entries);
}
