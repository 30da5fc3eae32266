import {
  attempt,
  MB,
  onFailure,
  Refusal,
  STORAGE_FULL,
  type Task,
} from '@stagecue/models';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Database } from '../database/tables';
import type { StorageDevice } from '../device';
import { FOLDERS, mediaPath, pagesFolder } from './paths';

// Left free so that the database can still record a change.
const SPARE_BYTES = 8 * MB;

export type Release = () => Promise<void>;

/** A stored file that stays until it is released, even if no set refers to it. */
interface HeldFile {
  path: string;
  release: Release;
}

/** What a stored file is named after. */
interface Identity {
  sha256: string;
  extension: string;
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

  const newStagingPath = () => `${FOLDERS.staging}/${newId()}`;
  // One at a time, or a file could be replaced by its twin while it is being read.
  const admitting = pLimit(1);
  let spaceAsked: { freeBytes: Promise<number>; bytes: number } | null = null;

  async function moveIn(stagedPath: string, path: string, sha256: string) {
    // A sweep that began before the hold must finish first.
    await inTurn(() => {});
    const [, intact] = await attempt(() => isIntact(path, sha256));
    if (!intact) return files.move(stagedPath, path);
    await attempt(() => files.remove(stagedPath));
  }

  return {
    hold,
    sweep,
    isIntact,
    newStagingPath,

    /** Callers that ask together share one reading, and must fit in it together. */
    async needSpace(bytes: number) {
      spaceAsked ??= {
        bytes: SPARE_BYTES,
        freeBytes: files.freeBytes().finally(() => {
          spaceAsked = null;
        }),
      };
      spaceAsked.bytes += bytes;
      const asked = { ...spaceAsked };
      if ((await asked.freeBytes) < asked.bytes) {
        throw new Refusal(STORAGE_FULL);
      }
    },

    /** True when no set refers to the file and only the caller holds it. */
    async isUnshared(path: string) {
      return (await referenced([path])).size === 0 && holds.get(path) === 1;
    },

    /** Lends a scratch folder that is gone afterwards, whatever happens. */
    async staged<T>(work: (folder: string) => Promise<T>): Promise<T> {
      const folder = newStagingPath();
      return work(folder).finally(() => attempt(() => files.remove(folder)));
    },

    /** Has `fill` write a file aside, then moves it into place unless a sound copy is there already. */
    async admit<Facts extends Identity>(
      fill: (stagedPath: string) => Promise<Facts>,
    ): Promise<Facts & HeldFile> {
      const stagedPath = newStagingPath();
      async function fillAndMove() {
        const facts = await fill(stagedPath);
        const path = mediaPath(facts.sha256, facts.extension);
        const release = hold([path]);
        await onFailure(
          () => admitting(moveIn, stagedPath, path, facts.sha256),
          release,
        );
        return { ...facts, path, release };
      }
      return onFailure(fillAndMove, () => files.remove(stagedPath));
    },

    /** Removes what a crash left behind. Only safe once the database has opened. */
    async clearLeftovers() {
      const inUse = await referenced();
      // No index repeats a script's path, so damage to it passes the self-check. Its hash still tells.
      const scripts = await db.selectFrom('scripts').select('sha256').execute();
      for (const { sha256 } of scripts) inUse.add(mediaPath(sha256, 'pdf'));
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
