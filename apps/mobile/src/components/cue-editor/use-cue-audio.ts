import {
  attempt,
  Cancelled,
  type CueAudio,
  describeFailure,
} from '@stagecue/models';
import type { Release } from '@stagecue/storage';
import { useEffect, useRef, useState } from 'react';
import { refreshPlayers } from '@/stores/readiness';
import { services } from '@/stores/services';
import { findMissingFiles } from '@/stores/show';
import { endPreview } from '@/stores/voices';
import { chooseFiles } from '../choose-files';

/** The editor's audio. A file imported here goes with the editor unless the cue was saved with it. */
export function useCueAudio(
  initial: CueAudio,
  onFileChosen: (fileName: string) => void,
) {
  const [audio, setAudio] = useState(initial);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string>();
  const owned = useRef<{
    releases: Release[];
    abort?: AbortController;
    closed?: boolean;
  }>({ releases: [] });

  useEffect(() => {
    const mine = owned.current;
    return () => {
      mine.closed = true;
      mine.abort?.abort();
      endPreview();
      for (const release of mine.releases) release();
    };
  }, []);

  async function chooseFile() {
    const [picked] = await chooseFiles('audio');
    if (!picked) return;
    const mine = owned.current;
    mine.abort = new AbortController();
    const task = { signal: mine.abort.signal, onProgress: setProgress };
    setError(undefined);
    setProgress(0);
    const [failure, imported] = await attempt(() =>
      services.storage.importAudio(picked, task),
    );
    setProgress(null);
    if (failure) {
      if (!(failure instanceof Cancelled)) setError(describeFailure(failure));
      return;
    }
    if (mine.closed) return void imported.release();
    mine.releases.push(imported.release);
    setAudio({ type: 'file', asset: imported.asset });
    onFileChosen(imported.asset.fileName);
    refreshPlayers([imported.asset.localPath]);
    findMissingFiles();
  }

  return {
    audio,
    progress,
    error,
    changed: audio !== initial,
    chooseFile,
    cancelImport: () => owned.current.abort?.abort(),
    takeFromLibrary(key: string) {
      setError(undefined);
      setAudio({ type: 'library', key });
    },
  };
}

export type CueAudioState = ReturnType<typeof useCueAudio>;
