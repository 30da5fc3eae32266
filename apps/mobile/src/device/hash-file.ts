import { MB } from '@stagecue/models';
import type { FileReader } from '@stagecue/storage';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

// expo-crypto cannot stream, so it takes only what fits in memory.
const IN_MEMORY_BYTES = 32 * MB;

export async function hashFile(
  file: FileReader | null,
  hashByStreaming: (file: FileReader) => Promise<string>,
  inMemoryBytes = IN_MEMORY_BYTES,
): Promise<string> {
  if (!file) throw new Error('The file is gone');
  if (file.size > inMemoryBytes) return hashByStreaming(file);
  const bytes = (await file.read(0, file.size)) as Uint8Array<ArrayBuffer>;
  const hash = new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes),
  );
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
