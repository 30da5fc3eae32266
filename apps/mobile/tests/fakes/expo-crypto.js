import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

/** On phones this runs on the JavaScript thread, whatever its promise suggests. */
export const digest = jest.fn(
  async (algorithm, bytes) =>
    Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
);
