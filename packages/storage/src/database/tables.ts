import type {
  AudioAsset,
  Cue,
  Marker,
  Script,
  SoundSet,
} from '@stagecue/models';
import type { Generated, Kysely } from 'kysely';

/** SQLite keeps a boolean as 0 or 1. */
type Row<T> = { [K in keyof T]: T[K] extends boolean ? number : T[K] };

export interface Tables {
  sets: Row<Omit<SoundSet, 'scriptId'>> & { view: Generated<string> };
  assets: AudioAsset & { setId: string };
  cues: Row<Cue> & { order: number };
  scripts: Omit<Script, 'pageShapes'> & { pageShapes: string };
  markers: Row<Marker>;
  preferences: { key: string; value: string };
}

export type Database = Kysely<Tables>;
