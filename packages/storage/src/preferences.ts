import { attemptSync } from '@stagecue/models';
import { writeWhole } from './database/connect';
import type { Database } from './database/tables';

export interface Preferences {
  appearance: 'dark' | 'light' | 'auto';
  openSetId: string | null;
}

/** Where the operator left a set. Changing it is not an edit. */
export interface SetView {
  tab: 'list' | 'pad' | 'live' | 'script' | 'check';
  page: number;
  dimmed: boolean;
  placing: boolean;
}

export const FIRST_PREFERENCES: Preferences = {
  appearance: 'dark',
  openSetId: null,
};

export const FIRST_VIEW: SetView = {
  tab: 'list',
  page: 1,
  dimmed: false,
  placing: false,
};

/** A spoiled preference is forgotten, because it must never stand between the operator and a set. */
const parsed = (json: string) => attemptSync(() => JSON.parse(json))[1];

export const createPreferences = (db: Database) => ({
  async read(): Promise<Preferences> {
    const rows = await db.selectFrom('preferences').selectAll().execute();
    const saved = rows
      .map(({ key, value }) => [key, parsed(value)])
      .filter(([, value]) => value !== null);
    return { ...FIRST_PREFERENCES, ...Object.fromEntries(saved) };
  },

  async save<Key extends keyof Preferences>(key: Key, value: Preferences[Key]) {
    await writeWhole(db, (db) =>
      db
        .replaceInto('preferences')
        .values({ key, value: JSON.stringify(value) }),
    );
  },

  async readView(setId: string): Promise<SetView> {
    const set = await db
      .selectFrom('sets')
      .select('view')
      .where('id', '=', setId)
      .executeTakeFirst();
    return { ...FIRST_VIEW, ...parsed(set?.view ?? '{}') };
  },

  async saveView(setId: string, view: SetView) {
    await writeWhole(db, (db) =>
      db
        .updateTable('sets')
        .set({ view: JSON.stringify(view) })
        .where('id', '=', setId),
    );
  },
});
