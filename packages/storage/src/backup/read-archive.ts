import {
  attempt,
  Cancelled,
  formatBytes,
  isDiskFull,
  LIMITS,
  Refusal,
  type Task,
} from '@stagecue/models';
import type { StorageDevice, ZipEntry } from '../device';
import { MANIFEST_NAME, type Manifest, readManifest } from './manifest';

export interface Archive {
  manifest: Manifest;
  /** By name within the manifest's folder. */
  entries: ReadonlyMap<string, ZipEntry>;
}

// Explorer's older zips use backslashes.
const partsOf = (name: string) => name.split(/[\\/]/);

function refuseIfOutside(name: string) {
  if (!/^([\\/]|[a-z]:)/i.test(name) && !partsOf(name).includes('..')) return;
  throw new Refusal(`The path "${name}" leaves the backup's folder.`);
}

export const checksumRefusal = (item: string) =>
  new Refusal(
    `Checksum mismatch: "${item}" was changed or damaged after export.`,
  );

export function refuseIfLarge(item: string, size: number, limitBytes: number) {
  if (size <= limitBytes) return;
  throw new Refusal(
    `"${item}" is larger than the limit of ${formatBytes(limitBytes)}.`,
  );
}

/** A changed byte can fail the zip's own CRC before our hash sees it. */
export async function extract(
  entry: ZipEntry,
  item: string,
  path: string,
  task: Task,
) {
  const [error] = await attempt(() => entry.extractTo(path, task));
  if (!error) return;
  throw error instanceof Cancelled || isDiskFull(error)
    ? error
    : checksumRefusal(item);
}

/** Finds the manifest even when Finder or Explorer has wrapped it in a folder. */
export async function readArchive(
  { zip, files }: StorageDevice,
  archivePath: string,
  scratchPath: string,
): Promise<Archive> {
  const [unreadable, all] = await attempt(() => zip.entries(archivePath));
  if (unreadable) {
    // zip.js rejects such a path itself, and names it.
    if ('filename' in unreadable) refuseIfOutside(String(unreadable.filename));
    throw new Refusal(
      'This is not a backup: it is not a zip file, or it is cut short.',
    );
  }
  for (const { name } of all) refuseIfOutside(name);
  const manifests = all.filter((entry) => {
    const parts = partsOf(entry.name);
    return parts.at(-1) === MANIFEST_NAME && !parts.includes('__MACOSX');
  });
  const [found, another] = manifests;
  if (!found)
    throw new Refusal(`This is not a backup: it has no ${MANIFEST_NAME}.`);
  if (another) {
    throw new Refusal(
      `This zip holds more than one ${MANIFEST_NAME}. Zip one backup at a time.`,
    );
  }
  refuseIfLarge(MANIFEST_NAME, found.size, LIMITS.manifestBytes);
  await extract(found, MANIFEST_NAME, scratchPath, {});
  const file = await files.open(scratchPath);
  if (!file) throw checksumRefusal(MANIFEST_NAME);
  refuseIfLarge(MANIFEST_NAME, file.size, LIMITS.manifestBytes);

  const folder = found.name.slice(0, -MANIFEST_NAME.length);
  return {
    manifest: readManifest(await file.read(0, file.size)),
    entries: new Map(
      all
        .filter(({ name }) => name.startsWith(folder))
        .map((entry) => [entry.name.slice(folder.length), entry]),
    ),
  };
}
