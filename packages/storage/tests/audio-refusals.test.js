import { MB, Refusal } from '@stagecue/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fragmentedMp4File,
  mp3File,
  mp4File,
  toneWav,
  wavChunk,
  wavFile,
  wavFormat,
} from './support/audio.js';
import {
  CUT,
  concat,
  corpus,
  firstHalf,
  inspect,
  NOT_AUDIO,
  noise,
  PLAYABLE,
  rf64,
  SOUNDLESS,
  sound,
  UNKNOWN,
} from './support/audio-samples.js';

const indexFirst = mp4File({ movieFirst: true });

test.each([
  ...NOT_AUDIO,
  ['half a WAV', firstHalf(toneWav()), CUT],
  ['a WAV cut in its header', toneWav().subarray(0, 30), CUT],
  ['half an RF64', firstHalf(rf64()), CUT],
  ['half a Xing MP3', firstHalf(mp3File({ header: 'Xing' })), CUT],
  ['half a VBRI MP3', firstHalf(mp3File({ header: 'VBRI' })), CUT],
  [
    'an MP3 whose download stopped',
    mp3File({ header: 'Info' }).fill(0, 9000),
    CUT,
  ],
  ['half an M4A', firstHalf(mp4File()), CUT],
  ['half an M4A with its index first', firstHalf(indexFirst), CUT],
  [
    'only the index of an M4A',
    indexFirst.subarray(0, indexFirst.indexOf('mdat') - 4),
    CUT,
  ],
  ['half a fragmented M4A', firstHalf(fragmentedMp4File()), CUT],
  ['a WAV of no length', toneWav({ seconds: 0 }), SOUNDLESS],
  [
    'a WAV of tags alone',
    concat(toneWav({ seconds: 0 }), wavChunk('LIST', noise(900))),
    SOUNDLESS,
  ],
  ['an MP3 of no length', mp3File({ seconds: 0, header: 'Xing' }), SOUNDLESS],
  ['an M4A of no length', mp4File({ seconds: 0 }), SOUNDLESS],
  ['a silent film', mp4File({ handler: 'vide' }), SOUNDLESS],
  ['a protected song', mp4File({ codec: 'drms' }), 'It is copy-protected.'],
  [
    'a WAV with no sample rate',
    wavFile([wavFormat({ sampleRate: 0 }), sound()]),
    'It is damaged.',
  ],
])('%s is refused with its cause', async (_, bytes, cause) => {
  await expect(inspect(bytes)).rejects.toEqual(new Refusal(cause));
});

test('a mangled file is measured or refused, and nothing else', async () => {
  const originals = [
    ...Object.values(PLAYABLE).flatMap((files) =>
      files.map(([, bytes]) => bytes),
    ),
    ...corpus.map(({ bytes }) => bytes),
  ].filter((bytes) => bytes.length < MB / 2);
  // Headers and indexes sit at the two ends, so that is where changes matter.
  const change = fc.record({
    at: fc.oneof(fc.nat(60), fc.integer({ min: -400, max: 400 })),
    width: fc.constantFrom(1, 4),
    value: fc.oneof(fc.constantFrom(0, 1, 0xff), fc.nat(0xff)),
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(originals.length - 1),
      fc.array(change, { maxLength: 6 }),
      fc.option(fc.integer({ min: -500, max: 500 }), {
        nil: undefined,
        freq: 2,
      }),
      async (index, changes, cutAt) => {
        const bytes = Buffer.from(originals[index]);
        for (const { at, width, value } of changes) {
          bytes.subarray(at).subarray(0, width).fill(value);
        }
        const outcome = await inspect(bytes.subarray(0, cutAt)).catch((e) => e);
        outcomes.add(outcome.message ?? 'measured');
        if (outcome instanceof Refusal) return;
        expect(Number.isSafeInteger(outcome.durationMs)).toBe(true);
        expect(outcome.durationMs).toBeGreaterThan(0);
      },
    ),
    { seed: 17, numRuns: 5000 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['measured', CUT, 'It is damaged.', UNKNOWN]),
  );
});
