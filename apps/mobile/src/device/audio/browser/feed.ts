import type { PlayerListener } from '@stagecue/playback';

/** Where a player's samples come from. It knows nothing of gain. */
export interface Feed {
  isBroken(): boolean;
  /** Starts, or goes on from where it was paused. */
  run(into: AudioNode, listener: PlayerListener): void;
  pause(): void;
  release(): void;
}
