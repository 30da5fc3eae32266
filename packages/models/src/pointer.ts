import type { Cue } from './schemas';

/** Null means "End of cues". */
export function pointerAt(cues: readonly Cue[], cueId: string | null): number {
  const index = cues.findIndex((cue) => cue.id === cueId);
  return index < 0 ? cues.length : index;
}

/**
 * Where the pointer belongs once the cues have changed: on its cue, or on the
 * next one that survived. From the end, it takes up a cue added at the end.
 */
export function followPointer(
  before: readonly Cue[],
  pointer: number,
  after: readonly Cue[],
): number {
  const places = new Map(after.map((cue, index) => [cue.id, index]));
  const standby = before.slice(pointer).find((cue) => places.has(cue.id));
  if (standby) return places.get(standby.id) ?? 0;
  return before.reduce(
    (end, cue) => Math.max(end, (places.get(cue.id) ?? -1) + 1),
    0,
  );
}
