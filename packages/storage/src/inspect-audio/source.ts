import { stopIfCancelled, type Task } from '@stagecue/models';
import type { FileReader } from '../device';
import { cutShort } from './causes';
import { type ByteOrder, Fields } from './fields';

const READ_AHEAD_BYTES = 32 * 1024;

/** A file behind one buffer, so that neighbouring headers cost one read. */
export class Source {
  readonly size: number;
  private buffer: Uint8Array = new Uint8Array(0);
  private bufferStart = 0;

  constructor(
    private readonly file: FileReader,
    readonly task: Task,
  ) {
    this.size = file.size;
  }

  /** Returns fewer bytes at the end of the file. */
  async bytes(start: number, length: number): Promise<Uint8Array> {
    stopIfCancelled(this.task);
    const end = Math.min(start + length, this.size);
    if (end <= start) return new Uint8Array(0);
    const bufferEnd = this.bufferStart + this.buffer.length;
    if (start < this.bufferStart || end > bufferEnd) {
      const wanted = Math.max(length, READ_AHEAD_BYTES);
      this.buffer = await this.file.read(start, wanted);
      this.bufferStart = start;
      if (start + this.buffer.length < end) throw cutShort();
    }
    return this.buffer.subarray(
      start - this.bufferStart,
      end - this.bufferStart,
    );
  }

  async fields(start: number, length: number, order: ByteOrder) {
    return new Fields(await this.bytes(start, length), order);
  }
}
