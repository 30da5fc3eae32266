// expo-file-system over memory. `copy` and `move` are async, and nothing creates a missing folder.
const files = new Map();
const folders = new Set();
const documents = new Map();

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1);
const pathOf = (part) =>
  part.path ??
  (part.startsWith('file://')
    ? decodeURIComponent(new URL(part).pathname)
    : part);

/** A copy takes as many bytes as the source claims, and a pipe claims none. */
function copiedFrom(path) {
  if (!documents.has(path)) return disk.read(path);
  const { bytes, piped } = documents.get(path);
  return piped ? [] : bytes;
}

export const disk = {
  reset() {
    files.clear();
    folders.clear();
    documents.clear();
    disk.isFull = false;
    disk.makeFolder(Paths.document.path);
    disk.makeFolder(Paths.cache.path);
  },
  makeFolder(path) {
    for (let at = path; at; at = parentOf(at)) folders.add(at);
  },
  paths: () => [...files.keys()],
  read(path) {
    if (!files.has(path)) throw new Error(`No such file: ${path}`);
    return files.get(path);
  },
  write(path, bytes) {
    if (!folders.has(parentOf(path))) throw new Error(`No folder for ${path}`);
    if (disk.isFull) throw new Error('ENOSPC (No space left on device)');
    files.set(path, new Uint8Array(bytes));
  },
  remove: (path) => files.delete(path),
  /** Other apps' files on Android, as `{ bytes, piped }` by content:// address. */
  documents,
};

class Entry {
  constructor(...parts) {
    this.path = parts.map(pathOf).join('/').replace(/\/+$/, '');
  }
  get uri() {
    return `file://${this.path.split('/').map(encodeURIComponent).join('/')}`;
  }
  get name() {
    return nameOf(this.path);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.path);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    if (!intermediates && !this.parentDirectory.exists)
      throw new Error('The parent folder is missing');
    disk.makeFolder(this.path);
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.path}`);
    const inside = (path) => parentOf(path) === this.path;
    return [
      ...[...folders].filter(inside).map((path) => new Directory(path)),
      ...disk
        .paths()
        .filter(inside)
        .map((path) => new File(path)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    folders.delete(this.path);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.path);
  }
  get size() {
    return files.get(this.path)?.length ?? 0;
  }
  write(bytes) {
    disk.write(this.path, bytes);
  }
  async bytes() {
    return disk.read(this.path).slice();
  }
  open() {
    const bytes = disk.read(this.path);
    return {
      offset: 0,
      readBytes(length) {
        const start = this.offset;
        this.offset = Math.min(start + length, bytes.length);
        return bytes.slice(start, this.offset);
      },
      close() {},
    };
  }
  delete() {
    if (documents.delete(this.path)) return;
    if (!disk.remove(this.path)) throw new Error(`No such file: ${this.path}`);
  }
  async copy(target, { overwrite } = {}) {
    await Promise.resolve();
    if (target.exists && !overwrite) throw new Error('The target exists');
    disk.write(target.path, copiedFrom(this.path));
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.path = target.path;
  }
  rename(name) {
    const target = new File(this.parentDirectory, name);
    if (target.exists) throw new Error('The target exists');
    target.write(disk.read(this.path));
    this.delete();
    this.path = target.path;
  }
}

export const FileMode = { ReadOnly: 'r' };

// The space catches a URL that is handed over where a plain path is wanted.
export const Paths = {
  document: new Directory('/app data/documents'),
  cache: new Directory('/app data/cache'),
  availableDiskSpace: 8e9,
};
