import type { SoundSource } from '@stagecue/models';

export type Cancel = () => void;

export interface Clock {
  /** Milliseconds that never run backwards. */
  now(): number;
  /** Must also fire while the screen is locked. */
  after(ms: number, work: () => void): Cancel;
}

/** What a player is loaded with. Cues that agree on it can share a ready player. */
export interface Recording {
  source: SoundSource;
  loop: boolean;
}

/** Never called from inside one of the player's own methods, nor after `dispose`. */
export interface PlayerListener {
  onEnded(): void;
  onFailed(error: Error): void;
}

/**
 * Plays its recording once and is then thrown away, so no level, position or
 * pending resume can carry over from one firing to the next.
 */
export interface Player {
  /** It would play better if other players gave up their memory and it were made again. */
  readonly isCramped?: boolean;
  /** True once it has failed, which can happen while it waits to be fired. */
  isBroken(): boolean;
  /** Starts, or goes on from where it was paused. Throws if the system refuses. */
  start(gain: number, listener: PlayerListener): void;
  /** Moves in a straight line from the present gain. */
  rampTo(gain: number, ms: number): void;
  /** The quickest way to silence. Always followed by `pause` or `dispose`. */
  mute(): void;
  /** Silent until the next `start`, whatever the system does meanwhile. */
  pause(): void;
  dispose(): void;
}

export interface AudioOutput {
  /** How many players may exist before idle ones have to go. */
  playerBudget: number;
  /** Always settles. With `ahead` nobody is waiting, so it may take its time. */
  load(recording: Recording, options: { ahead: boolean }): Promise<Player>;
  /** Drops anything remembered of a stored file. */
  forget(path: string): void;
  open(onInterrupted: () => void): void;
  close(): void;
}

export const recordingKey = ({ source, loop }: Recording) =>
  `${loop}:${source.type}:${source.type === 'file' ? source.path : source.key}`;

export const isStoredAt = (source: SoundSource, path: string) =>
  source.type === 'file' && source.path === path;
