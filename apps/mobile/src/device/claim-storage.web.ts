import { Refusal } from '@stagecue/models';

const LOCK = 'stage-sound-cue';
// A reloading page lets go of the lock a moment after the new one asks.
const PATIENCE_MS = 400;

let claim: Promise<void> | undefined;

/** One tab at a time owns the data. Another waits, and takes over when that one closes. */
export async function claimStorage(onWaiting: () => void) {
  if (!isSecureContext) {
    throw new Refusal(
      'Open the app from localhost or over HTTPS. Browsers offer no storage otherwise.',
    );
  }
  claim ??= new Promise((claimed) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      // Not awaited: a browser may ask the user first.
      navigator.storage.persist();
      claimed();
      return new Promise(() => {});
    });
  });
  return claim;
}
