import {
  attempt,
  MB,
  onFailure,
  Refusal,
  STORAGE_FULL,
  type Task,
} from '@stagecue/models';
import type { LimitFunction } from 'p-limit';
import type { Database } from '../database/tables';
import type { StorageDevice } from '../device';
import { FOLDERS, mediaPath, pagesFolder } from './paths';

// Left free so that the database can still record a change.
const SPARE_BYTES = 8 * MB;

export type Release = () => Promise<void>;

/** A stored file that stays until it is released, even if no set refers to it. */
export interface HeldFile {
  path: string;
  release: Release;
}

export type MediaStore = ReturnType<typeof createMediaStore>;

export function createMediaStore(
  db: Database,
  { files, newId }: StorageDevice,
  inTurn: LimitFunction,
) {
  const holds = new Map<string, number>();
  const addHolds = (paths: readonly string[], count: number) => {
    for (const path of paths) holds.set(path, (holds.get(path) ?? 0) + count);
  };

  async function referenced(paths?: readonly string[]) {
    const from = (table: 'assets' | 'scripts') =>
      db
        .selectFrom(table)
        .select('localPath')
        .$if(Boolean(paths), (query) =>
          query.where('localPath', 'in', paths ?? []),
        );
    const rows = await from('assets').union(from('scripts')).execute();
    return new Set(rows.map((row) => row.localPath));
  }

  async function removeUnused(paths: readonly string[]) {
    const inUse = await referenced(paths);
    for (const path of paths) {
      if (inUse.has(path) || holds.get(path)) continue;
      if (path.endsWith('.pdf')) await files.remove(pagesFolder(path));
      await files.remove(path);
    }
  }

  /** Never fails: what cannot be removed now goes at the next start. */
  async function sweep(paths: readonly string[]) {
    if (paths.length > 0) await attempt(() => inTurn(removeUnused, paths));
  }

  function hold(paths: readonly string[]): Release {
    addHolds(paths, 1);
    let released: Promise<void> | undefined;
    return () => {
      if (!released) addHolds(paths, -1);
      released ??= sweep(paths);
      return released;
    };
  }

  async function isIntact(path: string, sha256: string, task: Task = {}) {
    if (!(await files.open(path))) return false;
    return (await files.sha256(path, task)) === sha256;
  }

  const newStagingFolder = () => `${FOLDERS.staging}/${newId()}`;

  return {
    hold,
    sweep,
    isIntact,
    newStagingFolder,

    async needSpace(bytes: number) {
      if ((await files.freeBytes()) < bytes + SPARE_BYTES) {
        throw new Refusal(STORAGE_FULL);
      }
    },

    /** Lends a scratch folder that is gone afterwards, whatever happens. */
    async staged<T>(work: (folder: string) => Promise<T>): Promise<T> {
      const folder = newStagingFolder();
      return work(folder).finally(() => attempt(() => files.remove(folder)));
    },

    /** Moves a staged file into place, unless a sound copy is there already. */
    async admit(
      stagedPath: string,
      sha256: string,
      extension: string,
    ): Promise<HeldFile> {
      const path = mediaPath(sha256, extension);
      const release = hold([path]);
      await onFailure(async () => {
        // A sweep that began before the hold must finish first.
        await inTurn(() => {});
        const [, intact] = await attempt(() => isIntact(path, sha256));
        if (!intact) await files.move(stagedPath, path);
      }, release);
      return { path, release };
    },

    /** Removes what a crash left behind. Only safe once the database has opened. */
    async clearLeftovers() {
      const inUse = await referenced();
      for (const folder of [FOLDERS.media, FOLDERS.pages]) {
        for (const name of await files.list(folder)) {
          if (inUse.has(`${FOLDERS.media}/${name}`)) continue;
          await files.remove(`${folder}/${name}`);
        }
      }
      await files.remove(FOLDERS.staging);
      await files.remove(FOLDERS.exports);
    },
  };
}
