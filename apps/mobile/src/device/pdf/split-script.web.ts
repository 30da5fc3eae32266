import { stopIfCancelled } from '@stagecue/models';
import type { StorageDevice } from '@stagecue/storage';
import { forgetPictures } from './recent-pictures';
import {
  fromFailure,
  PDF_FILES_URL,
  type SplitReply,
  type SplitRequest,
  WORKER_FAILURE,
} from './worker-messages';

export const splitScript: StorageDevice['splitScript'] = async (
  path,
  folder,
  task,
) => {
  stopIfCancelled(task);
  const worker = new Worker(`${PDF_FILES_URL}split-worker.js`);
  const send = (request: SplitRequest) => worker.postMessage(request);
  // Asked rather than terminated: only its answer proves that no file is still open.
  const cancel = () => send({ type: 'cancel' });
  task.signal?.addEventListener('abort', cancel);

  const outcome = await new Promise<Exclude<SplitReply, { type: 'progress' }>>(
    (settle) => {
      worker.onerror = () => settle(WORKER_FAILURE);
      worker.onmessage = ({ data }: MessageEvent<SplitReply>) => {
        if (data.type === 'progress') task.onProgress?.(data.fraction);
        else settle(data);
      };
      send({ type: 'split', path, folder });
    },
  );
  task.signal?.removeEventListener('abort', cancel);
  worker.terminate();
  // A path that was drawn before may now hold another page.
  forgetPictures();
  stopIfCancelled(task);
  if (outcome.type === 'failed') throw fromFailure(outcome);
  return outcome.shapes;
};
