// expo-sqlite on sql.js.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const stored = new Map();
let SQL;

export const defaultDatabaseDirectory = '/app data/documents/SQLite';

export const databases = {
  async reset() {
    SQL ??= await initSqlJs();
    for (const database of stored.values()) database.close();
    stored.clear();
  },
};

export async function openDatabaseAsync(name) {
  if (!stored.has(name)) stored.set(name, new SQL.Database());
  const database = stored.get(name);
  // Exporting reopens it, so only what was committed remains, as after a restart.
  database.export();
  return {
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      let failed = false;
      return {
        async executeAsync(parameters) {
          failed = true;
          statement.bind(parameters);
          const rows = [];
          while (statement.step()) rows.push(statement.getAsObject());
          failed = false;
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          statement.free();
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}
