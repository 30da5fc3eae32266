import { describe, expect, test } from 'vitest';
import { encodingOf } from '../src/inspect-audio';
import {
  adpcmWav,
  adtsFile,
  mp3File,
  mp4File,
  readerOf,
  toneWav,
} from './support/audio.js';
import { corpus, inspect, PLAYABLE } from './support/audio-samples.js';

describe.each(Object.entries(PLAYABLE))('%s', (extension, files) => {
  test.each(files)('%s has the right length', async (_, bytes, durationMs) => {
    expect(await inspect(bytes)).toMatchObject({ extension, durationMs });
    expect(await encodingOf(readerOf(bytes))).not.toBeNull();
  });
});

test.each([
  ['PCM', 'audio/wav', toneWav()],
  ['IMA ADPCM', 'audio/wav', adpcmWav()],
  ['MP3', 'audio/mpeg', mp3File()],
  ['AAC', 'audio/aac', adtsFile()],
  ['ALAC', 'audio/mp4', mp4File({ codec: 'alac' })],
])('%s is named, as %s', async (codec, mimeType, bytes) => {
  expect(await inspect(bytes)).toMatchObject({ codec, mimeType });
});

for (const { file, bytes, durationMs } of corpus) {
  test(`${file} has its length within 200 ms`, async () => {
    const facts = await inspect(bytes);
    expect(Math.abs(facts.durationMs - durationMs)).toBeLessThanOrEqual(200);
  });
}
