import { useEffect } from 'react';
import { services } from './services';
import { findCue, soundOf, standbyOf, useShow } from './show';

const SETTLE_MS = 120;

// Most wanted first, after the standby cue.
const inView = { pins: [] as readonly string[], list: [] as readonly string[] };
type Place = keyof typeof inView;

let settling: ReturnType<typeof setTimeout> | undefined;

function prepare() {
  const state = useShow.getState();
  if (!state.isOpen) return;
  const afterStandby = state.show.cues[state.pointer + 1];
  const cueIds = new Set([
    standbyOf(state)?.id,
    ...inView.pins,
    afterStandby?.id,
    ...inView.list,
  ]);
  const sounds = [...cueIds].flatMap((cueId) => {
    const cue = cueId && findCue(cueId);
    const sound = cue && soundOf(cue);
    if (!sound) return [];
    return sound.source.type === 'file' &&
      state.missingPaths.has(sound.source.path)
      ? []
      : [sound];
  });
  services.engine.prepare(sounds);
}

function prepareAfter(delayMs: number) {
  clearTimeout(settling);
  settling = setTimeout(prepare, delayMs);
}

/** Has players made ready for these cues, once scrolling or page turning has settled. */
export function setCuesInView(place: Place, cueIds: readonly string[]) {
  inView[place] = cueIds;
  prepareAfter(SETTLE_MS);
}

/** Props for a FlashList of cues. */
export function useReadyList() {
  useEffect(() => () => setCuesInView('list', []), []);
  return READY_LIST;
}

const READY_LIST = {
  viewabilityConfig: { minimumViewTime: 0 },
  onViewableItemsChanged: ({
    viewableItems,
  }: {
    viewableItems: { item: { id: string } }[];
  }) =>
    setCuesInView(
      'list',
      viewableItems.flatMap(({ item }) => item?.id ?? []),
    ),
};

/** After an import, which may have repaired a file that a player failed on. */
export function refreshPlayers(paths: readonly string[]) {
  for (const path of paths) services.engine.forget(path);
  prepareAfter(SETTLE_MS);
}

export function watchReadiness() {
  useShow.subscribe((now, before) => {
    // Straight away, yet off the tap that moved the pointer.
    if (now.pointer !== before.pointer || now.isOpen !== before.isOpen)
      prepareAfter(0);
    else if (
      now.show.cues !== before.show.cues ||
      now.missingPaths !== before.missingPaths
    ) {
      prepareAfter(SETTLE_MS);
    }
  });
}
