/** Entry n takes a database from version n to n + 1. Never change a released entry. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table sets (
      id text primary key,
      name text not null,
      createdAt text not null,
      updatedAt text not null,
      locked integer not null,
      livePointer integer not null,
      view text not null default '{}'
    ) strict`,
    `create table assets (
      id text primary key,
      setId text not null references sets on delete cascade,
      fileName text not null,
      localPath text not null,
      mimeType text not null,
      sizeBytes integer not null,
      durationMs integer not null,
      sha256 text not null,
      importedAt text not null
    ) strict`,
    `create table cues (
      id text primary key,
      setId text not null references sets on delete cascade,
      "order" integer not null,
      number text not null,
      name text not null,
      kind text not null check (kind in ('ME', 'SE', 'BGM')),
      color text not null,
      sourceType text not null check (sourceType in ('file', 'library')),
      audioAssetId text references assets,
      libraryKey text,
      volume integer not null check (volume between 0 and 100),
      fadeInSec real not null check (fadeInSec between 0 and 10),
      fadeOutSec real not null check (fadeOutSec between 0 and 10),
      loop integer not null,
      onPad integer not null,
      notes text not null
    ) strict`,
    `create table scripts (
      id text primary key,
      setId text not null unique references sets on delete cascade,
      fileName text not null,
      localPath text not null,
      pageCount integer not null,
      pageShapes text not null,
      sha256 text not null
    ) strict`,
    `create table markers (
      id text primary key,
      scriptId text not null references scripts on delete cascade,
      cueId text not null references cues on delete cascade,
      page integer not null check (page >= 1),
      x real not null check (x between 0 and 1),
      y real not null check (y between 0 and 1),
      action text not null check (action in ('play', 'stop')),
      inTray integer not null
    ) strict`,
    'create table preferences (key text primary key, value text not null) strict',
    'create index assets_by_set on assets (setId)',
    'create index assets_by_path on assets (localPath)',
    'create index cues_by_set on cues (setId, "order")',
    'create index cues_by_asset on cues (audioAssetId)',
    'create index markers_by_script on markers (scriptId)',
    'create index markers_by_cue on markers (cueId)',
  ],
];
