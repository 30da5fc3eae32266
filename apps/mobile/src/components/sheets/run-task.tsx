import {
  attempt,
  Cancelled,
  describeFailure,
  type Task,
} from '@stagecue/models';
import { ProgressBar, Words } from '@stagecue/ui';
import { createStore, type StoreApi, useStore } from 'zustand';
import { openSheet } from '@/stores/sheets';
import { tellFailure } from './ask';
import { Sheet } from './sheet';

interface TaskLabels {
  title: string;
  failedTitle: string;
  subject?: string;
}

interface TaskSheetProps extends TaskLabels {
  percent: StoreApi<number>;
  onCancel(): void;
}

function TaskSheet({ title, subject, percent, onCancel }: TaskSheetProps) {
  const done = useStore(percent);
  return (
    <Sheet
      title={title}
      subject={subject}
      closesFromOutside={false}
      onClose={onCancel}
    >
      <ProgressBar label={title} fraction={done / 100} />
      <Words tone="muted" size="xs">{`${done} %`}</Words>
    </Sheet>
  );
}

/** Runs long work behind a sheet with progress and Cancel. Null when it failed or was cancelled. */
export async function runTask<T>(
  labels: TaskLabels,
  work: (task: Task) => Promise<T>,
): Promise<T | null> {
  const abort = new AbortController();
  const percent = createStore(() => 0);
  const close = openSheet(() => (
    <TaskSheet {...labels} percent={percent} onCancel={() => abort.abort()} />
  ));
  const [error, value] = await attempt(() =>
    work({
      signal: abort.signal,
      onProgress: (fraction) => percent.setState(Math.round(fraction * 100)),
    }),
  );
  close();
  if (error && !(error instanceof Cancelled))
    tellFailure(labels.failedTitle, describeFailure(error));
  return value;
}
