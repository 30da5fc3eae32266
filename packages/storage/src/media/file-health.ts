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
import { encodingOf } from '../inspect-audio';
import type { MediaParts } from './copy-in';
import { extensionOf, FOLDERS, pagePath } from './paths';

const FILES_AT_ONCE = 32;
const MOST_PROBES_ALIKE = 3;

/** A quick look, by name alone. */
export async function storedMediaPaths(files: FileStore) {
  const names = await files.list(FOLDERS.media);
  return new Set(names.map((name) => `${FOLDERS.media}/${name}`));
}

async function readHeaders(files: FileStore, asset: AudioAsset) {
  const [, found] = await attempt(async () => {
    const file = await files.open(asset.localPath);
    if (!file) return 'audio-missing';
    return file.size === asset.sizeBytes ? encodingOf(file) : null;
  });
  return found ?? 'audio-unreadable';
}

/** Of files that are encoded alike, one that decodes speaks for the rest, and so do a few that all fail. */
async function refusedAmong({ canDecode }: MediaParts, paths: string[]) {
  for (const [index, path] of paths.slice(0, MOST_PROBES_ALIKE).entries()) {
    if (await canDecode(path)) return paths.slice(0, index);
  }
  return paths;
}

// Import probes every file, but a restored one may come from a device with other decoders.
async function audioHealth(parts: MediaParts, assets: AudioAsset[]) {
  const byPath = new Map(assets.map((asset) => [asset.localPath, asset]));
  const headers = await pLimit(FILES_AT_ONCE).map(
    [...byPath],
    async ([path, asset]) =>
      [path, await readHeaders(parts.device.files, asset)] as const,
  );
  const audio = new Map<string, AudioHealth>();
  const alike = new Map<string, { codec: string; paths: string[] }>();
  for (const [path, found] of headers) {
    audio.set(path, typeof found === 'string' ? found : 'ok');
    if (typeof found === 'string') continue;
    const key = `${extensionOf(path)} ${found.codec} ${found.layout}`;
    const group = alike.get(key) ?? { codec: found.codec, paths: [] };
    group.paths.push(path);
    alike.set(key, group);
  }
  const undecodable = new Map<string, string>();
  for (const { codec, paths } of alike.values()) {
    for (const path of await refusedAmong(parts, paths)) {
      undecodable.set(path, codec);
    }
  }
  return { audio, undecodable };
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
  const sounds = await audioHealth(parts, Object.values(assets));
  if (!script) return { ...sounds, script: 'ok', scriptBytes: 0 };
  const [, health] = await attempt(() => scriptHealth(parts, script));
  const [, file] = await attempt(() => files.open(script.localPath));
  return {
    ...sounds,
    script: health ?? 'script-missing',
    scriptBytes: file?.size ?? 0,
  };
}
