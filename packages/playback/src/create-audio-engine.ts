import { attemptSync } from '@stagecue/models';
import { createAnnouncer } from './announcer';
import type { AudioEngine, Sound } from './audio-engine';
import { fadesOf } from './envelope';
import { CROSSFADE_MS, Firing } from './firing';
import type { AudioOutput, Clock } from './output';
import { createPlayerPool } from './player-pool';

/** Leaves the output's own delay inside the promised 3 s. */
const FADE_ALL_MS = 2850;

interface EngineParts {
  output: AudioOutput;
  clock: Clock;
  newId(): string;
}

/** A cue's place in the playing strip. */
interface Entry {
  firing: Firing;
  /** Earlier firings too: a stop aimed just before a re-fire must still land. */
  voiceIds: Set<string>;
}

export function createAudioEngine({
  output,
  clock,
  newId,
}: EngineParts): AudioEngine {
  const pool = createPlayerPool(output, clock);
  const entries = new Map<string, Entry>();
  /** Firings that a re-fire replaced, for the length of the crossfade. */
  const outgoing = new Set<Firing>();
  let isOpen = false;

  const listed = () => [...entries.values()].map((entry) => entry.firing);
  const outgoingOf = (cueId: string) =>
    [...outgoing].filter((firing) => firing.voice.cueId === cueId);
  const news = createAnnouncer(() => listed().map((firing) => firing.voice));
  const find = (voiceId: string) =>
    [...entries.values()].find((entry) => entry.voiceIds.has(voiceId))?.firing;

  function onEnded(firing: Firing, failure?: Error) {
    news.after(() => {
      const { cueId } = firing.voice;
      outgoing.delete(firing);
      news.ended(firing.voice, failure);
      if (entries.get(cueId)?.firing !== firing) return;
      entries.delete(cueId);
      for (const old of outgoingOf(cueId)) old.end();
    });
  }

  const around = { clock, pool, onChange: news.flush, onEnded };

  function fire(id: string, sound: Sound) {
    const earlier = entries.get(sound.cue.id);
    const firing = new Firing(id, sound, around);
    const voiceIds = (earlier?.voiceIds ?? new Set<string>()).add(id);
    entries.set(sound.cue.id, { firing, voiceIds });
    if (earlier) outgoing.add(earlier.firing);
    const crossfade = outgoingOf(sound.cue.id).some((old) => old.isSounding);
    firing.begin({ crossfade });
    earlier?.firing.fadeOut(CROSSFADE_MS);
    open();
  }

  function stop(firing: Firing) {
    if (firing.state === 'fadingOut') return firing.end();
    firing.fadeOut(fadesOf(firing.voice.sound).outMs);
  }

  /** Pausing or freeing a player can block, so every one is silenced first. */
  function muteAll() {
    const all = [...listed(), ...outgoing];
    for (const firing of all) firing.mute();
    return all;
  }

  function stopAll() {
    for (const firing of muteAll()) firing.end();
  }

  function fadeAll() {
    for (const firing of listed()) {
      const ownMs = fadesOf(firing.voice.sound).outMs || Infinity;
      firing.fadeOut(Math.min(ownMs, FADE_ALL_MS));
    }
  }

  function interrupt() {
    for (const firing of muteAll()) {
      if (outgoing.has(firing)) firing.end();
      else firing.pause();
    }
  }

  function open() {
    if (isOpen) return;
    const [error] = attemptSync(() => output.open(() => news.after(interrupt)));
    isOpen = !error;
  }

  function close() {
    stopAll();
    pool.empty();
    isOpen = false;
    output.close();
  }

  function withVoice(voiceId: string, command: (firing: Firing) => void) {
    const firing = find(voiceId);
    if (firing) news.after(() => command(firing));
  }

  return {
    play(sound) {
      const id = newId();
      news.after(() => fire(id, sound));
      return id;
    },
    stop: (voiceId) => withVoice(voiceId, stop),
    cut: (voiceId) => withVoice(voiceId, (firing) => firing.end()),
    setVolume: (voiceId, volume) =>
      withVoice(voiceId, (firing) => firing.setVolume(volume)),
    stopAll: () => news.after(stopAll),
    fadeAll: () => news.after(fadeAll),
    resume: () =>
      news.after(() => {
        for (const firing of listed()) firing.resume();
      }),
    elapsedMs(voiceId) {
      const firing = find(voiceId);
      if (!firing) return 0;
      const { cue, source } = firing.voice.sound;
      if (source.durationMs <= 0) return firing.soundedMs;
      return cue.loop
        ? firing.soundedMs % source.durationMs
        : Math.min(firing.soundedMs, source.durationMs);
    },
    onEnded: news.onEnded,
    onChange: news.onChange,
    prepare: pool.want,
    forget: pool.forget,
    open,
    close: () => news.after(close),
  };
}
