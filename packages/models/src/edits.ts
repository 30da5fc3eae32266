import { LIMITS } from './limits';
import { followPointer } from './pointer';
import { Refusal } from './result';
import type { Show } from './schemas';

/** A change to a set. It may leave loose ends: `applyEdit` ties them up. */
export type Edit = (show: Show) => Show;

function keep<T>(items: readonly T[], test: (item: T) => boolean) {
  return items.every(test) ? items : items.filter(test);
}

export function refuseIfTooManyCues(count: number) {
  if (count <= LIMITS.cuesInSet) return;
  throw new Refusal(`A set can hold up to ${LIMITS.cuesInSet} cues.`);
}

/** Every edit passes through here, so no edit can strand a pin, an asset or the pointer. */
export function applyEdit(before: Show, edit: Edit): Show {
  const after = edit(before);
  if (after === before) return before;
  refuseIfTooManyCues(after.cues.length);
  const cueIds = new Set(after.cues.map((cue) => cue.id));
  const assetIds = new Set(after.cues.map((cue) => cue.audioAssetId));
  const scriptId = after.script?.id ?? null;
  const livePointer = followPointer(
    before.cues,
    before.set.livePointer,
    after.cues,
  );
  return {
    ...after,
    set: { ...after.set, scriptId, livePointer },
    assets: Object.fromEntries(
      Object.entries(after.assets).filter(([id]) => assetIds.has(id)),
    ),
    markers: keep(
      after.markers,
      (marker) => cueIds.has(marker.cueId) && marker.scriptId === scriptId,
    ),
  };
}

type SetIdentity = Pick<Show['set'], 'id' | 'name' | 'createdAt' | 'updatedAt'>;

export const emptyShow = (set: SetIdentity): Show => ({
  set: { ...set, locked: false, scriptId: null, livePointer: 0 },
  cues: [],
  assets: {},
  script: null,
  markers: [],
});

/** The same content under fresh ids, unlocked and at the top. */
export function copyShow(
  show: Show,
  set: SetIdentity,
  newId: () => string,
): Show {
  const ids = new Map<string, string>();
  function fresh(id: string) {
    const copy = ids.get(id) ?? newId();
    ids.set(id, copy);
    return copy;
  }
  const script = show.script && {
    ...show.script,
    id: fresh(show.script.id),
    setId: set.id,
  };
  return {
    set: {
      ...set,
      locked: false,
      livePointer: 0,
      scriptId: script?.id ?? null,
    },
    script,
    cues: show.cues.map((cue) => ({
      ...cue,
      id: fresh(cue.id),
      setId: set.id,
      audioAssetId: cue.audioAssetId && fresh(cue.audioAssetId),
    })),
    assets: Object.fromEntries(
      Object.values(show.assets).map((asset) => [
        fresh(asset.id),
        { ...asset, id: fresh(asset.id) },
      ]),
    ),
    markers: show.markers.map((marker) => ({
      ...marker,
      id: fresh(marker.id),
      scriptId: fresh(marker.scriptId),
      cueId: fresh(marker.cueId),
    })),
  };
}

/** Every stored file that a set refers to. */
export const mediaPaths = (show: Pick<Show, 'assets' | 'script'>): string[] =>
  [...Object.values(show.assets), ...(show.script ? [show.script] : [])].map(
    (file) => file.localPath,
  );
