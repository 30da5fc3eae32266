import { groupPins, pinsOnPages, playPinsByCue } from '@stagecue/models';
import { useMemo } from 'react';
import { useShow } from '@/stores/show';

/** Changes only with the pins or the script, not with the pointer or the lock. */
export function usePinned() {
  const markers = useShow(({ show }) => show.markers);
  const script = useShow(({ show }) => show.script);
  return useMemo(() => ({ markers, script }), [markers, script]);
}

export function usePinsByPage() {
  const pinned = usePinned();
  return useMemo(
    () => groupPins(pinsOnPages(pinned), (pin) => pin.page),
    [pinned],
  );
}

export function usePlayPinsByCue() {
  const pinned = usePinned();
  return useMemo(() => playPinsByCue(pinned), [pinned]);
}

export function useCuesById() {
  const cues = useShow(({ show }) => show.cues);
  return useMemo(() => new Map(cues.map((cue) => [cue.id, cue])), [cues]);
}
