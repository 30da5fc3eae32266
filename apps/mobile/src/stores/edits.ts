import {
  type Cue,
  countOf,
  cueLabel,
  deleteCues,
  type Edit,
  mediaPaths,
  moveCue,
  renumberCues,
  restoreCues,
  restoreNumbers,
  type Show,
} from '@stagecue/models';
import { services } from './services';
import { currentShow, standBy, standbyOf, useShow } from './show';
import { reportingFailure, showToast } from './toast';

/** Rejects on failure, for a form that shows the error itself. */
export const commitEdit = (edit: Edit) =>
  services.storage.shows.edit(currentShow().set.id, edit);

export const editShow = (edit: Edit) =>
  reportingFailure(() => commitEdit(edit));

interface UndoableEdit {
  message: string;
  edit: Edit;
  /** Reverses this edit alone, so whatever happened since is kept. */
  undo(before: Show): Edit;
  /** Files that the undo would need. */
  heldPaths?: readonly string[];
  quiet?: boolean;
  onUndone?(): void;
}

const standbyId = () => standbyOf(useShow.getState())?.id;

export async function editWithUndo({
  message,
  edit,
  undo,
  heldPaths = [],
  quiet,
  onUndone,
}: UndoableEdit) {
  const release = services.storage.holdMedia(heldPaths);
  const standbyBefore = standbyId();
  let before = currentShow();
  const done = await editShow((show) => {
    before = show;
    return edit(show);
  });
  const { isOpen, show } = useShow.getState();
  // The set may have been locked or left while the edit was being written.
  if (!done || !isOpen || show.set.locked) {
    release();
    return done;
  }
  const standbyAfter = standbyId();
  async function reverse() {
    const pointerUntouched = standbyId() === standbyAfter;
    if (!(await editShow(undo(before)))) return;
    if (pointerUntouched && standbyId() !== standbyBefore)
      standBy(standbyBefore);
    onUndone?.();
  }
  showToast({ tone: 'live', message, quiet, undo: reverse, onEnd: release });
  return true;
}

export function removeCues(cues: readonly Cue[]) {
  const cueIds = new Set(cues.map(({ id }) => id));
  const assetIds = new Set(cues.map(({ audioAssetId }) => audioAssetId));
  const assets = Object.entries(currentShow().assets).filter(([id]) =>
    assetIds.has(id),
  );
  const [only] = cues.length === 1 ? cues : [];
  return editWithUndo({
    message: `Deleted ${only ? `cue ${cueLabel(only)}` : countOf(cues.length, 'cue')}.`,
    edit: deleteCues(cueIds),
    undo: (before) => restoreCues(before, cueIds),
    heldPaths: mediaPaths({ assets: Object.fromEntries(assets), script: null }),
  });
}

export const reorderCue = (cue: Cue, toIndex: number) =>
  editWithUndo({
    message: `Moved cue ${cueLabel(cue)} to place ${toIndex + 1}.`,
    edit: moveCue(cue.id, toIndex),
    undo: ({ cues }) =>
      moveCue(
        cue.id,
        cues.findIndex(({ id }) => id === cue.id),
      ),
  });

export const renumber = () =>
  editWithUndo({
    message: 'Renumbered the cues from 1.',
    edit: renumberCues,
    undo: restoreNumbers,
  });
