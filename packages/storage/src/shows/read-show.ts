import { Refusal, type Show } from '@stagecue/models';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface SetSummary {
  id: string;
  name: string;
  updatedAt: string;
  locked: boolean;
  cueCount: number;
  pinCount: number;
  hasScript: boolean;
}

/** Newest edit first. */
export async function readSummaries(db: Database): Promise<SetSummary[]> {
  const rows = await db
    .selectFrom('sets')
    .leftJoin('scripts', 'scripts.setId', 'sets.id')
    .select([
      'sets.id',
      'name',
      'updatedAt',
      'locked',
      'scripts.id as scriptId',
    ])
    .select([
      sql<number>`(select count(*) from cues where setId = sets.id)`.as(
        'cueCount',
      ),
      sql<number>`(select count(*) from markers where scriptId = scripts.id)`.as(
        'pinCount',
      ),
    ])
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(({ scriptId, ...row }) => ({
    ...row,
    locked: Boolean(row.locked),
    hasScript: scriptId !== null,
  }));
}

export async function readShow(db: Database, setId: string): Promise<Show> {
  const set = await db
    .selectFrom('sets')
    .select(['id', 'name', 'createdAt', 'updatedAt', 'locked', 'livePointer'])
    .where('id', '=', setId)
    .executeTakeFirst();
  if (!set) throw new Refusal('That set has been deleted.');
  const [cues, assets, script] = await Promise.all([
    db
      .selectFrom('cues')
      .selectAll()
      .where('setId', '=', setId)
      .orderBy('order')
      .execute(),
    db.selectFrom('assets').selectAll().where('setId', '=', setId).execute(),
    db
      .selectFrom('scripts')
      .selectAll()
      .where('setId', '=', setId)
      .executeTakeFirst(),
  ]);
  const scriptId = script?.id ?? null;
  const markers = await db
    .selectFrom('markers')
    .selectAll()
    .where('scriptId', '=', scriptId)
    .execute();
  return {
    set: { ...set, locked: Boolean(set.locked), scriptId },
    cues: cues.map(({ order, ...cue }) => ({
      ...cue,
      loop: Boolean(cue.loop),
      onPad: Boolean(cue.onPad),
    })),
    assets: Object.fromEntries(
      assets.map(({ setId, ...asset }) => [asset.id, asset]),
    ),
    script: script
      ? { ...script, pageShapes: JSON.parse(script.pageShapes) }
      : null,
    markers: markers.map((pin) => ({ ...pin, inTray: Boolean(pin.inTray) })),
  };
}
