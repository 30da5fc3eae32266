import { audioContext } from './context';
import type { Decoded } from './decoded-sounds';
import type { Feed } from './feed';

/** Plays a decoded sound: it starts at once and loops without a gap. */
export function createBufferFeed(
  { buffer, region, giveBack }: Decoded,
  loop: boolean,
): Feed {
  const context = audioContext();
  // Between two samples the browser would interpolate, which dulls the sound.
  const onSample = (sec: number) =>
    Math.round(sec * buffer.sampleRate) / buffer.sampleRate;
  const passSec = onSample(region?.lengthSec ?? buffer.duration);
  const loopStart = onSample(region?.startSec ?? 0);
  const options = { buffer, loop, loopStart, loopEnd: loopStart + passSec };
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
      node = new AudioBufferSourceNode(context, options);
      node.onended = () => listener.onEnded();
      node.connect(into);
      runningSince = context.currentTime;
      node.start(0, loop ? playedSec % passSec : playedSec);
    },
    pause,
    release() {
      pause();
      giveBack();
    },
  };
}
