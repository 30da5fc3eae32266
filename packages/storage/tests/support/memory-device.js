import { createHash, randomUUID } from 'node:crypto';
import { attemptSync } from '@stagecue/models';
import initSqlJs from 'sql.js';
import { baseName } from '../../src';
import { splitPdf } from '../../src/split';
import { sourceOf } from './split.js';
import { zipEntries, zipOf } from './zips.js';

const { Database } = await initSqlJs();
const SAFE_PATH =
  /^(media|pages|staging|exports|recovery|set-aside)(\/[\w-][\w.-]*)*$/;
const SQL_THAT_READS =
  /^(select|pragma (user_version$|integrity_check|foreign_keys))/;
const SQL_THAT_GROWS = /^(insert|update|replace|create|commit)/;

export const sha256Of = (bytes) =>
  createHash('sha256').update(bytes).digest('hex');

/** Opens a stored database's bytes, as another program would, and returns the result. */
export function withSql(bytes, statements) {
  const database = new Database(new Uint8Array(bytes));
  database.exec(statements);
  const changed = database.export();
  database.close();
  return changed;
}

/**
 * A device over `disk`, which it copies. `inject(kind, at)` spoils the call numbered `at`:
 * `fail` that call alone, `kill` it and all after it, `full` every write from it on.
 */
export function memoryDevice(disk = {}) {
  const stored = new Map(disk.files);
  const databases = new Map(disk.databases);
  const connections = new Map();
  const written = new Set();
  const state = {
    calls: [],
    unsafePaths: [],
    freeBytes: 2 ** 40,
    fault: null,
    /** By path, for a file that reads as if zeros followed it. */
    statedSizes: new Map(),
  };

  function step(name, grows = false) {
    const index = state.calls.push(name) - 1;
    const { kind, at } = state.fault ?? {};
    if (kind === 'full' && index >= at && grows) {
      throw new Error('ENOSPC: no space left on device');
    }
    if ((kind === 'fail' && index === at) || (kind === 'kill' && index >= at)) {
      throw new Error(`Injected fault in ${name}`);
    }
  }

  function bytesAt(path) {
    if (!stored.has(path)) throw new Error(`ENOENT: ${path}`);
    return stored.get(path);
  }

  function put(path, bytes) {
    if (!SAFE_PATH.test(path)) state.unsafePaths.push(path);
    stored.set(path, bytes);
  }

  const under = (folder) =>
    [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));

  const files = {
    async open(path) {
      step('open');
      const bytes = stored.get(path);
      if (!bytes) return null;
      const size = state.statedSizes.get(path) ?? bytes.length;
      async function read(offset, length) {
        const part = new Uint8Array(
          Math.max(0, Math.min(length, size - offset)),
        );
        part.set(bytes.subarray(offset, offset + length));
        return part;
      }
      return { size, read };
    },
    async list(folder) {
      step('list');
      const depth = folder.split('/').length;
      return [...new Set(under(folder).map((path) => path.split('/')[depth]))];
    },
    // Two steps, so that a fault can leave half a file.
    async write(path, bytes) {
      step('write', true);
      put(path, new Uint8Array(bytes.subarray(0, bytes.length >> 1)));
      step('finish write', true);
      put(path, new Uint8Array(bytes));
    },
    async move(from, to) {
      step('move', true);
      put(to, bytesAt(from));
      stored.delete(from);
    },
    async remove(path) {
      step('remove');
      for (const gone of [path, ...under(path)]) stored.delete(gone);
    },
    async sha256(path) {
      step('sha256');
      return sha256Of(bytesAt(path));
    },
    async freeBytes() {
      step('freeBytes');
      return state.freeBytes;
    },
  };

  const zip = {
    async pack(paths, archivePath) {
      const entries = paths.map((path) => [baseName(path), bytesAt(path)]);
      await files.write(archivePath, await zipOf(entries));
    },
    async entries(archivePath) {
      step('entries');
      return (await zipEntries(bytesAt(archivePath))).map((entry) => ({
        name: entry.name,
        size: entry.size,
        extractTo: async (path) => files.write(path, await entry.read()),
      }));
    },
  };

  async function openSql(name) {
    step('openSql');
    const database = new Database(new Uint8Array(databases.get(name) ?? 0));
    connections.set(name, database);
    return {
      async query(sql, parameters) {
        step(sql.slice(0, 24), SQL_THAT_GROWS.test(sql));
        if (!SQL_THAT_READS.test(sql)) written.add(name);
        const [result] = database.exec(sql, parameters);
        return (result?.values ?? []).map((row) =>
          Object.fromEntries(result.columns.map((key, at) => [key, row[at]])),
        );
      },
    };
  }

  return {
    files,
    zip,
    openSql,
    newId: randomUUID,
    probeAudio: async () => step('probeAudio'),
    splitScript: (path, folder, task) =>
      splitPdf(
        sourceOf(bytesAt(path)),
        (name, piece) => files.write(`${folder}/${name}`, piece),
        task,
      ),

    stored,
    state,
    rows: (sql) => [...connections.values()][0].exec(sql)[0]?.values ?? [],
    inject(kind, at) {
      state.calls = [];
      state.fault = { kind, at };
    },
    /** Ends the process: what is not committed is lost. Returns the disk. */
    powerOff() {
      state.fault = { kind: 'kill', at: 0 };
      for (const [name, database] of connections) {
        attemptSync(() => database.exec('rollback'));
        // sql.js cannot export a damaged database, and one that was only read has not changed.
        if (written.has(name)) databases.set(name, database.export());
        database.close();
      }
      connections.clear();
      return { files: new Map(stored), databases: new Map(databases) };
    },
  };
}
