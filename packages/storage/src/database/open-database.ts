import { attempt, Refusal } from '@stagecue/models';
import { sql } from 'kysely';
import type { FileStore, StorageDevice } from '../device';
import { FOLDERS } from '../media/paths';
import { connect } from './connect';
import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

const DAMAGE = /malformed|not a database|corrupt/i;

export class DamagedDatabase extends Refusal {
  constructor(cause: string) {
    super(
      `The database of your sets is damaged (${cause}). It has been kept as it is, and so have your audio files and scripts.`,
    );
  }
}

// A damaged database is never renamed or emptied: the next one takes a new name.
async function databaseName(files: FileStore) {
  const setAside = new Set(await files.list(FOLDERS.setAside));
  for (let number = 1; ; number += 1) {
    const name = `stagecue-${number}.db`;
    if (!setAside.has(name)) return name;
  }
}

export async function setDatabaseAside(files: FileStore) {
  const name = await databaseName(files);
  await files.write(`${FOLDERS.setAside}/${name}`, new Uint8Array(1));
}

async function firstValue(db: Database, query: string) {
  const { rows } = await sql.raw<Record<string, unknown>>(query).execute(db);
  return Object.values(rows[0] ?? {})[0];
}

async function soundVersion(db: Database): Promise<number> {
  const version = Number(await firstValue(db, 'pragma user_version'));
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'Your sets were saved by a newer version of Stage Sound Cue. They are untouched; update the app to open them.',
    );
  }
  // The quick check would pass a spoiled index, and files are cleared on an index's word.
  const verdict = await firstValue(db, 'pragma integrity_check(1)');
  if (verdict !== 'ok') throw new DamagedDatabase('it fails its self-check');
  const tables = await firstValue(db, 'select count(*) from sqlite_schema');
  if (version < 0 || (version === 0) !== (tables === 0)) {
    throw new DamagedDatabase('its version does not match its tables');
  }
  return version;
}

async function migrate(db: Database, version: number) {
  if (version === MIGRATIONS.length) return;
  await db.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await firstValue(transaction, `pragma user_version = ${MIGRATIONS.length}`);
  });
}

/** `beforeFirstUse` runs while the database is still empty, so a crash repeats it. */
export async function openDatabase(
  device: StorageDevice,
  beforeFirstUse: () => Promise<void>,
): Promise<Database> {
  const [error, opened] = await attempt(async () => {
    const db = connect(await device.openSql(await databaseName(device.files)));
    return { db, version: await soundVersion(db) };
  });
  if (error) {
    throw DAMAGE.test(error.message) && !(error instanceof Refusal)
      ? new DamagedDatabase('it cannot be read')
      : error;
  }
  const { db, version } = opened;
  await firstValue(db, 'pragma foreign_keys = on');
  if (version === 0) await beforeFirstUse();
  await migrate(db, version);
  return db;
}
