import { attempt } from '@stagecue/models';
import type { SqlConnection } from '@stagecue/storage';
import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export async function openSql(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      const run = async () =>
        (
          await statement.executeAsync(parameters as SQLiteBindValue[])
        ).getAllAsync();
      // Finalizing a failed statement fails too, with a message that hides the cause.
      return run().finally(() => attempt(() => statement.finalizeAsync()));
    },
  };
}
