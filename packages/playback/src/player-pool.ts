import { attempt, attemptSync } from '@stagecue/models';
import type { Sound } from './audio-engine';
import {
  type AudioOutput,
  type Cancel,
  type Clock,
  isStoredAt,
  type Player,
  type Recording,
  recordingKey,
} from './output';

/** Making a player blocks JS on Android, so it waits until a crossfade is over. */
const REFILL_DELAY_MS = 60;

interface Spare {
  recording: Recording;
  /** Stays empty after a failed load, which only a firing or a new list retries. */
  player?: Player;
}

const recordingOf = ({ cue, source }: Sound) => ({ source, loop: cue.loop });

export type PlayerPool = ReturnType<typeof createPlayerPool>;

/** Keeps one ready player for each wanted sound, in the room that voices leave. */
export function createPlayerPool(output: AudioOutput, clock: Clock) {
  const spares = new Map<string, Spare>();
  let wanted = new Map<string, Recording>();
  let lent = 0;
  let loadingAhead = false;
  let cancelRefill: Cancel | undefined;

  const dispose = (player?: Player) => attemptSync(() => player?.dispose());
  const room = () => Math.max(0, output.playerBudget - lent);

  function drop(unwanted: (spare: Spare, key: string) => boolean) {
    for (const [key, spare] of spares) {
      if (!unwanted(spare, key)) continue;
      spares.delete(key);
      dispose(spare.player);
    }
  }

  /** Spares of an earlier list stay while there is room: the operator may scroll back. */
  function trimTo(count: number) {
    const newestFirst = [...spares.keys()].reverse();
    const byWorth = new Set([...wanted.keys(), ...newestFirst]);
    const kept = [...byWorth].filter((key) => spares.has(key)).slice(0, count);
    drop((_, key) => !kept.includes(key));
  }

  /** Drops a cramped spare and all that are wanted less, to be made again in order of need. */
  function makeRoomFor(key: string) {
    if (!spares.get(key)?.player?.isCramped) return;
    const order = [...wanted.keys()];
    const ahead = new Set(order.slice(0, order.indexOf(key)));
    const takesRoom = ([other, { player }]: [string, Spare]) =>
      !ahead.has(other) && player && !player.isCramped;
    if ([...spares].some(takesRoom)) drop((_, other) => !ahead.has(other));
  }

  async function refill() {
    cancelRefill = undefined;
    const next = [...wanted].slice(0, room()).find(([key]) => !spares.has(key));
    if (loadingAhead || !next) return;
    const [key, recording] = next;
    const spare: Spare = { recording };
    trimTo(room() - 1);
    spares.set(key, spare);
    loadingAhead = true;
    const [, player] = await attempt(() =>
      output.load(recording, { ahead: true }),
    );
    loadingAhead = false;
    if (spares.get(key) === spare) spare.player = player ?? undefined;
    else dispose(player ?? undefined);
    if (wanted.has(key)) makeRoomFor(key);
    refillAfter(0);
  }

  function refillAfter(ms: number) {
    if (wanted.size > 0) cancelRefill ??= clock.after(ms, refill);
  }

  function giveBack(player?: Player) {
    lent -= 1;
    dispose(player);
    refillAfter(REFILL_DELAY_MS);
  }

  return {
    giveBack: (player: Player) => giveBack(player),

    takeReady(sound: Sound): Player | undefined {
      const key = recordingKey(recordingOf(sound));
      const player = spares.get(key)?.player;
      if (!player) return undefined;
      spares.delete(key);
      lent += 1;
      refillAfter(REFILL_DELAY_MS);
      if (!player.isBroken()) return player;
      giveBack(player);
      return undefined;
    },

    /** Never refused for want of room: a voice outranks the budget. */
    async load(sound: Sound) {
      lent += 1;
      trimTo(room());
      const loaded = await attempt(() =>
        output.load(recordingOf(sound), { ahead: false }),
      );
      if (loaded[0]) giveBack();
      return loaded;
    },

    want(sounds: readonly Sound[]) {
      wanted = new Map(
        sounds.map(recordingOf).map((r) => [recordingKey(r), r]),
      );
      if (!loadingAhead) drop((spare) => !spare.player);
      for (const key of wanted.keys()) makeRoomFor(key);
      refillAfter(0);
    },

    forget(path: string) {
      drop((spare) => isStoredAt(spare.recording.source, path));
      attemptSync(() => output.forget(path));
      refillAfter(0);
    },

    empty() {
      cancelRefill?.();
      cancelRefill = undefined;
      wanted = new Map();
      drop(() => true);
    },
  };
}
