import {
  attempt,
  Cancelled,
  cueLabel,
  formatBytes,
  LIMITS,
  mediaPaths,
  onFailure,
  Refusal,
  type Show,
  stepOf,
  stopIfCancelled,
  type Task,
} from '@stagecue/models';
import type { ShowParts } from '../media/import-cues';
import { baseName, FOLDERS } from '../media/paths';
import { MANIFEST_NAME, writeManifest } from './manifest';

// A share sheet returns before the receiver has read the file.
const EXPORT_KEPT_MS = 10 * 60_000;

export interface ExportOptions extends Task {
  appVersion: string;
  /** Asks whether to go on without these missing or damaged items. */
  mayOmit(items: string[]): Promise<boolean>;
}

interface ExportedBackup {
  path: string;
  fileName: string;
}

function fileNameFor({ set }: Show) {
  const plain = set.name.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  // File systems count bytes, and allow 255.
  const short = [...plain].slice(0, 50).join('') || 'Sound set';
  return `${short} ${new Date().toISOString().slice(0, 10)}.zip`;
}

function itemsUsing(show: Show, paths: ReadonlySet<string>) {
  const cues = show.cues
    .filter((cue) =>
      paths.has(show.assets[cue.audioAssetId ?? '']?.localPath ?? ''),
    )
    .map((cue) => `Cue ${cueLabel(cue)}`);
  const { script } = show;
  return script && paths.has(script.localPath)
    ? [...cues, `Script ${script.fileName}`]
    : cues;
}

// A damaged file would make a backup that no restore accepts, so each is hashed first.
async function sizeIntactFiles(
  { device, media }: ShowParts,
  show: Show,
  task: Task,
) {
  const stored = [
    ...Object.values(show.assets),
    ...(show.script ? [show.script] : []),
  ];
  const hashes = [
    ...new Map(stored.map((file) => [file.localPath, file.sha256])),
  ];
  const sizes = new Map<string, number>();
  for (const [index, [path, sha256]] of hashes.entries()) {
    const step = stepOf(
      task,
      index / hashes.length,
      (index + 1) / hashes.length,
    );
    const [, intact] = await attempt(() => media.isIntact(path, sha256, step));
    stopIfCancelled(task);
    const file = intact && (await device.files.open(path));
    if (file) sizes.set(path, file.size);
    step.onProgress?.(1);
  }
  return sizes;
}

async function clearOldExports({ device: { files } }: ShowParts) {
  for (const name of await files.list(FOLDERS.exports)) {
    if (Date.now() - Number.parseInt(name, 10) < EXPORT_KEPT_MS) continue;
    await files.remove(`${FOLDERS.exports}/${name}`);
  }
}

async function pack(parts: ShowParts, show: Show, options: ExportOptions) {
  const { device, media } = parts;
  const sizes = await sizeIntactFiles(parts, show, stepOf(options, 0, 0.4));
  const omitted = new Set(mediaPaths(show).filter((path) => !sizes.has(path)));
  if (omitted.size > 0 && !(await options.mayOmit(itemsUsing(show, omitted)))) {
    throw new Cancelled('Cancelled');
  }
  const manifest = writeManifest(show, omitted, options.appVersion);
  if (manifest.length > LIMITS.manifestBytes) {
    throw new Refusal(
      `This set's cues and pins are past the backup limit of ${formatBytes(LIMITS.manifestBytes)}.`,
    );
  }
  await clearOldExports(parts);
  await media.needSpace(
    [...sizes.values()].reduce((a, b) => a + b, manifest.length),
  );

  const folder = `${FOLDERS.exports}/${Date.now()}-${device.newId()}`;
  const path = `${folder}/backup.zip`;
  const manifestPath = `${folder}/${MANIFEST_NAME}`;
  const contents = new Map([[manifestPath, manifest.length], ...sizes]);
  async function writeArchive() {
    await device.files.write(manifestPath, manifest);
    await device.zip.pack([...contents.keys()], path, stepOf(options, 0.4, 1));
    stopIfCancelled(options);
    // iOS reports success even when an entry could not be written.
    const entries = await device.zip.entries(path);
    const written = new Map(entries.map(({ name, size }) => [name, size]));
    for (const [source, size] of contents) {
      if (written.get(baseName(source)) === size) continue;
      throw new Refusal(
        'The backup could not be written whole. Storage may be full.',
      );
    }
    await device.files.remove(manifestPath);
  }
  await onFailure(writeArchive, () => device.files.remove(folder));
  return { path, fileName: fileNameFor(show) };
}

export async function exportBackup(
  parts: ShowParts,
  setId: string,
  options: ExportOptions,
): Promise<ExportedBackup> {
  const show = await parts.shows.read(setId);
  const release = parts.media.hold(mediaPaths(show));
  return pack(parts, show, options).finally(release);
}
