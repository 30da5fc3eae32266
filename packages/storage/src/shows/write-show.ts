import type { Show } from '@stagecue/models';
import { sql } from 'kysely';
import type { Database, Tables } from '../database/tables';

type Table = Exclude<keyof Tables, 'preferences'>;
interface Item {
  id: string;
}

// Rows travel as one JSON value: one statement, however many cues there are.
const eachOf = (values: readonly unknown[]) =>
  sql`json_each(${JSON.stringify(values)})`;

async function upsert(db: Database, table: Table, rows: readonly Item[]) {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const list = (part: (column: string) => unknown) =>
    sql.join(columns.map(part));
  await sql`insert into ${sql.table(table)} (${list((column) => sql.id(column))})
    select ${list((column) => sql`value ->> ${sql.lit(column)}`)}
    from ${eachOf(rows)} where true
    on conflict (id) do update
    set ${list((column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`)}`.execute(
    db,
  );
}

async function remove(db: Database, table: Table, ids: readonly string[]) {
  if (ids.length === 0) return;
  await sql`delete from ${sql.table(table)}
    where id in (select value from ${eachOf(ids)})`.execute(db);
}

/** Edits never change an item in place, so a changed item is a new object. */
function compare<T extends Item>(before: readonly T[], after: readonly T[]) {
  const unchanged = new Set(before);
  const kept = new Set(after.map(({ id }) => id));
  return {
    changed: after.filter((item) => !unchanged.has(item)),
    goneIds: before.map(({ id }) => id).filter((id) => !kept.has(id)),
  };
}

const scriptsOf = (show: Show | null) => (show?.script ? [show.script] : []);

/** Writes the difference between two states of a set, in one transaction. */
export function writeShow(db: Database, before: Show | null, after: Show) {
  const { scriptId, ...set } = after.set;
  const cuesBefore = before?.cues ?? [];
  const cues = compare(cuesBefore, after.cues);
  const markers = compare(before?.markers ?? [], after.markers);
  const scripts = compare(scriptsOf(before), scriptsOf(after));
  const assets = compare(
    Object.values(before?.assets ?? {}),
    Object.values(after.assets),
  );
  const order = new Map(after.cues.map((cue, index) => [cue.id, index]));
  const reordered = cuesBefore.some(({ id }, index) => order.get(id) !== index);

  return db.transaction().execute(async (db) => {
    await remove(db, 'markers', markers.goneIds);
    await remove(db, 'cues', cues.goneIds);
    await remove(db, 'scripts', scripts.goneIds);
    await upsert(db, 'sets', [set]);
    await upsert(
      db,
      'assets',
      assets.changed.map((asset) => ({ ...asset, setId: set.id })),
    );
    await upsert(db, 'scripts', scripts.changed);
    await upsert(
      db,
      'cues',
      cues.changed.map((cue) => ({ ...cue, order: order.get(cue.id) })),
    );
    await upsert(db, 'markers', markers.changed);
    await remove(db, 'assets', assets.goneIds);
    if (!reordered) return;
    await sql`update cues set "order" = place.key
      from ${eachOf([...order.keys()])} as place
      where cues.id = place.value and "order" != place.key`.execute(db);
  });
}
