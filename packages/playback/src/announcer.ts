import { attemptSync } from '@stagecue/models';
import type { PlaybackState, Voice } from './audio-engine';

type EndListener = (voice: Voice, failure?: Error) => void;
type ChangeListener = (state: PlaybackState) => void;

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A screen that throws must not keep the others from hearing of a stop. */
function tell(work: () => void) {
  const [error] = attemptSync(work);
  if (error) console.error(error);
}

/** Holds news back until a command has reached every player. */
export function createAnnouncer(currentVoices: () => Voice[]) {
  const endListeners = new Set<EndListener>();
  const changeListeners = new Set<ChangeListener>();
  const endings: Parameters<EndListener>[] = [];
  let announced: readonly Voice[] = [];
  let held = false;

  function announceChange() {
    const voices = currentVoices();
    const same =
      voices.length === announced.length &&
      voices.every((voice, index) => voice === announced[index]);
    if (same) return false;
    announced = voices;
    const interrupted = voices.some((voice) => voice.state === 'paused');
    const state = { voices, interrupted };
    for (const listener of [...changeListeners]) tell(() => listener(state));
    return true;
  }

  function announceEnding() {
    const ending = endings.shift();
    if (!ending) return false;
    for (const listener of [...endListeners]) tell(() => listener(...ending));
    return true;
  }

  function flush() {
    if (held) return;
    held = true;
    // A listener may give commands, whose news then follows in order.
    let more = true;
    while (more) more = announceChange() || announceEnding();
    held = false;
  }

  return {
    flush,
    onEnded: (listener: EndListener) => subscribe(endListeners, listener),
    onChange: (listener: ChangeListener) =>
      subscribe(changeListeners, listener),
    ended(voice: Voice, failure?: Error) {
      endings.push([voice, failure]);
      flush();
    },
    after(command: () => void) {
      const wasHeld = held;
      held = true;
      tell(command);
      held = wasHeld;
      flush();
    },
  };
}
