import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { attempt } from '@stagecue/models';
import { vi } from 'vitest';

// The SQLite and the file layer that the browser build ships, so the journal is the real one.
const require = createRequire(
  new URL('../../../../apps/mobile/', import.meta.url),
);
const shipped = (name) =>
  join(
    dirname(require.resolve('expo-sqlite/package.json')),
    'web/wa-sqlite',
    name,
  );
const { default: instantiate } = await import(shipped('wa-sqlite.js'));
const { Factory, SQLITE_ROW } = await import(shipped('sqlite-api.js'));
const { AccessHandlePoolVFS } = await import(shipped('AccessHandlePoolVFS.js'));
const wasm = await WebAssembly.compile(readFileSync(shipped('wa-sqlite.wasm')));

function resized(bytes, size) {
  const copy = new Uint8Array(size);
  copy.set(bytes.subarray(0, size));
  return copy;
}

/** Contents are never changed in place, so a copy of `files` is a snapshot. */
function accessHandle(files, name, beforeChange) {
  function change(bytes) {
    beforeChange(bytes.length > files.get(name).length);
    files.set(name, bytes);
  }
  return {
    getSize: () => files.get(name).length,
    read(target, { at }) {
      const part = files.get(name).subarray(at, at + target.byteLength);
      new Uint8Array(target.buffer, target.byteOffset).set(part);
      return part.length;
    },
    write({ buffer, byteOffset, byteLength }, { at }) {
      const old = files.get(name);
      const bytes = resized(old, Math.max(old.length, at + byteLength));
      bytes.set(new Uint8Array(buffer, byteOffset, byteLength), at);
      change(bytes);
      return byteLength;
    },
    truncate: (size) => change(resized(files.get(name), size)),
    flush() {},
  };
}

function folderOf(files, beforeChange) {
  const fileHandle = (name) => ({
    kind: 'file',
    createSyncAccessHandle: () => accessHandle(files, name, beforeChange),
  });
  const folder = {
    getDirectoryHandle: () => folder,
    getFileHandle(name) {
      files.set(name, new Uint8Array());
      return fileHandle(name);
    },
    async *[Symbol.asyncIterator]() {
      for (const name of files.keys()) yield [name, fileHandle(name)];
    },
  };
  return folder;
}

/** Opens a database kept in `files`, a map of names to bytes. `beforeChange(grows)` may throw to refuse a write. */
export async function openBrowserSql(files, name, beforeChange) {
  const folder = folderOf(files, beforeChange);
  vi.stubGlobal('navigator', { storage: { getDirectory: () => folder } });
  const module = await instantiate({
    instantiateWasm: (imports, done) =>
      done(new WebAssembly.Instance(wasm, imports), wasm),
  });
  const sqlite = Factory(module);
  sqlite.vfs_register(await AccessHandlePoolVFS.create('pool', module), true);
  const database = await sqlite.open_v2(name);
  async function rowsOf(statement, parameters) {
    sqlite.bind_collection(statement, parameters);
    const columns = sqlite.column_names(statement);
    const rows = [];
    while ((await sqlite.step(statement)) === SQLITE_ROW) {
      const values = sqlite.row(statement);
      rows.push(
        Object.fromEntries(columns.map((key, at) => [key, values[at]])),
      );
    }
    return rows;
  }
  return {
    async query(sql, parameters) {
      for await (const statement of sqlite.statements(database, sql, {
        unscoped: true,
      })) {
        return rowsOf(statement, parameters).finally(() =>
          attempt(() => sqlite.finalize(statement)),
        );
      }
    },
  };
}
