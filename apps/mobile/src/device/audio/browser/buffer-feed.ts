import { audioContext } from './context';
import type { Decoded } from './decoded-sounds';
import type { Feed } from './feed';

/** Plays a decoded sound: it starts at once and loops without a gap. */
export function createBufferFeed(
  { buffer, giveBack }: Decoded,
  loop: boolean,
): Feed {
  const context = audioContext();
  let node: AudioBufferSourceNode | undefined;
  let playedSec = 0;
  let runningSince = 0;

  function pause() {
    if (!node) return;
    playedSec += context.currentTime - runningSince;
    node.onended = null;
    node.stop();
    node.disconnect();
    node = undefined;
  }

  return {
    isBroken: () => false,
    run(into, listener) {
      node = new AudioBufferSourceNode(context, { buffer, loop });
      node.onended = () => listener.onEnded();
      node.connect(into);
      runningSince = context.currentTime;
      node.start(0, loop ? playedSec % buffer.duration : playedSec);
    },
    pause,
    release() {
      pause();
      giveBack();
    },
  };
}
