import { attempt, type Task } from '@stagecue/models';
import type { FileReader } from '../device';
import { damaged, soundless } from './causes';
import type { Encoding } from './measurement';
import { type AudioExtension, recognise } from './recognise';
import { Source } from './source';

interface AudioFacts {
  extension: AudioExtension;
  mimeType: string;
  /** A name for people, such as "ALAC" or "IMA ADPCM". */
  codec: string;
  durationMs: number;
}

const MIME_TYPES: Record<AudioExtension, string> = {
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
  aac: 'audio/aac',
};

/** More than the largest file holds at the lowest bitrate, so only a broken header claims it. */
const IMPOSSIBLE_SECONDS = 1000 * 60 * 60;

/** Judges a file by its content. Rejects with a Refusal that gives the cause as one sentence. */
export async function inspectAudio(
  file: FileReader,
  task: Task,
): Promise<AudioFacts> {
  const { extension, measure } = await recognise(new Source(file, task));
  const { codec, seconds } = await measure();
  if (!Number.isFinite(seconds) || seconds > IMPOSSIBLE_SECONDS) {
    throw damaged();
  }
  if (seconds <= 0) throw soundless();
  task.onProgress?.(1);
  return {
    extension,
    mimeType: MIME_TYPES[extension],
    codec,
    durationMs: Math.max(1, Math.round(seconds * 1000)),
  };
}

/** Reads only the headers, so it misses damage further in. Null for what is unreadable or not audio. */
export async function encodingOf(file: FileReader): Promise<Encoding | null> {
  const [, encoding] = await attempt(async () =>
    (await recognise(new Source(file, {}))).encoding(),
  );
  return encoding;
}
