import { attempt, attemptSync } from '@stagecue/models';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createKeepAlive, type KeepAlive } from './keep-alive';

let onInterrupted: (() => void) | undefined;
let keepAlivePlayer: KeepAlive | undefined;
let configured: Promise<void> | undefined;

/** Never rejects: a cue is better played in the wrong mode than not at all. */
function configure() {
  configured ??= attempt(() =>
    // All three together, as iOS resets what is left out. Only `doNotMix` notices a call.
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),
  ).then(([error]) => {
    if (error) configured = undefined;
  });
  return configured;
}

function dropKeepAlive() {
  keepAlivePlayer?.dispose();
  keepAlivePlayer = undefined;
}

const interrupt = () => onInterrupted?.();

/** Its failure, as on a full disk, must not cost a cue. The next start tries again. */
function keepAlive() {
  if (Platform.OS !== 'android' || !onInterrupted) return;
  attemptSync(() => {
    if (keepAlivePlayer?.isBroken()) dropKeepAlive();
    keepAlivePlayer ??= createKeepAlive(interrupt);
    keepAlivePlayer.run();
  });
}

export const session = {
  configure,
  interrupt,
  keepAlive,
  open(listener: () => void) {
    onInterrupted = listener;
    void configure().then(keepAlive);
  },
  close() {
    onInterrupted = undefined;
    dropKeepAlive();
  },
};
