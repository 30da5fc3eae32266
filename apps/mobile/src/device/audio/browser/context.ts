import { attempt } from '@stagecue/models';

/** A touch counts as the operator's consent to sound only when the finger lifts. */
const CONSENTING_EVENTS = ['pointerdown', 'pointerup', 'touchend', 'keydown'];

let context: AudioContext | undefined;
let onInterrupted: (() => void) | undefined;

const interrupt = () => onInterrupted?.();

export const isRunning = () => audioContext().state === 'running';

/** Settles only once the browser allows sound. */
export const wake = () => attempt(() => audioContext().resume());

function createContext() {
  const created = new AudioContext({ latencyHint: 'interactive' });
  // The app never suspends it, so any change but "running" is the system's doing.
  created.addEventListener('statechange', () => {
    if (created.state !== 'running') interrupt();
  });
  for (const type of CONSENTING_EVENTS) {
    addEventListener(type, () => isRunning() || wake(), { capture: true });
  }
  return created;
}

export function audioContext(): AudioContext {
  context ??= createContext();
  return context;
}

export const session = {
  interrupt,
  open(listener: () => void) {
    onInterrupted = listener;
    void wake();
  },
  close() {
    onInterrupted = undefined;
  },
};
