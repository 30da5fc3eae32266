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
    element.onseeked = () => resolve();
    element.onerror = () =>
      reject(playbackFailure('unplayable', element.error));
  }).finally(() => clearInterval(timeout));
}

/** Only loading nothing makes the browser let go of its decoder. */
export function unloadElement(element: HTMLAudioElement) {
  const url = element.src;
  element.removeAttribute('src');
  element.load();
  URL.revokeObjectURL(url);
}

export function loadElement(element: HTMLAudioElement, blob: Blob) {
  unloadElement(element);
  element.src = URL.createObjectURL(blob);
  return onFailure(
    () => whenPlayable(element),
    () => unloadElement(element),
  );
}

export function rewindElement(element: HTMLAudioElement) {
  element.currentTime = 0;
  return whenPlayable(element);
}
