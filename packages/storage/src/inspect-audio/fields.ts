import { damaged } from './causes';

/** Bytes as Latin-1 text, which is how these formats spell their markers. */
export function textAt(bytes: Uint8Array, at: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + length));
}

export type ByteOrder = 'big-endian' | 'little-endian';

/** The fields of one header. Asking for a field past its end refuses the file. */
export class Fields {
  constructor(
    private readonly bytes: Uint8Array,
    private readonly order: ByteOrder,
  ) {}

  /** An unsigned number that is `width` bytes wide. */
  uint(at: number, width: number): number {
    let value = 0;
    for (let place = 0; place < width; place++) {
      const index = this.order === 'big-endian' ? place : width - 1 - place;
      const byte = this.bytes[at + index];
      if (byte === undefined) throw damaged();
      value = value * 256 + byte;
    }
    return value;
  }

  /** A four-character code. */
  code(at: number): string {
    return textAt(this.bytes, at, 4);
  }
}

/** A named stretch of a file: the body of a WAV chunk or of an MP4 box. */
export interface Part {
  type: string;
  start: number;
  end: number;
}

export const isPartName = (code: string) => /^[ -~]{4}$/.test(code);
