/** The cue at each place in the playing strip; null where one has just ended. */
export type StopSlots = readonly (string | null)[];

/**
 * Keeps every stop button where it is. A new voice takes a vacated place only
 * when no finger is on the strip, so a press meant for one sound never lands on another.
 */
export function holdSlots(
  slots: StopSlots,
  cueIds: readonly string[],
  touched: boolean,
): StopSlots {
  const held = slots.map((id) => (id && cueIds.includes(id) ? id : null));
  for (const id of cueIds.filter((id) => !held.includes(id))) {
    const vacant = touched ? -1 : held.indexOf(null);
    held[vacant < 0 ? held.length : vacant] = id;
  }
  return held;
}

export const closeGaps = (slots: StopSlots): StopSlots =>
  slots.filter((id) => id !== null);
