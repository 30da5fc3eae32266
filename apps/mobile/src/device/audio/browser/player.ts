import {
  type Player,
  type PlayerListener,
  playbackFailure,
} from '@stagecue/playback';
import { audioContext, isRunning, wake } from './context';
import type { Feed } from './feed';
import { createRampedGain } from './ramped-gain';

const ANTI_CLICK_MS = 5;
/** Long enough for the audio thread to have rendered the anti-click ramp. */
const RAMP_RENDERED_MS = 60;
/** A first touch may rest this long before it lifts and the browser allows sound. */
const CONSENT_LIMIT_MS = 3000;

export function createBrowserPlayer(feed: Feed): Player {
  const level = createRampedGain();
  /** Separate from the level, so that a stop never has to cancel a fade. */
  const gate = createRampedGain();
  /** Identifies the present start; what an earlier one left pending is void. */
  let run: object | undefined;
  let hasSounded = false;
  let gateIsOpen = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function later(ms: number, work: () => void) {
    clearTimeout(timer);
    timer = setTimeout(work, ms);
  }

  function sound(listener: PlayerListener) {
    clearTimeout(timer);
    feed.pause();
    // From the top, the file's own attack is kept as it is.
    gate.rampTo(1, hasSounded ? ANTI_CLICK_MS : 0);
    level.node.connect(gate.node).connect(audioContext().destination);
    feed.run(level.node, listener);
    hasSounded = true;
    gateIsOpen = true;
  }

  function mute() {
    run = undefined;
    if (!gateIsOpen) return;
    gateIsOpen = false;
    // On a suspended context a ramp would wait, and be heard when it wakes.
    gate.rampTo(0, isRunning() ? ANTI_CLICK_MS : 0);
  }

  function release() {
    gate.node.disconnect();
    feed.release();
  }

  return {
    isBroken: feed.isBroken,
    start(gain, { onEnded, onFailed }) {
      const thisRun = {};
      run = thisRun;
      const listener: PlayerListener = {
        onEnded: () => run === thisRun && onEnded(),
        onFailed: (error) => run === thisRun && onFailed(error),
      };
      level.set(gain);
      if (isRunning()) return sound(listener);
      later(CONSENT_LIMIT_MS, () => listener.onFailed(playbackFailure('busy')));
      void wake().then(() => run === thisRun && isRunning() && sound(listener));
    },
    rampTo: level.rampTo,
    mute,
    pause() {
      mute();
      later(isRunning() ? RAMP_RENDERED_MS : 0, feed.pause);
    },
    dispose() {
      mute();
      clearTimeout(timer);
      // At once where it can be, since the next player may need its memory.
      if (hasSounded) later(RAMP_RENDERED_MS, release);
      else release();
    },
  };
}
