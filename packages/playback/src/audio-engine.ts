import type { Cue, SoundSource } from '@stagecue/models';

export type PlayableCue = Pick<
  Cue,
  | 'id'
  | 'number'
  | 'name'
  | 'color'
  | 'volume'
  | 'fadeInSec'
  | 'fadeOutSec'
  | 'loop'
>;

export interface Sound {
  cue: PlayableCue;
  source: SoundSource;
}

export type VoiceState =
  'loading' | 'fadingIn' | 'playing' | 'fadingOut' | 'paused' | 'stopped';

export interface Voice {
  id: string;
  cueId: string;
  /** As it was when fired: edits apply from the next play. */
  sound: Sound;
  startedAt: number;
  state: VoiceState;
}

export interface PlaybackState {
  /** One entry a cue, oldest first. A re-fired cue keeps its place. */
  voices: readonly Voice[];
  /** Voices are paused by an interruption and wait for `resume`. */
  interrupted: boolean;
}

type Unsubscribe = () => void;

/** No method throws: a sound that cannot play ends with a failure. */
export interface AudioEngine {
  /** Starts a ready player before it returns. Returns the voice's id. */
  play(sound: Sound): string;
  /** Applies the cue's fade-out. A second stop during that fade cuts it. */
  stop(voiceId: string): void;
  /** Stops one voice at once, whatever its fade-out. */
  cut(voiceId: string): void;
  stopAll(): void;
  fadeAll(): void;
  resume(): void;
  setVolume(voiceId: string, volume: number): void;
  onEnded(listener: (voice: Voice, failure?: Error) => void): Unsubscribe;
  /** Hears of state changes only, never of time passing. */
  onChange(listener: (state: PlaybackState) => void): Unsubscribe;
  /** The voice's position, within the current pass for a loop. */
  elapsedMs(voiceId: string): number;
  /** Makes players ready one at a time, most wanted first. Replaces the last list. */
  prepare(sounds: readonly Sound[]): void;
  /** Drops idle players of a stored file that was repaired. */
  forget(path: string): void;
  /** Takes the audio session while a set is open. */
  open(): void;
  /** Stops everything and frees every player. */
  close(): void;
}
