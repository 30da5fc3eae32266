import { attemptSync, onFailure } from '@stagecue/models';
import { playbackFailure } from '@stagecue/playback';
import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { clock } from './clock';

const LOAD_TIMEOUT_MS = 10_000;
/** Also the pace of fades on a locked Android phone that has no keep-alive player. */
const STATUS_INTERVAL_MS = 250;

/** `remove` alone leaves it sounding, and no step may be lost to an earlier one's error. */
export function releaseNativePlayer(native: AudioPlayer): void {
  attemptSync(() => {
    native.volume = 0;
  });
  attemptSync(() => native.pause());
  attemptSync(() => native.remove());
  attemptSync(() => native.release());
}

function whenLoaded(native: AudioPlayer) {
  return new Promise<void>((resolve, reject) => {
    const cancelTimeout = clock.after(LOAD_TIMEOUT_MS, () =>
      settle(playbackFailure('slow')),
    );
    // Errors arrive only as status events.
    const events = native.addListener('playbackStatusUpdate', (status) => {
      if (status.error) settle(playbackFailure('unplayable', status.error));
      else if (status.isLoaded) settle();
    });
    function settle(failure?: Error) {
      cancelTimeout();
      events.remove();
      if (failure) reject(failure);
      else resolve();
    }
    // It loads on another thread, and may have finished before anyone listened.
    if (native.isLoaded) settle();
  });
}

export function loadNativePlayer(uri: string, loop: boolean) {
  const native = createAudioPlayer(
    { uri },
    // Otherwise iOS gives up the audio session 100 ms after any pause.
    { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS },
  );
  return onFailure(
    async () => {
      // A headset button can start an idle player.
      native.volume = 0;
      native.loop = loop;
      await whenLoaded(native);
      return native;
    },
    () => releaseNativePlayer(native),
  );
}
