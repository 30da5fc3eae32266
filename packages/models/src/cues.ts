import { clipText } from './fields';
import { foldText } from './format';
import { LIMITS } from './limits';
import type {
  AudioAsset,
  Cue,
  CueColor,
  CueKind,
  CueSettings,
  LibrarySound,
  Show,
  SoundSource,
} from './schemas';

const LONGEST_SE_MS = 30_000;
const KIND_COLORS: Record<CueKind, CueColor> = {
  ME: 'violet',
  SE: 'orange',
  BGM: 'cyan',
};

export type CueAudio =
  { type: 'file'; asset: AudioAsset } | { type: 'library'; key: string } | null;

export const kindDefaults = (kind: CueKind) => ({
  kind,
  color: KIND_COLORS[kind],
  fadeOutSec: kind === 'SE' ? 0 : 2,
});

export const newCueSettings = (
  number: string,
  kind: CueKind = 'SE',
): CueSettings => ({
  number,
  name: '',
  volume: 100,
  fadeInSec: 0,
  loop: false,
  onPad: false,
  notes: '',
  ...kindDefaults(kind),
});

export const kindForDuration = (durationMs: number): CueKind =>
  durationMs < LONGEST_SE_MS ? 'SE' : 'BGM';

export function cueNameFromFile(fileName: string): string {
  const stem = fileName.replace(/\.[a-z0-9]{2,4}$/i, '').trim();
  return (
    clipText((stem || fileName).normalize(), LIMITS.cueNameLength) || 'Cue'
  );
}

/** 2 before 10, as a person sorts them. */
export function inNaturalOrder<T extends { name: string }>(
  files: readonly T[],
): T[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const stem = (file: T) => foldText(cueNameFromFile(file.name));
  return [...files].sort((a, b) => compare(stem(a), stem(b)));
}

export function audioOf(show: Pick<Show, 'assets'>, cue: Cue): CueAudio {
  if (cue.libraryKey) return { type: 'library', key: cue.libraryKey };
  const asset = show.assets[cue.audioAssetId ?? ''];
  return asset ? { type: 'file', asset } : null;
}

export function sourceOf(
  audio: CueAudio,
  library: readonly LibrarySound[],
): SoundSource | null {
  if (!audio) return null;
  if (audio.type === 'file') {
    const { localPath: path, durationMs, sizeBytes } = audio.asset;
    return { type: 'file', path, durationMs, sizeBytes };
  }
  const sound = library.find(({ key }) => key === audio.key);
  return sound ? { ...audio, durationMs: sound.durationMs } : null;
}

export const isOnPad = (cue: Cue) => cue.kind === 'SE' || cue.onPad;

export function searchCues(cues: readonly Cue[], typed: string) {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return cues;
  return cues.filter((cue) => {
    const text = foldText(`${cue.number} ${cue.name} ${cue.notes}`);
    return words.every((word) => text.includes(word));
  });
}
