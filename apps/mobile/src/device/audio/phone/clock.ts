import type { Clock } from '@stagecue/playback';

const timers = new Set<{ dueAt: number; run: () => void }>();

export const clock: Clock = {
  now: () => performance.now(),
  after(ms, work) {
    const timer = { dueAt: clock.now() + ms, run };
    const handle = setTimeout(run, ms);
    function cancel() {
      clearTimeout(handle);
      return timers.delete(timer);
    }
    function run() {
      if (cancel()) work();
    }
    timers.add(timer);
    return cancel;
  },
};

/** Android stops JS timers when the screen locks, so status events call this. */
export function runDueTimers(): void {
  if (timers.size === 0) return;
  const now = clock.now();
  const due = [...timers].filter((timer) => timer.dueAt <= now);
  for (const timer of due.sort((a, b) => a.dueAt - b.dueAt)) timer.run();
}
