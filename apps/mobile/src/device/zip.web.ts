import { attempt, stepOf, stopIfCancelled, type Task } from '@stagecue/models';
import { baseName, type Zip } from '@stagecue/storage';
import { openWritable, readBlob } from './opfs';

async function loadZipJs() {
  const zipJs = await import('@zip.js/zip.js');
  zipJs.configure({ useWebWorkers: false });
  return zipJs;
}

const optionsFor = (task: Task) => ({
  signal: task.signal,
  onprogress: (done: number, total: number) => task.onProgress?.(done / total),
});

/** An unclosed file stays locked and could not be cleared away, so it is closed here either way. */
async function writeFile(
  path: string,
  task: Task,
  fill: (stream: WritableStream) => Promise<unknown>,
) {
  const file = await openWritable(path);
  const [error] = await attempt(() =>
    fill(new WritableStream({ write: (chunk) => file.write(chunk) })),
  );
  if (!error) return file.close();
  await attempt(() => file.abort());
  stopIfCancelled(task);
  throw error;
}

export const zip: Zip = {
  async pack(paths, archivePath, task) {
    const { BlobReader, ZipWriter } = await loadZipJs();
    await writeFile(archivePath, task, async (stream) => {
      const writer = new ZipWriter(stream, { level: 0 });
      for (const [index, path] of paths.entries()) {
        const step = stepOf(
          task,
          index / paths.length,
          (index + 1) / paths.length,
        );
        await writer.add(
          baseName(path),
          new BlobReader(await readBlob(path)),
          optionsFor(step),
        );
      }
      await writer.close();
    });
  },
  async entries(archivePath) {
    const { BlobReader, ZipReader } = await loadZipJs();
    const reader = new ZipReader(new BlobReader(await readBlob(archivePath)));
    return (await reader.getEntries()).flatMap((entry) => {
      if (entry.directory) return [];
      const extractTo = (path: string, task: Task) =>
        writeFile(path, task, (stream) =>
          entry.getData(stream, optionsFor(task)),
        );
      return [
        { name: entry.filename, size: entry.uncompressedSize, extractTo },
      ];
    });
  },
};
