import { onFailure } from '@stagecue/models';
import { playbackFailure } from '@stagecue/playback';

const LOAD_TIMEOUT_MS = 10_000;

/** `canplay` means that the first audio was decoded, not just that the container was read. */
function whenPlayable(element: HTMLAudioElement) {
  let timeout: ReturnType<typeof setInterval>;
  return new Promise<void>((resolve, reject) => {
    timeout = setInterval(() => {
      // A browser may put off loading media until its tab is looked at again.
      if (!document.hidden) reject(playbackFailure('slow'));
    }, LOAD_TIMEOUT_MS);
    element.oncanplay = () => resolve();
    element.onerror = () =>
      reject(playbackFailure('unplayable', element.error));
  }).finally(() => clearInterval(timeout));
}

export async function loadElement(blob: Blob) {
  const url = URL.createObjectURL(blob);
  const element = new Audio(url);

  function release() {
    element.pause();
    // Only loading nothing makes the browser let go of its decoder.
    element.removeAttribute('src');
    element.load();
    URL.revokeObjectURL(url);
  }

  await onFailure(() => whenPlayable(element), release);
  return { element, release };
}
