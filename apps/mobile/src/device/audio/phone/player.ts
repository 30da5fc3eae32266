import { attempt, attemptSync } from '@stagecue/models';
import {
  type Cancel,
  type Player,
  type PlayerListener,
  playbackFailure,
} from '@stagecue/playback';
import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { clock, runDueTimers } from './clock';
import { releaseNativePlayer } from './native-player';
import { session } from './session';
import { createSteppedVolume } from './stepped-volume';

const POLL_MS = 100;
/** A pause this close to either end of the file may be the file's own doing. */
const EDGE_SEC = 0.1;
const SEAM_GRACE_MS = 200;
const FINISH_GRACE_MS = 50;

const isNearEnd = ({ currentTime, duration }: AudioStatus) =>
  duration > 0 && duration - currentTime < EDGE_SEC;

/**
 * expo-audio reports no interruptions: it pauses players and later restarts
 * them. So any pause that was not asked for is one, and any such start is undone.
 */
export function createPhonePlayer(native: AudioPlayer, loop: boolean): Player {
  const volume = createSteppedVolume(native);
  const isIos = Platform.OS === 'ios';
  let listener: PlayerListener | undefined;
  let running = false;
  /** Until then, a status that says "paused" may date from before the start. */
  let seenPlaying = false;
  let broken = false;
  let heldAtSec = 0;
  let restingSince: number | null = null;
  let cancelPoll: Cancel | undefined;

  const mute = () => volume.rampTo(0, 0);

  /** Android restores the last volume that JS set, so zero keeps a restart silent. */
  function hold() {
    running = false;
    cancelPoll?.();
    mute();
    native.pause();
  }

  function undoStart({ duration }: AudioStatus) {
    hold();
    // A file of unknown length cannot seek: Android would send it to its start.
    if (duration === 0 && heldAtSec > 0) return;
    void attempt(() => native.seekTo(heldAtSec, 0, 0));
  }

  /**
   * iOS can rest for a moment between two passes of a loop. It also only estimates
   * the length of some files, so one can stop anywhere just before its finish is told.
   */
  function mayBeItsOwnRest(status: AudioStatus) {
    const atEdge = isNearEnd(status) || status.currentTime < EDGE_SEC;
    if (!isIos || (loop && !atEdge)) return false;
    restingSince ??= clock.now();
    const graceMs = loop ? SEAM_GRACE_MS : FINISH_GRACE_MS;
    return clock.now() - restingSince < graceMs;
  }

  /** Only a headset can run an idle player to its end, where it is of no use. */
  function finish() {
    if (broken) return;
    broken = true;
    cancelPoll?.();
    listener?.onEnded();
  }

  function onUnaskedPause(status: AudioStatus) {
    if (!loop && isNearEnd(status)) finish();
    else if (!mayBeItsOwnRest(status)) session.interrupt();
  }

  function onStatus(status: AudioStatus) {
    if (status.error) {
      broken = true;
      return listener?.onFailed(playbackFailure('unplayable', status.error));
    }
    if (status.didJustFinish || status.playbackState === 'ended') {
      return finish();
    }
    // After a reset iOS builds the player anew, at full volume.
    const wasReset = status.mediaServicesDidReset;
    if (!running) return (status.playing || wasReset) && undoStart(status);
    if (wasReset) return session.interrupt();
    if (status.playing) {
      seenPlaying = true;
      restingSince = null;
    }
    const paused = status.isLoaded && status.timeControlStatus === 'paused';
    if (seenPlaying && paused) onUnaskedPause(status);
  }

  /** iOS may send no event for a pause. Getters block on Android, which always does. */
  function poll() {
    cancelPoll = clock.after(POLL_MS, poll);
    if (native.paused) onUnaskedPause(native.currentStatus);
    else restingSince = null;
  }

  const events = native.addListener('playbackStatusUpdate', (status) => {
    onStatus(status);
    runDueTimers();
  });

  return {
    isBroken: () => broken,
    start(gain, newListener) {
      volume.rampTo(gain, 0);
      const [error] = attemptSync(() => native.play());
      if (error) {
        mute();
        throw playbackFailure('busy', error);
      }
      listener = newListener;
      running = true;
      seenPlaying = false;
      restingSince = null;
      if (isIos) cancelPoll = clock.after(POLL_MS, poll);
      session.keepAlive();
    },
    rampTo: volume.rampTo,
    mute,
    pause() {
      hold();
      heldAtSec = native.currentTime;
    },
    dispose() {
      listener = undefined;
      cancelPoll?.();
      attemptSync(mute);
      attemptSync(() => events.remove());
      releaseNativePlayer(native);
    },
  };
}
