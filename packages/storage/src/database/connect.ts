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
  let mustRollBack = false;

  /** Tried again before each later statement, which would otherwise join a transaction that never commits. */
  async function rollBack() {
    mustRollBack = true;
    // After a full disk SQLite may have rolled back already. Either way there is now a transaction to end.
    await attempt(() => sql.query('begin', []));
    await sql.query('rollback', []);
    mustRollBack = false;
  }

  async function run(statement: string, parameters: readonly unknown[] = []) {
    if (mustRollBack) await rollBack();
    return sql.query(statement, parameters);
  }

  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: {
      sql: string;
      parameters: readonly unknown[];
    }) => ({ rows: (await run(query.sql, query.parameters)) as Row[] }),
    streamQuery() {
      throw new Error('Rows are not streamed');
    },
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
    beginTransaction: async () => void (await run('begin immediate')),
    commitTransaction: async () => void (await run('commit')),
    // A complaint from here would hide the cause.
    rollbackTransaction: async () => void (await attempt(rollBack)),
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

/**
 * Even one statement needs a transaction. In a browser, a full disk throws straight through
 * SQLite, which would then commit whatever part of the statement had run.
 */
export async function writeWhole(
  db: Database,
  statement: (db: Database) => { execute(): Promise<unknown> },
) {
  await db.transaction().execute((db) => statement(db).execute());
}
