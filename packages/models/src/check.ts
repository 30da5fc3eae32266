import { audioOf, sourceOf } from './cues';
import { countOf, cueLabel, foldText, formatBytes } from './format';
import { LIMITS } from './limits';
import { repeatedNumbers } from './numbering';
import { isOnPage, playPinsByCue } from './pins';
import type { Cue, LibrarySound, Script, Show } from './schemas';

export type Severity = 'ok' | 'warning' | 'error';

export interface CheckResult {
  itemType: 'cue' | 'script' | 'marker';
  itemId: string;
  /** The item as the operator knows it. */
  title: string;
  severity: Severity;
  code: Code;
  message: string;
}

export type AudioHealth = 'ok' | 'audio-missing' | 'audio-unreadable';
export type ScriptHealth =
  'ok' | 'script-missing' | 'script-changed' | 'pages-missing';

/** The files as they are now. */
export interface FileHealth {
  audio: ReadonlyMap<string, AudioHealth>;
  script: ScriptHealth;
  scriptBytes: number;
}

const FINDINGS = {
  ok: ['ok', 'Ready.'],
  'audio-missing': ['error', 'Its audio file is missing.'],
  'audio-unreadable': ['error', 'Its audio file is unreadable.'],
  'no-source': ['error', 'It has no audio.'],
  'zero-duration': ['error', 'Its audio has zero duration.'],
  'script-missing': ['error', 'Script missing: its file is gone.'],
  'script-changed': [
    'error',
    'The file is not the one that was attached, so its page count may have changed.',
  ],
  'pages-missing': ['error', 'Some of its drawn pages are missing.'],
  'pin-off-script': ['error', 'Its page is no longer in the script.'],
  'pin-without-cue': ['error', 'Its cue has been deleted.'],
  silent: ['warning', 'Its volume is 0.'],
  'repeated-number': ['warning', 'Duplicate cue number.'],
  unplaced: ['warning', 'It has no pin in the script.'],
  large: [
    'warning',
    `Its file is larger than ${formatBytes(LIMITS.largeFileBytes)}.`,
  ],
} as const satisfies Record<string, readonly [Severity, string]>;

type Code = keyof typeof FINDINGS;
type Item = Pick<CheckResult, 'itemType' | 'itemId' | 'title'>;

function resultsFor(item: Item, found: (Code | false)[]): CheckResult[] {
  const codes = found.filter((code) => code !== false && code !== 'ok');
  return (codes.length > 0 ? codes : (['ok'] as const)).map((code) => {
    const [severity, message] = FINDINGS[code];
    return { ...item, severity, code, message };
  });
}

function gradeScript(script: Script, health: FileHealth) {
  const title = `${script.fileName}, ${countOf(script.pageCount, 'page')}`;
  return resultsFor({ itemType: 'script', itemId: script.id, title }, [
    health.script,
    health.scriptBytes > LIMITS.largeFileBytes && 'large',
  ]);
}

function gradePins(show: Show) {
  const cues = new Map(show.cues.map((cue) => [cue.id, cue]));
  return show.markers.flatMap((marker) => {
    const cue = cues.get(marker.cueId);
    if (cue && isOnPage(marker, show.script?.pageCount ?? 0)) return [];
    const title = `Pin from page ${marker.page}${cue ? ` for cue ${cueLabel(cue)}` : ''}`;
    return resultsFor({ itemType: 'marker', itemId: marker.id, title }, [
      cue ? 'pin-off-script' : 'pin-without-cue',
    ]);
  });
}

export function gradeShow(
  show: Show,
  health: FileHealth,
  library: readonly LibrarySound[],
): CheckResult[] {
  const repeated = repeatedNumbers(show.cues);
  const placed = playPinsByCue(show);
  function gradeCue(cue: Cue) {
    const source = sourceOf(audioOf(show, cue), library);
    const file = source?.type === 'file' && source;
    const title = `Cue ${cueLabel(cue)}`;
    return resultsFor({ itemType: 'cue', itemId: cue.id, title }, [
      !source && 'no-source',
      file && (health.audio.get(file.path) ?? 'audio-missing'),
      source?.durationMs === 0 && 'zero-duration',
      cue.volume === 0 && 'silent',
      repeated.has(foldText(cue.number)) && 'repeated-number',
      show.script !== null && !placed.has(cue.id) && 'unplaced',
      file && file.sizeBytes > LIMITS.largeFileBytes && 'large',
    ]);
  }
  return [
    ...(show.script ? gradeScript(show.script, health) : []),
    ...show.cues.flatMap(gradeCue),
    ...gradePins(show),
  ];
}
