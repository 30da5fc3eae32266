import { Cancelled } from './result';

/** Long work that shows progress (0 to 1) and can be cancelled. */
export interface Task {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled({ signal }: Task): void {
  if (signal?.aborted) throw new Cancelled('Cancelled');
}

/** The part of a task that fills its progress bar between `from` and `to`. */
export function stepOf(task: Task, from: number, to: number): Task {
  return {
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.(from + (to - from) * fraction),
  };
}
