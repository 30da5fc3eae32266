import { attempt, Cancelled, describeFailure } from '@stagecue/models';
import { create } from 'zustand';
import { services } from './services';
import { currentShow } from './show';
import { isSounding, useVoices } from './voices';

interface PagesState {
  /** The script file that the rest is about. */
  path: string | null;
  status: 'ready' | 'waiting' | 'drawing' | 'failed';
  fraction: number;
  failure: string;
  /** Rises when pages have been drawn again, so painters start over. */
  revision: number;
}

export const usePages = create<PagesState>(() => ({
  path: null,
  status: 'ready',
  fraction: 0,
  failure: '',
  revision: 0,
}));

const redrawnPaths = new Set<string>();

const silence = () =>
  new Promise<void>((resolve) => {
    if (!isSounding()) return resolve();
    const unsubscribe = useVoices.subscribe(() => {
      if (isSounding()) return;
      unsubscribe();
      resolve();
    });
  });

export function markPagesReady(path: string | null) {
  usePages.setState(({ revision }) => ({
    path,
    status: 'ready',
    revision: revision + 1,
  }));
}

/** Splitting is heavy, so it waits for silence and gives way to any cue that fires. */
export async function redrawPages() {
  const { script } = currentShow();
  const { path, status } = usePages.getState();
  if (
    !script ||
    (path === script.localPath &&
      (status === 'waiting' || status === 'drawing'))
  )
    return;
  redrawnPaths.add(script.localPath);
  usePages.setState({ path: script.localPath, status: 'waiting', fraction: 0 });
  const update = (change: Partial<PagesState>) => {
    if (usePages.getState().path === script.localPath)
      usePages.setState(change);
  };
  for (;;) {
    update({ status: 'waiting' });
    await silence();
    const abort = new AbortController();
    const unsubscribe = useVoices.subscribe(
      () => isSounding() && abort.abort(),
    );
    update({ status: 'drawing' });
    const task = {
      signal: abort.signal,
      onProgress: (fraction: number) => update({ fraction }),
    };
    const [error] = await attempt(() =>
      services.storage.redrawPages(script, task),
    );
    unsubscribe();
    if (error instanceof Cancelled) continue;
    if (error)
      return update({ status: 'failed', failure: describeFailure(error) });
    return update({
      status: 'ready',
      revision: usePages.getState().revision + 1,
    });
  }
}

export async function redrawMissingPages() {
  const { script } = currentShow();
  if (!script) return;
  const [, complete] = await attempt(() =>
    services.storage.hasAllPages(script),
  );
  if (complete === false) await redrawPages();
}

/** Drawing again is tried once; a page that still fails is the PDF's own fault. */
export function reportUnpaintedPage(page: number, error: Error) {
  const path = currentShow().script?.localPath;
  if (!path) return;
  if (!redrawnPaths.has(path)) return void redrawPages();
  if (usePages.getState().status !== 'ready') return;
  usePages.setState({
    path,
    status: 'failed',
    failure: `Page ${page} can't be shown. (${error.message})`,
  });
}
