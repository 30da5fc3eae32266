import {
  applyEdit,
  clipText,
  copyShow,
  type Edit,
  emptyShow,
  LIMITS,
  mediaPaths,
  pointerAt,
  Refusal,
  type Show,
  setNameSchema,
} from '@stagecue/models';
import type { LimitFunction } from 'p-limit';
import { writeWhole } from '../database/connect';
import type { Database } from '../database/tables';
import type { MediaStore } from '../media/media-store';
import { readShow, readSummaries } from './read-show';
import { writeShow } from './write-show';

const COPY_SUFFIX = ' copy';

export const lockedMessage = ({ set }: Show) =>
  `"${set.name}" is locked. Unlock it to make changes.`;

/** The one guard of the show lock. */
export function refuseIfLocked(show: Show) {
  if (show.set.locked) throw new Refusal(lockedMessage(show));
}

interface Parts {
  db: Database;
  media: MediaStore;
  inTurn: LimitFunction;
  newId(): string;
}

export type Shows = ReturnType<typeof createShows>;

export function createShows({ db, media, inTurn, newId }: Parts) {
  const listeners = new Set<(show: Show) => void>();
  let latest: Show | null = null;
  let lastEditMs = 0;

  // Strictly rising, so "newest edit first" has no ties.
  function editTime() {
    lastEditMs = Math.max(Date.now(), lastEditMs + 1);
    return new Date(lastEditMs).toISOString();
  }

  async function current(setId: string) {
    if (latest?.set.id !== setId) latest = await readShow(db, setId);
    return latest;
  }

  async function commit(before: Show | null, after: Show) {
    if (after === before) return after;
    // If the write fails, only the database knows the truth.
    latest = null;
    await writeShow(db, before, after);
    latest = after;
    for (const listener of listeners) listener(after);
    const kept = new Set(mediaPaths(after));
    media.sweep(
      (before ? mediaPaths(before) : []).filter((path) => !kept.has(path)),
    );
    return after;
  }

  const change = (setId: string, edit: Edit) =>
    inTurn(async () => {
      const before = await current(setId);
      return commit(before, edit(before));
    });

  const withSet = (show: Show, fields: Partial<Show['set']>): Show => ({
    ...show,
    set: { ...show.set, ...fields },
  });

  function newSet(name: string) {
    const createdAt = editTime();
    return {
      id: newId(),
      name: setNameSchema.validateSync(name),
      createdAt,
      updatedAt: createdAt,
    };
  }

  const restored = (content: Show, set: ReturnType<typeof newSet>) =>
    withSet(copyShow(content, set, newId), {
      livePointer: content.set.livePointer,
    });

  return {
    list: () => inTurn(() => readSummaries(db)),
    read: (setId: string) => inTurn(() => current(setId)),

    /** Hears of every committed state, in order, until the returned function is called. */
    onCommit(listener: (show: Show) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    create: (name: string) =>
      inTurn(() => commit(null, emptyShow(newSet(name)))),

    duplicate: (setId: string) =>
      inTurn(async () => {
        const original = await current(setId);
        const room = LIMITS.setNameLength - COPY_SUFFIX.length;
        const name = clipText(original.set.name, room) + COPY_SUFFIX;
        return commit(null, copyShow(original, newSet(name), newId));
      }),

    addRestored: (content: Show) =>
      inTurn(() => commit(null, restored(content, newSet(content.set.name)))),

    replaceWithRestored: (setId: string, content: Show) =>
      change(setId, (old) => {
        refuseIfLocked(old);
        const { id, createdAt } = old.set;
        return restored(content, {
          ...newSet(content.set.name),
          id,
          createdAt,
        });
      }),

    edit: (setId: string, edit: Edit) =>
      change(setId, (before) => {
        refuseIfLocked(before);
        const after = applyEdit(before, edit);
        return after === before
          ? before
          : withSet(after, { updatedAt: editTime() });
      }),

    rename: (setId: string, name: string) =>
      change(setId, (show) =>
        withSet(show, {
          name: setNameSchema.validateSync(name),
          updatedAt: editTime(),
        }),
      ),

    setLocked: (setId: string, locked: boolean) =>
      change(setId, (show) => withSet(show, { locked })),

    /** Null is "End of cues". */
    setStandby: (setId: string, cueId: string | null) =>
      change(setId, (show) =>
        withSet(show, { livePointer: pointerAt(show.cues, cueId) }),
      ),

    async remove(setId: string) {
      const removed = await inTurn(async () => {
        const show = await current(setId);
        refuseIfLocked(show);
        latest = null;
        await writeWhole(db, (db) =>
          db.deleteFrom('sets').where('id', '=', setId),
        );
        return show;
      });
      await media.sweep(mediaPaths(removed));
    },
  };
}
