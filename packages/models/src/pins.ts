import type { Cue, Marker, Show } from './schemas';

type Pinned = Pick<Show, 'markers' | 'script'>;

export const isOnPage = (marker: Marker, pageCount: number) =>
  !marker.inTray && marker.page <= pageCount;

const readingOrder = (a: Marker, b: Marker) =>
  a.page - b.page || a.y - b.y || a.x - b.x;

export const pinsOnPages = ({ markers, script }: Pinned): Marker[] =>
  markers
    .filter((marker) => isOnPage(marker, script?.pageCount ?? 0))
    .sort(readingOrder);

export const pinsInTray = ({ markers, script }: Pinned): Marker[] =>
  markers
    .filter((marker) => !isOnPage(marker, script?.pageCount ?? 0))
    .sort(readingOrder);

export function groupPins<Key>(
  pins: readonly Marker[],
  keyOf: (pin: Marker) => Key,
): Map<Key, Marker[]> {
  const groups = new Map<Key, Marker[]>();
  for (const pin of pins) {
    const group = groups.get(keyOf(pin)) ?? [];
    groups.set(keyOf(pin), group);
    group.push(pin);
  }
  return groups;
}

/** Each placed cue's play pins in reading order. A stop pin does not place a cue. */
export const playPinsByCue = (show: Pinned) =>
  groupPins(
    pinsOnPages(show).filter((pin) => pin.action === 'play'),
    (pin) => pin.cueId,
  );

/** Looks onward from `afterId`, then from the top. */
export function nextUnplacedCue(show: Show, afterId?: string): Cue | undefined {
  const placed = playPinsByCue(show);
  const start = show.cues.findIndex((cue) => cue.id === afterId) + 1;
  return [...show.cues.slice(start), ...show.cues.slice(0, start)].find(
    (cue) => cue.id !== afterId && !placed.has(cue.id),
  );
}

/** The first cue to play from the top of `page` onward. */
export const firstCueFromPage = (show: Pinned, page: number) =>
  pinsOnPages(show).find((pin) => pin.action === 'play' && pin.page >= page)
    ?.cueId;

// Pins this close in height share a line, where any order is fine.
const SAME_LINE = 0.02;

/**
 * The fewest cues whose first pins break the running order: those outside the
 * longest run that is in order. One stray pin flags itself, not all after it.
 */
export function cuesOutOfOrder(show: Pinned & Pick<Show, 'cues'>): Set<string> {
  interface Link {
    cueId: string;
    position: number;
    previous?: Link;
  }
  const pins = playPinsByCue(show);
  const runEnds: Link[] = [];
  const stray = new Set<string>();
  for (const cue of show.cues) {
    const pin = pins.get(cue.id)?.[0];
    if (!pin) continue;
    const position = pin.page * 2 + pin.y;
    let length = runEnds.length;
    while ((runEnds[length - 1]?.position ?? 0) > position + SAME_LINE) {
      length -= 1;
    }
    runEnds[length] = {
      cueId: cue.id,
      position,
      previous: runEnds[length - 1],
    };
    stray.add(cue.id);
  }
  for (let link = runEnds.at(-1); link; link = link.previous) {
    stray.delete(link.cueId);
  }
  return stray;
}
