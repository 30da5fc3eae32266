import { Cancelled, MB, Refusal } from '@stagecue/models';
import { describe, expect, test } from 'vitest';
import { encodingOf, inspectAudio } from '../src/inspect-audio';
import {
  id3Tag,
  mp3File,
  readerOf,
  wavFile,
  wavFormat,
} from './support/audio.js';
import {
  CUT,
  concat,
  firstHalf,
  NOT_AUDIO,
  noise,
  sound,
} from './support/audio-samples.js';

describe('the quick look', () => {
  test.each(NOT_AUDIO)('turns down %s', async (_, bytes) => {
    expect(await encodingOf(readerOf(bytes))).toBeNull();
  });

  test('turns down a file that cannot be read', async () => {
    const read = () => Promise.reject(new Error('I/O error'));
    expect(await encodingOf({ size: 99, read })).toBeNull();
  });

  test('reads once, or twice to get past cover art', async () => {
    const plain = readerOf(mp3File({ seconds: 60 }));
    const tagged = readerOf(concat(id3Tag(noise(MB)), mp3File()));
    await Promise.all([plain, tagged].map(encodingOf));
    expect([plain.reads.length, tagged.reads.length]).toEqual([1, 2]);
  });
});

describe('a long recording', () => {
  const tenMinutes = mp3File({ seconds: 600 });

  test('is read in small pieces, with progress', async () => {
    const file = readerOf(tenMinutes);
    const progress = [];
    await inspectAudio(file, { onProgress: (done) => progress.push(done) });
    expect(Math.max(...file.reads)).toBeLessThan(MB);
    expect(progress.length).toBeGreaterThan(10);
    expect(progress).toEqual(progress.toSorted((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  });

  test('stops being read on Cancel', async () => {
    const file = readerOf(tenMinutes);
    const cancel = new AbortController();
    const task = { signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(inspectAudio(file, task)).rejects.toThrow(Cancelled);
    expect(file.reads).toHaveLength(2);
  });

  test('that shrinks while it is read is refused', async () => {
    const file = {
      ...readerOf(firstHalf(tenMinutes)),
      size: tenMinutes.length,
    };
    await expect(inspectAudio(file, {})).rejects.toEqual(new Refusal(CUT));
  });

  test('in a 2 GB WAV is measured from its header', async () => {
    const size = 88200 * 24000;
    const header = wavFile([wavFormat(), sound({ size })]);
    const file = { ...readerOf(header), size: 44 + size };
    expect((await inspectAudio(file, {})).durationMs).toBe(24_000_000);
    expect(file.reads).toHaveLength(1);
  });
});
