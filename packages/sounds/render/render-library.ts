import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LIBRARY } from '../src/library';
import { Random } from './dsp/random';
import { master } from './master';
import type { Recipe } from './recipe';
import { explosion, gunshot, punch, sword } from './recipes/action';
import { applause } from './recipes/applause';
import { birdsong } from './recipes/birdsong';
import { cheering } from './recipes/cheering';
import {
  doorbell,
  doorKnock,
  drumRoll,
  footsteps,
  openingBuzzer,
  phoneBell,
} from './recipes/indoors';
import { rain, thunder, waves, wind } from './recipes/weather';
import { loadRecordings } from './recordings';
import { encodeWav } from './wav';

export const PACKAGE_FOLDER = fileURLToPath(new URL('..', import.meta.url));

const RECIPES: Record<string, Recipe> = {
  applause,
  cheering,
  footsteps,
  thunder,
  rain,
  wind,
  waves,
  birdsong,
  'phone-bell': phoneBell,
  doorbell,
  'door-knock': doorKnock,
  sword,
  punch,
  gunshot,
  explosion,
  'opening-buzzer': openingBuzzer,
  'drum-roll': drumRoll,
};

/** Covers all that decides the sound: this code, the catalogue and the pinned recordings. */
function fingerprintOfSources(): string {
  const code = readdirSync(join(PACKAGE_FOLDER, 'render'), { recursive: true })
    .map((name) => `render/${name}`)
    .filter((path) => path.endsWith('.ts'))
    .sort();
  const hash = createHash('sha256');
  for (const path of [...code, 'src/library.ts', 'package.json']) {
    hash.update(readFileSync(join(PACKAGE_FOLDER, path)));
  }
  return hash.digest('hex');
}

/** Writes each sound to its `assetPath` under `root`. Returns false if they were up to date. */
export async function renderLibrary(root: string): Promise<boolean> {
  const stampPath = join(root, 'rendered', 'fingerprint');
  const fingerprint = fingerprintOfSources();
  const isCurrent =
    existsSync(stampPath) &&
    readFileSync(stampPath, 'utf8') === fingerprint &&
    LIBRARY.every(({ assetPath }) => existsSync(join(root, assetPath)));
  if (isCurrent) return false;

  // The stamp is absent while files change, so an interrupted run is redone.
  rmSync(stampPath, { force: true });
  mkdirSync(join(root, 'rendered'), { recursive: true });
  const recordings = await loadRecordings();
  for (const sound of LIBRARY) {
    const { key, durationMs, assetPath } = sound;
    const recipe = RECIPES[key];
    if (!recipe) throw new Error(`No recipe makes "${key}".`);
    const seconds = durationMs / 1000;
    const raw = recipe({ seconds, random: new Random(key), recordings });
    writeFileSync(join(root, assetPath), encodeWav(master(raw, sound)));
  }
  writeFileSync(stampPath, fingerprint);
  return true;
}
