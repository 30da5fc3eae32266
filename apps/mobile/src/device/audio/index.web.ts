import type { AudioOutput, Clock } from '@stagecue/playback';
import { createBufferFeed } from './browser/buffer-feed';
import { session } from './browser/context';
import {
  decodedSounds,
  deservesCleanSeam,
  isShortLoop,
} from './browser/decoded-sounds';
import { loadElement, unloadElement } from './browser/media-element';
import { createBrowserPlayer } from './browser/player';
import { readStored } from './browser/read-source';
import { loadStreamFeed } from './browser/stream-feed';

const PLAYER_BUDGET = 40;

export const clock: Clock = {
  now: () => performance.now(),
  after(ms, work) {
    const handle = setTimeout(work, ms);
    return () => clearTimeout(handle);
  },
};

export const output: AudioOutput = {
  playerBudget: PLAYER_BUDGET,
  async load(recording, { ahead }) {
    if (ahead || isShortLoop(recording)) await decodedSounds.decode(recording);
    const decoded = decodedSounds.borrow(recording);
    if (decoded)
      return createBrowserPlayer(createBufferFeed(decoded, recording.loop));
    const player = createBrowserPlayer(await loadStreamFeed(recording));
    return { ...player, isCramped: deservesCleanSeam(recording) };
  },
  forget: decodedSounds.forget,
  open: session.open,
  close() {
    session.close();
    decodedSounds.clear();
  },
};

export async function probeAudio(path: string): Promise<void> {
  const element = new Audio();
  await loadElement(element, await readStored(path));
  unloadElement(element);
}
