/** One frame of an MP3 or raw AAC stream, as its header describes it. */
export interface Frame {
  codec: 'MP3' | 'MP2' | 'AAC';
  byteLength: number;
  samples: number;
  sampleRate: number;
}

export const SYNC_BYTE = 0xff;

const MPEG_1 = 3;
const LAYER_3 = 1;
const LAYER_2 = 2;
const ADTS_LAYER = 0;
const ADTS_HEADER_BYTES = 7;
const AAC_BLOCK_SAMPLES = 1024;

/** By version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const MPEG_RATES_HZ = [
  [11025, 12000, 8000],
  [],
  [22050, 24000, 16000],
  [44100, 48000, 32000],
];
const MP3_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MP2_KBPS = [
  0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384,
];
const LOW_RATE_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
const AAC_RATES_HZ = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

function mpegFrame(second: number, third: number): Frame | null {
  const version = (second >> 3) & 3;
  const isLayer3 = ((second >> 1) & 3) === LAYER_3;
  const fullRateKbps = isLayer3 ? MP3_KBPS : MP2_KBPS;
  const kbps = (version === MPEG_1 ? fullRateKbps : LOW_RATE_KBPS)[third >> 4];
  const sampleRate = MPEG_RATES_HZ[version]?.[(third >> 2) & 3];
  if (!kbps || !sampleRate) return null;
  const samples = isLayer3 && version !== MPEG_1 ? 576 : 1152;
  const padding = (third >> 1) & 1;
  return {
    codec: isLayer3 ? 'MP3' : 'MP2',
    byteLength: Math.floor((samples * kbps * 1000) / 8 / sampleRate) + padding,
    samples,
    sampleRate,
  };
}

function adtsFrame(bytes: Uint8Array, at: number): Frame | null {
  if (at + ADTS_HEADER_BYTES > bytes.length) return null;
  const byte = (index: number) => bytes[at + index] ?? 0;
  const sampleRate = AAC_RATES_HZ[(byte(2) >> 2) & 15];
  const byteLength = ((byte(3) & 3) << 11) | (byte(4) << 3) | (byte(5) >> 5);
  if (!sampleRate || byteLength <= ADTS_HEADER_BYTES) return null;
  const samples = ((byte(6) & 3) + 1) * AAC_BLOCK_SAMPLES;
  return { codec: 'AAC', byteLength, samples, sampleRate };
}

export function frameAt(bytes: Uint8Array, at: number): Frame | null {
  const second = bytes[at + 1] ?? 0;
  if (bytes[at] !== SYNC_BYTE || second < 0xe0) return null;
  const layer = (second >> 1) & 3;
  if (layer === LAYER_3 || layer === LAYER_2) {
    return mpegFrame(second, bytes[at + 2] ?? 0);
  }
  return layer === ADTS_LAYER && second >= 0xf0 ? adtsFrame(bytes, at) : null;
}

export const sameStream = (one: Frame, other: Frame) =>
  one.codec === other.codec && one.sampleRate === other.sampleRate;
