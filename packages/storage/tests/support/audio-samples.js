import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MB } from '@stagecue/models';
import { inspectAudio } from '../../src/inspect-audio';
import {
  adpcmWav,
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
} from './audio.js';

export const inspect = (bytes, task = {}) =>
  inspectAudio(readerOf(bytes), task);
export const concat = (...parts) =>
  Buffer.concat(parts.map((p) => Buffer.from(p)));
export const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

export function noise(length) {
  let state = 1;
  return Buffer.alloc(length).map(() => {
    state = (state * 48271) % 0x7fffffff;
    return state >> 8;
  });
}

const ONE_SECOND = Buffer.alloc(88200);
export const sound = (options) => wavChunk('data', ONE_SECOND, options);
const wavAfter = (chunk) => wavFile([wavFormat(), chunk, sound()]);

export function rf64() {
  const sizes = Buffer.alloc(28);
  sizes.writeBigUInt64LE(BigInt(ONE_SECOND.length), 8);
  const tags = wavChunk('LIST', Buffer.alloc(9000));
  return wavFile(
    [wavChunk('ds64', sizes), wavFormat(), sound({ size: 0xffffffff }), tags],
    'RF64',
  );
}

export const PLAYABLE = {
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
    ['in ADPCM', adpcmWav(), 1010],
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

export const CUT = 'It is cut short.';
export const SOUNDLESS = 'It holds no sound.';
const other = (kind) => `It is ${kind}; use MP3, M4A, WAV or AAC.`;
export const UNKNOWN = other('damaged or in an unknown format');

export const NOT_AUDIO = [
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

const { CORPUS_DIR } = process.env;
export const corpus = CORPUS_DIR
  ? JSON.parse(readFileSync(join(CORPUS_DIR, 'manifest.json'), 'utf8'))
      .filter(({ file }) => file.startsWith('audio/'))
      .map((entry) => ({
        ...entry,
        bytes: readFileSync(join(CORPUS_DIR, entry.file)),
      }))
  : [];
