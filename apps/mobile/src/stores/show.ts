import {
  attempt,
  audioOf,
  type Cue,
  clamp,
  emptyShow,
  followPointer,
  mediaPaths,
  pointerAt,
  type Show,
  sourceOf,
} from '@stagecue/models';
import type { Sound } from '@stagecue/playback';
import { LIBRARY } from '@stagecue/sounds';
import { create } from 'zustand';
import { services } from './services';
import { endToast, reportingFailure } from './toast';

interface ShowState {
  isOpen: boolean;
  /** Kept after closing, so that a screen on its way out still has something to show. */
  show: Show;
  /** Runs ahead of `show.set.livePointer`: GO does not wait for the database. */
  pointer: number;
  missingPaths: ReadonlySet<string>;
}

const NO_SHOW = emptyShow({ id: '', name: '', createdAt: '', updatedAt: '' });

export const useShow = create<ShowState>(() => ({
  isOpen: false,
  show: NO_SHOW,
  pointer: 0,
  missingPaths: new Set(),
}));

export const currentShow = () => useShow.getState().show;
export const findCue = (cueId: string) =>
  currentShow().cues.find(({ id }) => id === cueId);
export const standbyOf = ({ show, pointer }: ShowState): Cue | undefined =>
  show.cues[pointer];

export const useCues = () => useShow(({ show }) => show.cues);
export const useLocked = () => useShow(({ show }) => show.set.locked);
export const useIsStandby = (cueId: string) =>
  useShow((state) => standbyOf(state)?.id === cueId);

export function soundOf(cue: Cue, show = currentShow()): Sound | null {
  const source = sourceOf(audioOf(show, cue), LIBRARY);
  return source && { cue, source };
}

export const useDurationMs = (cue: Cue) =>
  useShow(({ show }) => soundOf(cue, show)?.source.durationMs);

export const useLacksAudio = (cue: Cue) =>
  useShow(({ show, missingPaths }) => {
    const source = soundOf(cue, show)?.source;
    return !source || (source.type === 'file' && missingPaths.has(source.path));
  });

export function receiveCommit(next: Show) {
  const { isOpen, show, pointer } = useShow.getState();
  if (!isOpen || next.set.id !== show.set.id) return;
  useShow.setState({
    show: next,
    pointer:
      next.cues === show.cues
        ? pointer
        : followPointer(show.cues, pointer, next.cues),
  });
}

export async function findMissingFiles() {
  const paths = mediaPaths(currentShow());
  const [, stored] = await attempt(services.storage.storedMediaPaths);
  if (stored)
    useShow.setState({
      missingPaths: new Set(paths.filter((path) => !stored.has(path))),
    });
}

export function movePointer(to: number) {
  const { cues, set } = currentShow();
  const pointer = clamp(to, 0, cues.length);
  useShow.setState({ pointer });
  reportingFailure(() =>
    services.storage.shows.setStandby(set.id, cues[pointer]?.id ?? null),
  );
}

export const stepPointer = (by: number) =>
  movePointer(useShow.getState().pointer + by);

/** Without a cue, the pointer goes to the end. */
export const standBy = (cueId: string | undefined) =>
  movePointer(pointerAt(currentShow().cues, cueId ?? null));

export function setLocked(locked: boolean) {
  if (locked) endToast();
  return reportingFailure(() =>
    services.storage.shows.setLocked(currentShow().set.id, locked),
  );
}
