import {
  type CueAudio,
  cueNameFromFile,
  kindForDuration,
  newCueSettings,
} from './cues';
import type { Edit } from './edits';
import { nextWholeNumber, numberAfter } from './numbering';
import { Refusal } from './result';
import {
  type AudioAsset,
  type Cue,
  type CueSettings,
  cueSettingsSchema,
  type Show,
} from './schemas';

export interface CueDraft {
  id: string;
  settings: CueSettings;
  audio: CueAudio;
}

function inserted<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function placeOf(show: Show, cueId: string): number {
  const index = show.cues.findIndex((cue) => cue.id === cueId);
  if (index < 0) throw new Refusal('That cue has been deleted.');
  return index;
}

/** Updates the cue where it stands, or adds it after `afterId`, or else last. */
export const saveCue =
  ({ id, settings, audio }: CueDraft, afterId?: string): Edit =>
  (show) => {
    const asset = audio?.type === 'file' ? audio.asset : null;
    const cue: Cue = {
      ...cueSettingsSchema.validateSync(settings, { stripUnknown: true }),
      id,
      setId: show.set.id,
      sourceType: audio?.type ?? 'file',
      audioAssetId: asset?.id ?? null,
      libraryKey: audio?.type === 'library' ? audio.key : null,
    };
    const assets = asset ? { ...show.assets, [asset.id]: asset } : show.assets;
    if (show.cues.some((other) => other.id === id)) {
      const cues = show.cues.map((other) => (other.id === id ? cue : other));
      return { ...show, assets, cues };
    }
    const index = afterId ? placeOf(show, afterId) + 1 : show.cues.length;
    return { ...show, assets, cues: inserted(show.cues, index, cue) };
  };

export const addImportedCue =
  (id: string, asset: AudioAsset): Edit =>
  (show) => {
    const settings = {
      ...newCueSettings(
        nextWholeNumber(show.cues),
        kindForDuration(asset.durationMs),
      ),
      name: cueNameFromFile(asset.fileName),
    };
    return saveCue({ id, settings, audio: { type: 'file', asset } })(show);
  };

export const duplicateCue =
  (cueId: string, copyId: string): Edit =>
  (show) => {
    const index = placeOf(show, cueId);
    const copy = { id: copyId, number: numberAfter(show.cues, index) };
    const cues = show.cues.flatMap((cue) =>
      cue.id === cueId ? [cue, { ...cue, ...copy }] : [cue],
    );
    return { ...show, cues };
  };

export const moveCue =
  (cueId: string, toIndex: number): Edit =>
  (show) => {
    const from = placeOf(show, cueId);
    const cue = show.cues[from];
    if (!cue || from === toIndex) return show;
    const others = show.cues.filter((other) => other !== cue);
    return { ...show, cues: inserted(others, Math.max(0, toIndex), cue) };
  };

export const restyleCues =
  (
    cueIds: ReadonlySet<string>,
    style: Partial<Pick<Cue, 'color' | 'kind'>>,
  ): Edit =>
  (show) => ({
    ...show,
    cues: show.cues.map((cue) =>
      cueIds.has(cue.id) ? { ...cue, ...style } : cue,
    ),
  });

export const deleteCues =
  (cueIds: ReadonlySet<string>): Edit =>
  (show) => ({ ...show, cues: show.cues.filter(({ id }) => !cueIds.has(id)) });

/** Puts deleted cues back with their pins and audio, and keeps what changed since. */
export const restoreCues =
  (before: Show, cueIds: ReadonlySet<string>): Edit =>
  (show) => {
    const cues = [...show.cues];
    before.cues.forEach((cue, index) => {
      if (cueIds.has(cue.id)) cues.splice(index, 0, cue);
    });
    const pins = before.markers.filter((marker) => cueIds.has(marker.cueId));
    return {
      ...show,
      cues,
      assets: { ...before.assets, ...show.assets },
      markers: [...show.markers, ...pins],
    };
  };

function withNumbers(show: Show, pick: (cue: Cue, index: number) => string) {
  const cues = show.cues.map((cue, index) => {
    const number = pick(cue, index);
    return number === cue.number ? cue : { ...cue, number };
  });
  return { ...show, cues };
}

export const renumberCues: Edit = (show) =>
  withNumbers(show, (_, index) => String(index + 1));

export const restoreNumbers =
  (before: Show): Edit =>
  (show) => {
    const numbers = new Map(before.cues.map((cue) => [cue.id, cue.number]));
    return withNumbers(show, (cue) => numbers.get(cue.id) ?? cue.number);
  };
