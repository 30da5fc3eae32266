import { audioOf, sourceOf } from './cues';
import { cannotDecode } from './failures';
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
  /** By path, the codec of each file that this device cannot decode. */
  undecodable: ReadonlyMap<string, string>;
  script: ScriptHealth;
  scriptBytes: number;
}

const FINDINGS = {
  ok: ['ok', 'Ready.'],
  'audio-missing': ['error', 'Its audio file is missing.'],
  'audio-unreadable': ['error', 'Its audio file is unreadable.'],
  'audio-undecodable': ['error', 'Replace it with an MP3 or a 16-bit WAV.'],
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

/** With a `cause` that is said first, where the code alone does not tell it. */
type Finding = Code | { code: Code; cause: string };

function resultsFor(item: Item, found: (Finding | false)[]): CheckResult[] {
  const findings = found.filter((one) => one !== false && one !== 'ok');
  return (findings.length > 0 ? findings : (['ok'] as const)).map((one) => {
    const code = typeof one === 'string' ? one : one.code;
    const [severity, text] = FINDINGS[code];
    const message = typeof one === 'string' ? text : `${one.cause} ${text}`;
    return { ...item, severity, code, message };
  });
}

function gradeAudio(path: string, health: FileHealth): Finding {
  const codec = health.undecodable.get(path);
  if (codec) return { code: 'audio-undecodable', cause: cannotDecode(codec) };
  return health.audio.get(path) ?? 'audio-missing';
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
      file && gradeAudio(file.path, health),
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
