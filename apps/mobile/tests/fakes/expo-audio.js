// expo-audio as its Swift and Kotlin source behaves, traps included. Use it with
// jest.mock('expo-audio', () => require('../fakes/expo-audio')) and inspect `phone`.
import { Platform } from 'react-native';

const DEFAULT_FILE = { durationMs: 60_000, loadMs: 5 };
const isIos = () => Platform.OS === 'ios';

const players = new Set();
const nativeTimers = new Set();
const freshState = () => ({
  describe: () => ({}),
  log: [],
  mode: null,
  inCall: false,
  locked: false,
  heldTimers: [],
});
let state = freshState();

/** Native work uses intervals, which a locked screen does not stop here. */
function every(ms, work) {
  const timer = setInterval(work, ms);
  nativeTimers.add(timer);
  return () => {
    clearInterval(timer);
    nativeTimers.delete(timer);
  };
}

function later(ms, work) {
  const cancel = every(Math.max(1, Math.ceil(ms)), () => {
    cancel();
    work();
  });
  return cancel;
}

/** The native half of a player. */
class Native {
  listeners = new Set();
  volume = 1;
  loop = false;
  loaded = false;
  ended = false;
  wantsToPlay = false;
  /** Set by an interruption. `pause` does not clear it. */
  resumesByItself = false;
  registered = true;
  onLockScreen = false;
  playedMs = 0;
  since = null;
  stopClocks = [];

  constructor(uri, options) {
    Object.assign(this, { uri, options });
    this.file = { ...DEFAULT_FILE, ...state.describe(uri) };
    players.add(this);
    if (this.file.loadMs === Infinity) return;
    later(this.file.loadMs, () => {
      if (this.file.error) return this.emit({ error: this.file.error });
      this.change({ loaded: true });
      this.emit();
    });
  }

  get playing() {
    return this.since !== null;
  }

  get positionMs() {
    const ms = this.playedMs + (this.playing ? Date.now() - this.since : 0);
    const { durationMs } = this.file;
    return this.loop ? ms % durationMs : Math.min(ms, durationMs);
  }

  status() {
    const ready = isIos() ? 'readyToPlay' : this.ended ? 'ended' : 'ready';
    const knowsLength = this.loaded && !this.file.unseekable;
    const { durationMs, estimatedMs = durationMs } = this.file;
    return {
      currentTime: this.positionMs / 1000,
      duration: knowsLength ? estimatedMs / 1000 : 0,
      playbackState: this.loaded ? ready : 'idle',
      timeControlStatus: this.playing ? 'playing' : 'paused',
      playing: this.playing,
      isLoaded: this.loaded,
      loop: this.loop,
      didJustFinish: false,
      error: null,
    };
  }

  /** Events reach JS a moment after they were true. */
  emit(extra) {
    const status = { ...this.status(), ...extra };
    later(1, () => {
      for (const listener of [...this.listeners]) listener(status);
    });
  }

  change(changes, { quietly = false } = {}) {
    const wasPlaying = this.playing;
    this.playedMs = this.positionMs;
    for (const stop of this.stopClocks.splice(0)) stop();
    Object.assign(this, changes);
    const runs = this.wantsToPlay && this.loaded && !this.ended;
    this.since = runs ? Date.now() : null;
    if (runs) this.startClocks();
    if (runs !== wasPlaying && !quietly) this.emit();
    this.note();
  }

  startClocks() {
    const { updateInterval = 500 } = this.options;
    this.stopClocks.push(every(updateInterval, () => this.emit()));
    if (this.loop) return;
    const leftMs = this.file.durationMs - this.playedMs;
    this.stopClocks.push(later(leftMs, () => this.finish()));
  }

  /** Android does not pause at the end, so a rewind would start it again. */
  finish() {
    this.change({ ended: true, wantsToPlay: !isIos() }, { quietly: true });
    // On iOS the time observer can report the stop before the end is announced.
    if (isIos()) this.emit();
    this.emit({ didJustFinish: true });
  }

  heard() {
    const { uri, volume, positionMs, loop } = this;
    return this.playing && volume > 0 && { uri, volume, positionMs, loop };
  }

  note() {
    if (this.heard()) state.log.push({ ...this.heard(), at: Date.now() });
  }

  release() {
    this.change({ wantsToPlay: false }, { quietly: true });
    this.listeners.clear();
    players.delete(this);
  }
}

export function createAudioPlayer(source, options = {}) {
  const created = new Native(source.uri, options);
  function native() {
    if (players.has(created)) return created;
    throw new Error('Cannot use shared object that was already released');
  }
  return {
    get isLoaded() {
      return native().loaded;
    },
    get paused() {
      return !native().playing;
    },
    get currentTime() {
      return native().positionMs / 1000;
    },
    get currentStatus() {
      return native().status();
    },
    set loop(loop) {
      native().change({ loop });
    },
    set volume(volume) {
      native().volume = volume;
      native().note();
    },
    play() {
      if (isIos() && state.inCall) throw new Error('Session activation failed');
      native().change({ wantsToPlay: true });
    },
    pause: () => native().change({ wantsToPlay: false }),
    async seekTo(seconds) {
      const playedMs = native().file.unseekable ? 0 : seconds * 1000;
      native().change({ playedMs, ended: false });
      native().emit();
    },
    /** Only unregisters: the sound goes on. */
    remove() {
      native().registered = false;
    },
    release: () => native().release(),
    addListener(_event, listener) {
      native().listeners.add(listener);
      return { remove: () => created.listeners.delete(listener) };
    },
    setActiveForLockScreen(active) {
      if (active && native().onLockScreen) throw new Error('Service crashed');
      if (active && state.locked)
        throw new Error('Not allowed to start service');
      native().onLockScreen = active;
    },
    clearLockScreenControls() {
      native().onLockScreen = false;
    },
  };
}

/** As on iOS, what is left out goes back to its default. */
export async function setAudioModeAsync(mode) {
  state.mode = { interruptionMode: 'mixWithOthers', ...mode };
}

function pauseAll(changes, options) {
  for (const player of players) {
    if (!player.registered || !player.playing) continue;
    player.change({ wantsToPlay: false, ...changes }, options);
  }
}

const playersOf = (part) => [...players].filter((p) => p.uri.includes(part));

export const phone = {
  /** The audio mode belongs to the process and is kept. */
  reset() {
    for (const player of players) player.release();
    for (const timer of nativeTimers) clearInterval(timer);
    nativeTimers.clear();
    state = { ...freshState(), mode: state.mode };
  },
  /** `describe(uri)` may give `durationMs`, `estimatedMs`, `loadMs`, `error` and `unseekable`. */
  describeFiles(describe) {
    state.describe = describe;
  },
  /** Each sound heard now, as `{ uri, volume, positionMs, loop }`. */
  audible: () => [...players].map((player) => player.heard()).filter(Boolean),
  /** The same with `at`, for every start and volume step that could be heard. */
  everAudible: () => [...state.log],
  players: () => [...players],
  mode: () => state.mode,

  /** A call begins. iOS may send no status event for it: pass `quietly`. */
  interrupt({ quietly = false } = {}) {
    state.inCall = true;
    if (!isIos() && state.mode?.interruptionMode !== 'doNotMix') return;
    pauseAll({ resumesByItself: true }, { quietly: quietly && isIos() });
  },
  endInterruption() {
    state.inCall = false;
    for (const player of players) {
      if (!player.registered || !player.resumesByItself) continue;
      player.change({ wantsToPlay: true, resumesByItself: false });
    }
  },
  /** iOS pauses everything; Android carries on through the speaker. */
  unplugOutput: () => isIos() && pauseAll(),
  /** A headset or lock-screen button, on players whose uri contains `part`. */
  pressRemote(button, part) {
    for (const player of playersOf(part)) {
      player.change({ wantsToPlay: button === 'play' });
    }
  },
  breakPlayers(part) {
    for (const player of playersOf(part)) {
      player.change({ loaded: false }, { quietly: true });
      player.emit({ error: 'Source error' });
    }
  },

  /** Call after installing fake timers, and before the timeouts that a lock should stop. */
  makeLockable() {
    const original = globalThis.setTimeout;
    const lockable = (work, ms) =>
      original(() => (state.locked ? state.heldTimers.push(work) : work()), ms);
    globalThis.setTimeout = Object.assign(lockable, original);
  },
  /** Android stops JS timers, while status events go on. */
  lockScreen() {
    state.locked = !isIos();
    if (!state.mode?.shouldPlayInBackground) pauseAll();
  },
  unlockScreen() {
    state.locked = false;
    for (const work of state.heldTimers.splice(0)) work();
  },
};
