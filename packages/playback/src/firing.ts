import { attemptSync } from '@stagecue/models';
import type { Sound, Voice, VoiceState } from './audio-engine';
import {
  type Envelope,
  easedInto,
  envelopeOf,
  fadedOut,
  gainAt,
  lengthOf,
  nextTurn,
  phaseAt,
} from './envelope';
import { forOperator, playbackFailure } from './failures';
import type { Cancel, Clock, Player } from './output';
import type { PlayerPool } from './player-pool';

export const CROSSFADE_MS = 50;
/** A cue that came in later than this would be a wrong sound. */
export const LOAD_LIMIT_MS = 4000;
const CATCH_UP_MS = 10;

interface Surroundings {
  clock: Clock;
  pool: PlayerPool;
  onChange(): void;
  onEnded(firing: Firing, failure?: Error): void;
}

/** One firing of one cue, from loading to silence. Once stopped, it is for good. */
export class Firing {
  voice: Voice;
  private envelope: Envelope;
  private player?: Player;
  private cancelTimer?: Cancel;
  private soundedBeforeMs = 0;
  private soundingSince: number | null = null;

  constructor(
    id: string,
    sound: Sound,
    private readonly around: Surroundings,
  ) {
    const startedAt = around.clock.now();
    this.voice = {
      id,
      cueId: sound.cue.id,
      sound,
      startedAt,
      state: 'loading',
    };
    this.envelope = envelopeOf(sound, sound.cue.volume);
  }

  get state() {
    return this.voice.state;
  }

  get isSounding() {
    return this.soundingSince !== null;
  }

  get soundedMs() {
    if (this.soundingSince === null) return this.soundedBeforeMs;
    return this.soundedBeforeMs + this.around.clock.now() - this.soundingSince;
  }

  begin({ crossfade }: { crossfade: boolean }) {
    if (crossfade) {
      const silence = { atMs: 0, gain: 0 };
      this.envelope = easedInto(this.envelope, silence, CROSSFADE_MS);
    }
    this.player = this.around.pool.takeReady(this.voice.sound);
    if (this.player) this.startOrFail(this.player);
    else void this.load();
  }

  /** A voice that is not sounding has nothing to fade, and ends at once. */
  fadeOut(ms: number) {
    if (!this.isSounding) return this.end();
    const atMs = this.soundedMs;
    const leftMs = lengthOf(this.voice.sound) - atMs;
    // Past its stated length the sound is still going, so it still needs a fade.
    const fadeMs = leftMs > 0 ? Math.min(ms, leftMs) : ms;
    this.envelope = fadedOut(this.envelope, atMs, fadeMs);
    this.follow();
  }

  setVolume(volume: number) {
    const atMs = this.soundedMs;
    if (atMs >= this.envelope.fadeOutStartMs) return;
    const from = { atMs, gain: gainAt(this.envelope.points, atMs) };
    const changed = envelopeOf(this.voice.sound, volume);
    if (!this.isSounding) {
      this.envelope = changed;
      return;
    }
    this.envelope = easedInto(changed, from, CROSSFADE_MS);
    this.follow();
  }

  mute() {
    attemptSync(() => this.player?.mute());
  }

  pause() {
    if (this.state === 'paused' || this.state === 'stopped') return;
    this.halt();
    const [error] = attemptSync(() => this.player?.pause());
    if (error) return this.end(error);
    this.enter('paused');
  }

  /** Stays paused if the system refuses, so Resume can be tried after the call. */
  resume() {
    if (this.state !== 'paused') return;
    if (!this.player) return this.awaitPlayer();
    if (this.player.isBroken()) return this.end(playbackFailure('unplayable'));
    this.start(this.player);
  }

  end(failure?: Error) {
    if (this.state === 'stopped') return;
    this.halt();
    this.enter('stopped');
    if (this.player) this.around.pool.giveBack(this.player);
    this.player = undefined;
    this.around.onEnded(this, failure && forOperator(failure));
  }

  private async load() {
    this.awaitPlayer();
    const [error, player] = await this.around.pool.load(this.voice.sound);
    if (error) return this.end(error);
    if (this.state === 'stopped') return this.around.pool.giveBack(player);
    this.player = player;
    if (this.state === 'loading') this.startOrFail(player);
  }

  private awaitPlayer() {
    this.setTimer(LOAD_LIMIT_MS, () => this.end(playbackFailure('slow')));
    this.enter('loading');
  }

  private startOrFail(player: Player) {
    const error = this.start(player);
    if (error) this.end(error);
  }

  private start(player: Player): Error | null {
    const [error] = attemptSync(() =>
      player.start(gainAt(this.envelope.points, this.soundedMs), {
        onEnded: () => this.end(),
        onFailed: (failure) => this.end(failure),
      }),
    );
    if (error) return error;
    this.soundingSince = this.around.clock.now();
    this.follow();
    return null;
  }

  /** Aims at the envelope's next turn, so a late timer never stretches a fade. */
  private follow() {
    const atMs = this.soundedMs;
    const phase = phaseAt(this.envelope, atMs);
    if (phase === 'stopped') return this.end();
    const turnMs = nextTurn(this.envelope, atMs);
    const waitMs = turnMs - atMs;
    const [error] = attemptSync(() => this.aim(atMs, turnMs));
    if (error) return this.end(error);
    // Whole milliseconds, or rounding could leave the timer forever short of the turn.
    this.setTimer(Math.ceil(waitMs), () => this.follow());
    this.enter(phase);
  }

  private aim(atMs: number, turnMs: number) {
    const { points } = this.envelope;
    const gain = gainAt(points, turnMs);
    const isLevel = gain === gainAt(points, atMs);
    // A level stretch is joined promptly if a stall kept the player from reaching it.
    this.player?.rampTo(gain, isLevel ? CATCH_UP_MS : turnMs - atMs);
  }

  private setTimer(ms: number, work: () => void) {
    this.cancelTimer?.();
    this.cancelTimer =
      ms < Infinity ? this.around.clock.after(ms, work) : undefined;
  }

  private halt() {
    this.cancelTimer?.();
    this.soundedBeforeMs = this.soundedMs;
    this.soundingSince = null;
  }

  private enter(state: VoiceState) {
    if (state === this.state) return;
    this.voice = { ...this.voice, state };
    if (state !== 'stopped') this.around.onChange();
  }
}
