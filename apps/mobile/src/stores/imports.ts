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

function announce(report: ImportReport, fileCount: number) {
  const { importedPaths, failures, stoppedBy } = report;
  if (stoppedBy) {
    return showToast({
      tone: 'caution',
      message: `Import stopped with ${importedPaths.length} of ${countOf(fileCount, 'file')} added. ${stoppedBy}`,
    });
  }
  // The failures, or an Undo on offer, matter more than this news.
  if (failures.length > 0 || useToast.getState().toast?.undo) return;
  if (importedPaths.length === 0) return;
  showToast({
    tone: 'live',
    message: `Imported ${countOf(importedPaths.length, 'cue')}.`,
  });
}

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
    const report = await services.storage.importCues(setId, files, task);
    update({ failures: report.failures });
    refreshPlayers(report.importedPaths);
    announce(report, files.length);
    await Promise.all([findMissingFiles(), refreshSets()]);
  });
  if (!finished) update(IDLE);
}
