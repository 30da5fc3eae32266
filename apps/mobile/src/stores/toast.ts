import { attempt, describeFailure } from '@stagecue/models';
import { create } from 'zustand';

const TOAST_MS = 8000;

interface Toast {
  message: string;
  /** Only `live` goes away by itself. */
  tone: 'live' | 'caution' | 'alarm';
  /** Not shown and not timed: the screen has its own Undo button. */
  quiet?: boolean;
  undo?(): Promise<unknown>;
  onEnd?(): unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

let timer: ReturnType<typeof setTimeout> | undefined;

function replaceToast(toast: Toast | null): Toast | null {
  const previous = useToast.getState().toast;
  clearTimeout(timer);
  useToast.setState({ toast });
  if (toast?.tone === 'live' && !toast.quiet)
    timer = setTimeout(endToast, TOAST_MS);
  return previous;
}

export const showToast = (toast: Toast) => void replaceToast(toast)?.onEnd?.();
export const endToast = () => void replaceToast(null)?.onEnd?.();

/** What the toast was holding is let go only after the undo has taken it back. */
export async function undoToast() {
  const toast = replaceToast(null);
  await toast?.undo?.();
  toast?.onEnd?.();
}

/** Resolves to whether the work succeeded. */
export async function reportingFailure(work: () => Promise<unknown>) {
  const [error] = await attempt(work);
  if (error) showToast({ tone: 'alarm', message: describeFailure(error) });
  return !error;
}
