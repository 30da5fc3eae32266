import { RATE_HZ, type Signal } from './dsp/signal';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 32767;

/** 16-bit PCM, which every player opens at once and loops without a gap. */
export function encodeWav(channels: Signal[]): Buffer {
  const frameBytes = channels.length * SAMPLE_BYTES;
  const soundBytes = (channels[0]?.length ?? 0) * frameBytes;
  const wav = Buffer.alloc(HEADER_BYTES + soundBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(channels.length, 22);
  wav.writeUInt32LE(RATE_HZ, 24);
  wav.writeUInt32LE(RATE_HZ * frameBytes, 28);
  wav.writeUInt16LE(frameBytes, 32);
  wav.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(soundBytes, 40);
  channels.forEach((channel, side) => {
    channel.forEach((sample, frame) => {
      const at = HEADER_BYTES + frame * frameBytes + side * SAMPLE_BYTES;
      wav.writeInt16LE(Math.round(sample * FULL_SCALE), at);
    });
  });
  return wav;
}
