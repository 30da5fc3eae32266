import { playbackFailure, type Recording } from '@stagecue/playback';
import { session } from './context';
import { putDeckBack, takeDeck } from './decks';
import type { Feed } from './feed';

/** Plays from the file through a media element, so length costs no memory. */
export async function loadStreamFeed({
  source,
  loop,
}: Recording): Promise<Feed> {
  const deck = await takeDeck(source);
  const { element, node } = deck;
  let running = false;
  let heldAtSec = 0;

  element.loop = loop;
  element.onended = null;
  // Media keys and the system pause and start elements without asking.
  element.onpause = () => {
    if (running && element.paused && !element.ended) session.interrupt();
  };
  element.onplay = () => {
    if (running) return;
    element.pause();
    element.currentTime = heldAtSec;
  };

  return {
    isBroken: () => element.error !== null,
    run(into, listener) {
      // Paused in its last moment: `play` would start it again from the top.
      if (element.ended) return queueMicrotask(listener.onEnded);
      running = true;
      node.connect(into);
      element.onended = () => listener.onEnded();
      element.onerror = () =>
        listener.onFailed(playbackFailure('unplayable', element.error));
      element.play().catch((error: Error) => {
        // An AbortError only says that a pause came first.
        if (error.name === 'AbortError') return;
        listener.onFailed(playbackFailure('busy', error));
      });
    },
    pause() {
      running = false;
      element.pause();
      heldAtSec = element.currentTime;
    },
    release() {
      running = false;
      putDeckBack(deck);
    },
  };
}
