// Audio files made in memory. The WAVs hold real sound; the others have a true
// structure around empty frames, which is enough to measure but not to hear.

const join = (...parts) => Buffer.concat(parts.flat());
const text = (characters) => Buffer.from(characters, 'latin1');

function bigEndian(width, ...values) {
  const bytes = Buffer.alloc(width * values.length);
  values.forEach((value, index) => {
    bytes.writeUIntBE(value, index * width, width);
  });
  return bytes;
}
const be32 = (...values) => bigEndian(4, ...values);
const le16 = (...values) => bigEndian(2, ...values).swap16();
const le32 = (...values) => be32(...values).swap32();

/** A FileReader over bytes, which notes the length of each read. */
export function readerOf(bytes) {
  const reads = [];
  return {
    size: bytes.length,
    reads,
    async read(offset, length) {
      reads.push(length);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
  };
}

export function wavChunk(type, body, { size = body.length, pad = true } = {}) {
  const padding = Buffer.alloc(pad ? body.length % 2 : 0);
  return join(text(type), le32(size), body, padding);
}

export function wavFormat({
  tag = 1,
  channels = 1,
  sampleRate = 44100,
  bits = 16,
  blockBytes = (channels * bits) / 8,
  samplesPerBlock,
} = {}) {
  const byteRate = (sampleRate * blockBytes) / (samplesPerBlock ?? 1);
  return wavChunk(
    'fmt ',
    join(
      le16(tag, channels),
      le32(sampleRate, Math.round(byteRate)),
      le16(blockBytes, bits),
      samplesPerBlock ? le16(2, samplesPerBlock) : [],
    ),
  );
}

export function wavFile(chunks, marker = 'RIFF') {
  return wavChunk(marker, join(text('WAVE'), chunks), { pad: false });
}

/** A mono 16-bit sine. */
export function toneWav({
  hz = 440,
  seconds = 1,
  amplitude = 0.5,
  sampleRate = 44100,
} = {}) {
  const samples = Int16Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, index) =>
      Math.round(
        32767 * amplitude * Math.sin((2 * Math.PI * hz * index) / sampleRate),
      ),
  );
  return wavFile([
    wavFormat({ sampleRate }),
    wavChunk('data', Buffer.from(samples.buffer)),
  ]);
}

const RATE_HZ = 48000;
const MP3_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const framesIn = (seconds, samples) =>
  Math.round((seconds * RATE_HZ) / samples);

function mp3Frame(kbps) {
  const frame = Buffer.alloc(kbps * 3);
  frame.set([0xff, 0xfb, (MP3_KBPS.indexOf(kbps) << 4) | 0x04]);
  return frame;
}

/** Frames of 24 ms. `header` is 'Xing', 'Info' or 'VBRI'; the quiet opening has the lowest bitrate. */
export function mp3File({ seconds = 1.2, quietSeconds = 0, header } = {}) {
  const count = framesIn(seconds, 1152);
  const frames = join(
    Array.from({ length: count }, (_, index) =>
      mp3Frame(index < framesIn(quietSeconds, 1152) ? 32 : 192),
    ),
  );
  if (!header) return frames;
  const first = mp3Frame(128);
  const bytes = first.length + frames.length;
  const claim =
    header === 'VBRI'
      ? join(Buffer.alloc(6), be32(bytes, count))
      : be32(0b11, count, bytes);
  join(text(header), claim).copy(first, 36);
  return join(first, frames);
}

function adtsFrame(length) {
  const frame = Buffer.alloc(length);
  frame.set([0xff, 0xf1, 0x4c, 0x40, length >> 3, (length << 5) | 0x1f, 0xfc]);
  return frame;
}

export function adtsFile({ seconds = 1.28, quietSeconds = 0 } = {}) {
  return join(
    Array.from({ length: framesIn(seconds, 1024) }, (_, index) =>
      adtsFrame(index < framesIn(quietSeconds, 1024) ? 11 : 400),
    ),
  );
}

export function id3Tag(body) {
  const size = [21, 14, 7, 0].map((shift) => (body.length >> shift) & 0x7f);
  return join(text('ID3'), Buffer.from([3, 0, 0, ...size]), body);
}

function box(type, ...parts) {
  const body = join(...parts);
  return join(be32(body.length + 8), text(type), body);
}

const FILE_TYPE = box('ftyp', text('M4A '), be32(0));
const MP4_FRAME_BYTES = 100;

function movieBox({ frames, soundAt, codec, handler, editedSeconds }, ...more) {
  const description = box('stsd', be32(0, 1), box(codec, Buffer.alloc(28)));
  const offsets = box('stco', frames ? be32(0, 1, soundAt) : be32(0, 0));
  const edits = editedSeconds
    ? box('edts', box('elst', be32(0, 1, editedSeconds * 1000, 0, 0x10000)))
    : [];
  return box(
    'moov',
    box('mvhd', be32(0, 0, 0, 1000, 0)),
    box(
      'trak',
      box('tkhd', be32(0, 0, 0, 1)),
      edits,
      box(
        'mdia',
        box('mdhd', be32(0, 0, 0, RATE_HZ, frames * 1024)),
        box('hdlr', be32(0, 0), text(handler)),
        box('minf', box('stbl', description, offsets)),
      ),
    ),
    ...more,
  );
}

export function mp4File({
  seconds = 1.28,
  codec = 'mp4a',
  handler = 'soun',
  movieFirst = false,
  editedSeconds,
} = {}) {
  const frames = framesIn(seconds, 1024);
  const sound = box('mdat', Buffer.alloc(frames * MP4_FRAME_BYTES));
  const movie = (soundAt) =>
    movieBox({ frames, soundAt, codec, handler, editedSeconds });
  const soundAt = FILE_TYPE.length + 8;
  if (!movieFirst) return join(FILE_TYPE, sound, movie(soundAt));
  return join(FILE_TYPE, movie(soundAt + movie(0).length), sound);
}

/** Three fragments of 640 ms, one for each place that can hold the frames' duration. */
export function fragmentedMp4File() {
  const frames = 30;
  const fragment = (header, run) =>
    join(
      box('moof', box('traf', box('tfhd', header), box('trun', run))),
      box('mdat', Buffer.alloc(frames * MP4_FRAME_BYTES)),
    );
  return join(
    FILE_TYPE,
    movieBox(
      { frames: 0, codec: 'mp4a', handler: 'soun' },
      box('mvex', box('trex', be32(0, 1, 1, 1024, 0, 0))),
    ),
    fragment(be32(0, 1), be32(0, frames)),
    fragment(be32(0x8, 1, 2048), be32(0, frames / 2)),
    fragment(be32(0, 1), be32(0x101, 10, 0, ...Array(10).fill(3072))),
  );
}

export const adpcmWav = () =>
  wavFile([
    wavFormat({
      tag: 17,
      sampleRate: 8000,
      bits: 4,
      blockBytes: 256,
      samplesPerBlock: 505,
    }),
    wavChunk('data', Buffer.alloc(256 * 16)),
  ]);
