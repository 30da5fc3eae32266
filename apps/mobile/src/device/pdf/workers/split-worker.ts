import { attempt, attemptSync } from '@stagecue/models';
import { splitPdf } from '@stagecue/storage/split';
import { fileHandle, readBlob } from '../../opfs';
import {
  type SplitReply,
  type SplitRequest,
  toFailure,
} from '../worker-messages';

/** Only workers have this, so the DOM's types leave it out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    truncate(size: number): void;
    write(bytes: Uint8Array): number;
    close(): void;
  }>;
}

const cancelling = new AbortController();
const reply = (message: SplitReply) => self.postMessage(message);

/** Several times quicker than a writable stream, which goes through a swap file. */
async function writeFile(path: string, bytes: Uint8Array) {
  const handle = (await fileHandle(path, true)) as WorkerFileHandle;
  const file = await handle.createSyncAccessHandle();
  const [error, written] = attemptSync(() => {
    file.truncate(0);
    return file.write(bytes);
  });
  file.close();
  if (error) throw error;
  if (written !== bytes.length) {
    throw new DOMException('Storage is full.', 'QuotaExceededError');
  }
}

async function split(path: string, folder: string) {
  const script = await readBlob(path);
  return splitPdf(
    {
      size: script.size,
      bytes: async () => new Uint8Array(await script.arrayBuffer()),
    },
    (name, bytes) => writeFile(`${folder}/${name}`, bytes),
    {
      signal: cancelling.signal,
      onProgress: (fraction) => reply({ type: 'progress', fraction }),
    },
  );
}

self.onmessage = async ({ data }: MessageEvent<SplitRequest>) => {
  if (data.type === 'cancel') return cancelling.abort();
  const [error, shapes] = await attempt(() => split(data.path, data.folder));
  reply(error ? toFailure(error) : { type: 'done', shapes });
};
