import { File, Paths } from 'expo-file-system';

const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const LENGTH_SEC = 10;
const HEADER_BYTES = 44;

function silentWav(): Uint8Array {
  const bytesPerSec = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + bytesPerSec * LENGTH_SEC);
  const view = new DataView(bytes.buffer);
  const text = (at: number, letters: string) =>
    bytes.set(new TextEncoder().encode(letters), at);
  text(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  text(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // mono
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, bytesPerSec, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  text(36, 'data');
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
  return bytes;
}

/** Written again when the system has cleared the cache, or a write was cut short. */
export function silentWavUri(): string {
  const file = new File(Paths.cache, 'keep-alive.wav');
  const bytes = silentWav();
  if (!file.exists || file.size !== bytes.length) file.write(bytes);
  return file.uri;
}
