/** Short enough to pass as arguments on any engine. */
const CHUNK_BYTES = 4096;

/** One character a byte, as PDF syntax is written. */
export function textOf(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_BYTES);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}

export function joinBytes(parts: readonly (string | Uint8Array)[]) {
  const bytes = new Uint8Array(parts.reduce((sum, p) => sum + p.length, 0));
  let offset = 0;
  for (const part of parts) {
    if (typeof part === 'string') {
      for (let at = 0; at < part.length; at++) {
        bytes[offset + at] = part.charCodeAt(at);
      }
    } else {
      bytes.set(part, offset);
    }
    offset += part.length;
  }
  return bytes;
}

export function hasTextAt(bytes: Uint8Array, text: string, offset: number) {
  for (let at = 0; at < text.length; at++) {
    if (bytes[offset + at] !== text.charCodeAt(at)) return false;
  }
  return true;
}

export function indexOfText(bytes: Uint8Array, text: string, from: number) {
  const first = text.charCodeAt(0);
  let offset = bytes.indexOf(first, from);
  while (offset >= 0 && !hasTextAt(bytes, text, offset)) {
    offset = bytes.indexOf(first, offset + 1);
  }
  return offset;
}

export function lastIndexOfText(bytes: Uint8Array, text: string) {
  const first = text.charCodeAt(0);
  let offset = bytes.lastIndexOf(first);
  while (offset >= 0 && !hasTextAt(bytes, text, offset)) {
    offset = offset === 0 ? -1 : bytes.lastIndexOf(first, offset - 1);
  }
  return offset;
}
