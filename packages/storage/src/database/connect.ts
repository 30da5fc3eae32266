import { attempt } from '@stagecue/models';
import {
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import pLimit from 'p-limit';
import type { SqlConnection } from '../device';
import type { Database } from './tables';

/** One connection, lent to one caller at a time, so no query lands inside another's transaction. */
function queuedDriver(sql: SqlConnection): Driver {
  const turn = pLimit(1);
  let endTurn = () => {};
  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: {
      sql: string;
      parameters: readonly unknown[];
    }) => ({ rows: (await sql.query(query.sql, query.parameters)) as Row[] }),
    streamQuery() {
      throw new Error('Rows are not streamed');
    },
  };
  const run = async (statement: string) => {
    await sql.query(statement, []);
  };
  return {
    init: async () => {},
    destroy: async () => {},
    acquireConnection: () =>
      new Promise((lend) => {
        turn(
          () =>
            new Promise<void>((done) => {
              endTurn = done;
              lend(connection);
            }),
        );
      }),
    releaseConnection: async () => endTurn(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // After a full disk SQLite has rolled back already; its complaint would hide the cause.
    rollbackTransaction: async () => {
      await attempt(() => run('rollback'));
    },
  };
}

export const connect = (sql: SqlConnection): Database =>
  new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => queuedDriver(sql),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
