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

export const createPreferences = (db: Database) => ({
  async read(): Promise<Preferences> {
    const rows = await db.selectFrom('preferences').selectAll().execute();
    const saved = rows.map(({ key, value }) => [key, JSON.parse(value)]);
    return { ...FIRST_PREFERENCES, ...Object.fromEntries(saved) };
  },

  async save<Key extends keyof Preferences>(key: Key, value: Preferences[Key]) {
    await db
      .replaceInto('preferences')
      .values({ key, value: JSON.stringify(value) })
      .execute();
  },

  async readView(setId: string): Promise<SetView> {
    const set = await db
      .selectFrom('sets')
      .select('view')
      .where('id', '=', setId)
      .executeTakeFirst();
    return { ...FIRST_VIEW, ...JSON.parse(set?.view ?? '{}') };
  },

  async saveView(setId: string, view: SetView) {
    await db
      .updateTable('sets')
      .set({ view: JSON.stringify(view) })
      .where('id', '=', setId)
      .execute();
  },
});
