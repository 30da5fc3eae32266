import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Cancelled, MB, Refusal } from '@stagecue/models';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inspectAudio, looksLikeAudio } from '../src/inspect-audio';
import {
  adtsFile,
  fragmentedMp4File,
  id3Tag,
  mp3File,
  mp4File,
  readerOf,
  toneWav,
  wavChunk,
  wavFile,
  wavFormat,
} from './support/audio';

const inspect = (bytes, task = {}) => inspectAudio(readerOf(bytes), task);
const concat = (...parts) => Buffer.concat(parts.map((p) => Buffer.from(p)));
const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

function noise(length) {
  let state = 1;
  return Buffer.alloc(length).map(() => {
    state = (state * 48271) % 0x7fffffff;
    return state >> 8;
  });
}

const ONE_SECOND = Buffer.alloc(88200);
const sound = (options) => wavChunk('data', ONE_SECOND, options);
const wavAfter = (chunk) => wavFile([wavFormat(), chunk, sound()]);

function rf64() {
  const sizes = Buffer.alloc(28);
  sizes.writeBigUInt64LE(BigInt(ONE_SECOND.length), 8);
  const tags = wavChunk('LIST', Buffer.alloc(9000));
  return wavFile(
    [wavChunk('ds64', sizes), wavFormat(), sound({ size: 0xffffffff }), tags],
    'RF64',
  );
}

const adpcm = wavFile([
  wavFormat({
    tag: 17,
    sampleRate: 8000,
    bits: 4,
    blockBytes: 256,
    samplesPerBlock: 505,
  }),
  wavChunk('data', Buffer.alloc(256 * 16)),
]);

const PLAYABLE = {
  wav: [
    ['plain', toneWav({ seconds: 1.5 }), 1500],
    [
      'streamed with a size of 0',
      wavFile([wavFormat(), sound({ size: 0 })]),
      1000,
    ],
    [
      'streamed with the largest size',
      wavFile([wavFormat(), sound({ size: 0xffffffff })]),
      1000,
    ],
    [
      'with a padded odd chunk',
      wavAfter(wavChunk('note', Buffer.from('odd'))),
      1000,
    ],
    [
      'with an unpadded odd chunk',
      wavAfter(wavChunk('note', Buffer.from('odd'), { pad: false })),
      1000,
    ],
    ['with its format last', wavFile([sound(), wavFormat()]), 1000],
    ['with half a last sample', toneWav().subarray(0, -1), 1000],
    ['in RF64', rf64(), 1000],
    ['in ADPCM', adpcm, 1010],
  ],
  mp3: [
    [
      'with no header and a silent opening',
      mp3File({ seconds: 60, quietSeconds: 20 }),
      60000,
    ],
    ['with a Xing header', mp3File({ header: 'Xing' }), 1200],
    ['with a VBRI header', mp3File({ header: 'VBRI' }), 1200],
    ['with large cover art', concat(id3Tag(noise(3 * MB)), mp3File()), 1200],
    [
      'with frames inside two tags',
      concat(id3Tag(mp3File()), id3Tag(mp3File()), mp3File()),
      1200,
    ],
    [
      'with APE and ID3v1 tails',
      concat(mp3File(), 'APETAGEX', noise(2 * MB), 'TAG', noise(125)),
      1200,
    ],
    [
      'with junk around frames',
      concat(noise(999), mp3File(), noise(700_000), mp3File()),
      2400,
    ],
    [
      'with a partial last frame',
      mp3File({ header: 'Info' }).subarray(0, -100),
      1176,
    ],
    ['joined to another', concat(mp3File({ header: 'Xing' }), mp3File()), 2400],
    ['of one frame', mp3File({ seconds: 0.024 }), 24],
  ],
  aac: [
    [
      'with a silent opening',
      adtsFile({ seconds: 64, quietSeconds: 20 }),
      64000,
    ],
    ['with a tag', concat(id3Tag(noise(5000)), adtsFile()), 1280],
  ],
  m4a: [
    ['with its index last', mp4File(), 1280],
    ['with its index first', mp4File({ movieFirst: true }), 1280],
    ['trimmed by an edit list', mp4File({ editedSeconds: 0.5 }), 500],
    ['with an ID3v1 tail', concat(mp4File(), 'TAG', noise(125)), 1280],
    ['in fragments', fragmentedMp4File(), 1920],
  ],
};

describe.each(Object.entries(PLAYABLE))('%s', (extension, files) => {
  test.each(files)('%s has the right length', async (_, bytes, durationMs) => {
    expect(await inspect(bytes)).toMatchObject({ extension, durationMs });
    expect(await looksLikeAudio(readerOf(bytes))).toBe(true);
  });
});

test.each([
  ['PCM', 'audio/wav', toneWav()],
  ['IMA ADPCM', 'audio/wav', adpcm],
  ['MP3', 'audio/mpeg', mp3File()],
  ['AAC', 'audio/aac', adtsFile()],
  ['ALAC', 'audio/mp4', mp4File({ codec: 'alac' })],
])('%s is named, as %s', async (codec, mimeType, bytes) => {
  expect(await inspect(bytes)).toMatchObject({ codec, mimeType });
});

const CUT = 'It is cut short.';
const SOUNDLESS = 'It holds no sound.';
const other = (kind) => `It is ${kind}; use MP3, M4A, WAV or AAC.`;
const UNKNOWN = other('damaged or in an unknown format');
const indexFirst = mp4File({ movieFirst: true });

const NOT_AUDIO = [
  ['an empty file', Buffer.alloc(0), 'It is empty.'],
  ['text', Buffer.from('Act one, scene two.\n'.repeat(99)), UNKNOWN],
  ['noise', noise(MB), UNKNOWN],
  ['zeros', Buffer.alloc(MB), UNKNOWN],
  ['half a tag', firstHalf(id3Tag(noise(9000))), CUT],
  ['FLAC', concat('fLaC', noise(99)), other('a FLAC file')],
  ['tagged FLAC', concat(id3Tag(noise(9)), 'fLaC'), other('a FLAC file')],
  ['a zip of MP3s', concat('PK\x03\x04', mp3File()), other('a zip archive')],
  ['a script', concat('%PDF-1.7'), other('a PDF')],
];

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

describe('the quick look', () => {
  test.each(NOT_AUDIO)('turns down %s', async (_, bytes) => {
    expect(await looksLikeAudio(readerOf(bytes))).toBe(false);
  });

  test('turns down a file that cannot be read', async () => {
    const read = () => Promise.reject(new Error('I/O error'));
    expect(await looksLikeAudio({ size: 99, read })).toBe(false);
  });

  test('reads once, or twice to get past cover art', async () => {
    const plain = readerOf(mp3File({ seconds: 60 }));
    const tagged = readerOf(concat(id3Tag(noise(MB)), mp3File()));
    await Promise.all([plain, tagged].map(looksLikeAudio));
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

const { CORPUS_DIR } = process.env;
const corpus = CORPUS_DIR
  ? JSON.parse(readFileSync(join(CORPUS_DIR, 'manifest.json'), 'utf8'))
      .filter(({ file }) => file.startsWith('audio/'))
      .map((entry) => ({
        ...entry,
        bytes: readFileSync(join(CORPUS_DIR, entry.file)),
      }))
  : [];

for (const { file, bytes, durationMs } of corpus) {
  test(`${file} has its length within 200 ms`, async () => {
    const facts = await inspect(bytes);
    expect(Math.abs(facts.durationMs - durationMs)).toBeLessThanOrEqual(200);
  });
}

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
