import {
  type AudioAsset,
  type AudioHealth,
  attempt,
  type FileHealth,
  type Script,
  type ScriptHealth,
  type Show,
} from '@stagecue/models';
import pLimit from 'p-limit';
import type { FileStore } from '../device';
import { looksLikeAudio } from '../inspect-audio';
import type { MediaParts } from './copy-in';
import { FOLDERS, pagePath } from './paths';

const FILES_AT_ONCE = 32;

/** A quick look, by name alone. */
export async function storedMediaPaths(files: FileStore) {
  const names = await files.list(FOLDERS.media);
  return new Set(names.map((name) => `${FOLDERS.media}/${name}`));
}

async function audioHealth(files: FileStore, asset: AudioAsset) {
  const [error, health] = await attempt(async (): Promise<AudioHealth> => {
    const file = await files.open(asset.localPath);
    if (!file) return 'audio-missing';
    const whole = file.size === asset.sizeBytes && (await looksLikeAudio(file));
    return whole ? 'ok' : 'audio-unreadable';
  });
  return error ? 'audio-unreadable' : health;
}

// The hash stands in for the page count: a script is never parsed while sound may play.
async function scriptHealth(
  { device: { files }, media }: MediaParts,
  script: Script,
): Promise<ScriptHealth> {
  if (!(await files.open(script.localPath))) return 'script-missing';
  if (!(await media.isIntact(script.localPath, script.sha256))) {
    return 'script-changed';
  }
  const pages = await pLimit(FILES_AT_ONCE).map(script.pageShapes, (_, index) =>
    files.open(pagePath(script.localPath, index + 1)),
  );
  return pages.every((page) => page?.size) ? 'ok' : 'pages-missing';
}

export async function examineFiles(
  parts: MediaParts,
  { assets, script }: Show,
): Promise<FileHealth> {
  const { files } = parts.device;
  const byPath = new Map(
    Object.values(assets).map((asset) => [asset.localPath, asset]),
  );
  const audio = new Map(
    await pLimit(FILES_AT_ONCE).map(
      [...byPath],
      async ([path, asset]) => [path, await audioHealth(files, asset)] as const,
    ),
  );
  if (!script) return { audio, script: 'ok', scriptBytes: 0 };
  const [, health] = await attempt(() => scriptHealth(parts, script));
  const [, file] = await attempt(() => files.open(script.localPath));
  return {
    audio,
    script: health ?? 'script-missing',
    scriptBytes: file?.size ?? 0,
  };
}
