import {
  attempt,
  gradeShow,
  type LibrarySound,
  type Script,
  type Task,
} from '@stagecue/models';
import pLimit from 'p-limit';
import { type ExportOptions, exportBackup } from './backup/export-backup';
import { openBackup } from './backup/restore-backup';
import { openDatabase } from './database/open-database';
import type { PickedFile, StorageDevice } from './device';
import { examineFiles, storedMediaPaths } from './media/file-health';
import { importAudio } from './media/import-audio';
import { importCues } from './media/import-cues';
import { hasAllPages, importScript, redrawPages } from './media/import-script';
import { createMediaStore } from './media/media-store';
import { FOLDERS } from './media/paths';
import { createPreferences } from './preferences';
import { createShows } from './shows/shows';

export type Storage = Awaited<ReturnType<typeof openStorage>>;

/** Media with no database may be someone's only copy, so it moves where nothing clears it. */
async function rescueMedia({ files }: StorageDevice): Promise<number> {
  const names = await files.list(FOLDERS.media);
  for (const name of names) {
    await files.move(`${FOLDERS.media}/${name}`, `${FOLDERS.recovery}/${name}`);
  }
  return names.length;
}

export async function openStorage(device: StorageDevice) {
  let rescuedFiles = 0;
  const db = await openDatabase(device, async () => {
    rescuedFiles = await rescueMedia(device);
  });
  // Edits and file removals take turns, so a file never goes while an edit is claiming it.
  const inTurn = pLimit(1);
  const media = createMediaStore(db, device, inTurn);
  const shows = createShows({ db, media, inTurn, newId: device.newId });
  // A probe holds a decoder, and a phone has few to spare while a show is open.
  const probing = pLimit(1);
  async function canDecode(path: string) {
    const [error] = await attempt(() => probing(device.probeAudio, path));
    return !error;
  }
  const parts = { device, media, shows, canDecode };
  await attempt(media.clearLeftovers);

  return {
    rescuedFiles,
    shows,
    preferences: createPreferences(db),
    newId: device.newId,
    pickBytes: (name: string, bytes: Uint8Array): PickedFile => ({
      name,
      size: bytes.length,
      copyTo: (path) => device.files.write(path, bytes),
      discard() {},
    }),
    holdMedia: media.hold,
    storedMediaPaths: () => storedMediaPaths(device.files),
    importAudio: (picked: PickedFile, task?: Task) =>
      importAudio(parts, picked, task),
    importCues: (setId: string, files: readonly PickedFile[], task?: Task) =>
      importCues(parts, setId, files, task),
    importScript: (picked: PickedFile, task?: Task) =>
      importScript(parts, picked, task),
    hasAllPages: (script: Script) => hasAllPages(device.files, script),
    redrawPages: (script: Script, task: Task) =>
      redrawPages(parts, script, task),
    exportBackup: (setId: string, options: ExportOptions) =>
      exportBackup(parts, setId, options),
    openBackup: (picked: PickedFile, task?: Task) =>
      openBackup(parts, picked, task),

    async check(setId: string, library: readonly LibrarySound[]) {
      const show = await shows.read(setId);
      return gradeShow(show, await examineFiles(parts, show), library);
    },
  };
}
