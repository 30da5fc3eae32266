import { countOf } from '@stagecue/models';
import type { ImportReport, PickedFile } from '@stagecue/storage';
import { create } from 'zustand';
import { refreshPlayers } from './readiness';
import { services } from './services';
import { refreshSets } from './sets';
import { currentShow, findMissingFiles, useShow } from './show';
import { reportingFailure, showToast, useToast } from './toast';

interface ImportState {
  running?: { total: number; fraction: number; cancel(): void };
  failures?: ImportReport['failures'];
}

/** By set, because an import goes on when its set is left. */
const useImports = create<Record<string, ImportState>>(() => ({}));

const IDLE: ImportState = {};

export function useImport() {
  const setId = useShow(({ show }) => show.set.id);
  return useImports((imports) => imports[setId] ?? IDLE);
}

export const dismissImportFailures = () =>
  useImports.setState({ [currentShow().set.id]: IDLE });

export async function importAsCues(files: readonly PickedFile[]) {
  const setId = currentShow().set.id;
  const update = (state: ImportState) =>
    useImports.setState({ [setId]: state });
  const abort = new AbortController();
  const running = {
    total: files.length,
    fraction: 0,
    cancel: () => abort.abort(),
  };
  let shown = 0;
  function onProgress(fraction: number) {
    if (fraction - shown < 0.01) return;
    shown = fraction;
    update({ running: { ...running, fraction } });
  }
  update({ running });
  const finished = await reportingFailure(async () => {
    const task = { signal: abort.signal, onProgress };
    const { importedPaths, failures } = await services.storage.importCues(
      setId,
      files,
      task,
    );
    update({ failures });
    refreshPlayers(importedPaths);
    // The failures, or an Undo on offer, matter more than this news.
    const hasTheFloor =
      failures.length === 0 && !useToast.getState().toast?.undo;
    if (importedPaths.length > 0 && hasTheFloor) {
      showToast({
        tone: 'live',
        message: `Imported ${countOf(importedPaths.length, 'cue')}.`,
      });
    }
    await Promise.all([findMissingFiles(), refreshSets()]);
  });
  if (!finished) update(IDLE);
}
