import type { Edit } from './edits';
import { isOnPage } from './pins';
import { Refusal } from './result';
import type { Marker, Script } from './schemas';

/** `by` pages were inserted (or, below zero, removed) after a page of the old draft. */
export interface PageShift {
  afterPage: number;
  by: number;
}

export type ScriptFile = Omit<Script, 'id' | 'setId'>;

const onPage = (fraction: number) => Math.min(1, Math.max(0, fraction));

/** Places a new pin, or moves the one with this id. */
export const putPin =
  (pin: Omit<Marker, 'scriptId'>): Edit =>
  (show) => {
    const { script } = show;
    if (!script) throw new Refusal('Attach a script first.');
    if (!pin.inTray && (pin.page < 1 || pin.page > script.pageCount)) {
      throw new Refusal(`The script has pages 1 to ${script.pageCount}.`);
    }
    const marker = {
      ...pin,
      scriptId: script.id,
      x: onPage(pin.x),
      y: onPage(pin.y),
    };
    const others = show.markers.filter(({ id }) => id !== pin.id);
    return { ...show, markers: [...others, marker] };
  };

export const deletePin =
  (pinId: string): Edit =>
  (show) => ({
    ...show,
    markers: show.markers.filter(({ id }) => id !== pinId),
  });

/** Where an old page is in the new draft; null when it was removed. */
export function shiftPage(page: number, shifts: readonly PageShift[]) {
  const earlier = shifts.filter(({ afterPage }) => page > afterPage);
  if (earlier.some(({ afterPage, by }) => page <= afterPage - by)) return null;
  let moved = page;
  // A page that two removals both name is removed once.
  let removedTo = 0;
  for (const shift of earlier.sort((a, b) => a.afterPage - b.afterPage)) {
    if (shift.by > 0) {
      moved += shift.by;
      continue;
    }
    const from = Math.max(removedTo, shift.afterPage);
    removedTo = Math.max(from, shift.afterPage - shift.by);
    moved -= removedTo - from;
  }
  return moved;
}

/** A pin whose page is gone waits in the tray; none is dropped or guessed. */
export const replaceScript =
  (file: ScriptFile, newId: string, shifts: readonly PageShift[] = []): Edit =>
  (show) => {
    const oldPageCount = show.script?.pageCount ?? 0;
    const markers = show.markers.map((marker) => {
      const page = isOnPage(marker, oldPageCount)
        ? shiftPage(marker.page, shifts)
        : null;
      if (page === null || page < 1 || page > file.pageCount) {
        return { ...marker, inTray: true };
      }
      return page === marker.page ? marker : { ...marker, page };
    });
    const id = show.script?.id ?? newId;
    return { ...show, markers, script: { ...file, id, setId: show.set.id } };
  };

export const removeScript: Edit = (show) => ({ ...show, script: null });
