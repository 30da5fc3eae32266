import { attemptSync } from '@stagecue/models';
import { createAudioPlayer } from 'expo-audio';
import { runDueTimers } from './clock';
import { releaseNativePlayer } from './native-player';
import { silentWavUri } from './silent-wav';

const TICK_MS = 25;

export type KeepAlive = ReturnType<typeof createKeepAlive>;

/**
 * Android ends background sound after about 3 minutes unless a player is on the
 * lock screen. This silent loop is that player, and its status events stand in
 * for the JS timers, which stop when the screen locks.
 */
export function createKeepAlive(onPaused: () => void) {
  const native = createAudioPlayer(
    { uri: silentWavUri() },
    { updateInterval: TICK_MS, keepAudioSessionActive: true },
  );
  let playing = false;
  let broken = false;

  const events = native.addListener('playbackStatusUpdate', (status) => {
    broken ||= Boolean(status.error);
    const wasPaused = playing && !status.playing && status.isLoaded;
    playing = status.playing;
    if (wasPaused && !broken) onPaused();
    runDueTimers();
  });

  native.volume = 0;
  native.loop = true;
  // Once for each player: registering one again can crash the service.
  const [refused] = attemptSync(() =>
    native.setActiveForLockScreen(
      true,
      { title: 'Stage Sound Cue', artist: 'A sound set is open' },
      { isLiveStream: true, showSeekBackward: false, showSeekForward: false },
    ),
  );

  return {
    // Android refuses the service to an app that is off screen.
    isBroken: () => broken || refused !== null,
    run() {
      if (!playing) native.play();
    },
    dispose() {
      events.remove();
      attemptSync(() => native.clearLockScreenControls());
      releaseNativePlayer(native);
    },
  };
}
