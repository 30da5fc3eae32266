import { createAudioEngine } from '@stagecue/playback';
import { Platform } from 'react-native';
import * as device from '@/device/audio';
import { PLAYER_CONTRACT } from '../contracts/player-contract';
import { createPlayerDriver } from '../contracts/player-driver';
import { phone } from '../fakes/expo-audio';

jest.mock('expo-audio', () => require('../fakes/expo-audio'));
jest.mock('@stagecue/sounds/assets', () => ({ LIBRARY_ASSETS: { rain: 7 } }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ uri: `asset-${id}`, localUri: null }) },
}));
jest.mock('@/device/files', () => ({ files: { open: async () => null } }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = !/missing|cache/.test(this.uri);
    }
    write() {}
  },
}));

const FILES = {
  short: { durationMs: 500 },
  corrupt: { error: 'Cannot Open' },
  stuck: { loadMs: Infinity },
  raw: { unseekable: true },
  guessed: { durationMs: 1000, estimatedMs: 3000 },
};
/** iOS takes two polls to be sure of an interruption. */
const NOTICED_MS = 250;
const isAndroid = Platform.OS === 'android';
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const nameOf = (uri) => uri.split('/').pop();
const heard = () =>
  Object.fromEntries(phone.audible().map((s) => [nameOf(s.uri), s.volume]));
const sourceOf = (path) => ({
  type: 'file',
  path,
  durationMs: FILES[path]?.durationMs ?? 60_000,
  sizeBytes: 1,
});

beforeEach(() => {
  jest.useFakeTimers();
  phone.makeLockable();
  phone.describeFiles((uri) => FILES[nameOf(uri)]);
});

afterEach(() => {
  phone.reset();
  jest.clearAllTimers();
});

describe('the player contract', () => {
  function createRig() {
    const names = ['long', 'short', 'corrupt', 'missing'];
    const sources = Object.fromEntries(names.map((n) => [n, sourceOf(n)]));
    const drive = createPlayerDriver(device, sources);
    let logged = 0;
    const level = () => phone.audible().reduce((sum, s) => sum + s.volume, 0);
    return {
      wait,
      level,
      async call(...command) {
        const result = drive(...command);
        if (result instanceof Promise) await wait(20);
        return result;
      },
      loudestSince() {
        const fresh = phone.everAudible().slice(logged);
        logged += fresh.length;
        return Math.max(level(), ...fresh.map((sound) => sound.volume));
      },
    };
  }

  test.each(PLAYER_CONTRACT)('$name', async ({ run }) => {
    await run(createRig());
    await wait(20);
    expect(phone.players()).toEqual([]);
  });

  test('a probe gives up on a file that never loads', async () => {
    const refused = expect(device.probeAudio('stuck')).rejects.toThrow(/long/);
    await wait(10_000);
    await refused;
    expect(phone.players()).toEqual([]);
  });
});

describe('a show on the phone', () => {
  let engine;
  const state = {};
  let failures;

  const soundOf = (id, settings) => ({
    cue: {
      id,
      volume: 100,
      fadeInSec: 0,
      fadeOutSec: 0,
      loop: false,
      ...settings,
    },
    source: sourceOf(id),
  });
  const strip = () => state.voices.map((v) => `${v.cueId} ${v.state}`);

  async function fire(id, settings) {
    const voiceId = engine.play(soundOf(id, settings));
    await wait(20);
    return voiceId;
  }

  async function expectSilenceDuring(work) {
    const before = phone.everAudible();
    await work();
    await wait(2000);
    expect(phone.audible()).toEqual([]);
    expect(phone.everAudible()).toEqual(before);
  }

  beforeEach(async () => {
    let count = 0;
    engine = createAudioEngine({ ...device, newId: () => `v${++count}` });
    failures = [];
    engine.onChange((changed) => Object.assign(state, changed));
    engine.onEnded((_, failure) => failure && failures.push(failure.message));
    engine.open();
    await wait(20);
  });

  afterEach(() => {
    engine.close();
    expect(phone.players()).toEqual([]);
  });

  test('it plays in silent mode and in the background, and keeps its session', async () => {
    await fire('music');
    expect(phone.mode()).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    for (const { options } of phone.players()) {
      expect(options.keepAudioSessionActive).toBe(true);
    }
  });

  test('a ready library cue sounds within the tap', async () => {
    const rain = soundOf('rain', { volume: 70 });
    rain.source = { type: 'library', key: 'rain', durationMs: 9000 };
    engine.prepare([rain]);
    await wait(20);
    engine.play(rain);
    expect(heard()).toEqual({ 'asset-7': 0.7 });
  });

  test.each([false, true])(
    'after a call nothing sounds until Resume (no event: %s)',
    async (quietly) => {
      await fire('music', { volume: 80 });
      await fire('raw');
      await wait(3000);
      phone.interrupt({ quietly });
      await wait(NOTICED_MS);
      expect(strip()).toEqual(['music paused', 'raw paused']);
      await expectSilenceDuring(phone.endInterruption);
      engine.resume();
      expect(heard()).toEqual({ music: 0.8, raw: 1 });
      for (const { positionMs } of phone.audible()) {
        expect(Math.abs(positionMs - 3025)).toBeLessThan(25);
      }
      await wait(1000);
      expect(state.interrupted).toBe(false);
    },
  );

  test('a call at the very seam of a loop is still noticed', async () => {
    await fire('short', { loop: true });
    await wait(980);
    phone.interrupt();
    await wait(400);
    expect(strip()).toEqual(['short paused']);
    await expectSilenceDuring(phone.endInterruption);
  });

  test('a file that ends before its estimated length pauses no other sound', async () => {
    await fire('music');
    await fire('guessed');
    await wait(1500);
    expect(strip()).toEqual(['music playing']);
  });

  test('a set opened behind the lock screen is protected from its next cue on', async () => {
    engine.close();
    phone.lockScreen();
    engine.open();
    await wait(20);
    phone.unlockScreen();
    await fire('music');
    const holders = phone.players().filter((p) => p.onLockScreen && p.playing);
    expect(holders).toHaveLength(isAndroid ? 1 : 0);
  });

  test('a cue fired after a call plays alone', async () => {
    await fire('music');
    phone.interrupt();
    await wait(NOTICED_MS);
    phone.endInterruption();
    await fire('bell');
    await wait(500);
    expect(heard()).toEqual({ bell: 1 });
    expect(strip()).toEqual(['music paused', 'bell playing']);
  });

  test('stop all during a call lasts beyond the call', async () => {
    await fire('music');
    phone.interrupt();
    engine.stopAll();
    await expectSilenceDuring(phone.endInterruption);
    expect(strip()).toEqual([]);
  });

  test('in a call iOS refuses to play and says so, while Android plays', async () => {
    await fire('music');
    phone.interrupt();
    await wait(NOTICED_MS);
    engine.resume();
    await fire('bell');
    expect(strip()).toEqual(
      isAndroid ? ['music playing', 'bell playing'] : ['music paused'],
    );
    expect(failures).toEqual(isAndroid ? [] : [expect.stringMatching(/call/)]);
    phone.endInterruption();
    await wait(100);
    expect(heard()).toEqual(isAndroid ? { music: 1, bell: 1 } : {});
  });

  test('with the screen locked, fades finish and their voices end', async () => {
    const leaving = await fire('leaving', { fadeOutSec: 2 });
    await fire('rising', { fadeInSec: 2 });
    engine.stop(leaving);
    phone.lockScreen();
    await wait(1000);
    expect(heard().leaving).toBeCloseTo(0.5, 1);
    expect(heard().rising).toBeCloseTo(0.5, 1);
    await wait(1050);
    expect(heard()).toEqual({ rising: 1 });
    expect(strip()).toEqual(['rising playing']);
    phone.unlockScreen();
    expect(heard()).toEqual({ rising: 1 });
  });

  test('with the screen locked, a closing fade begins on time', async () => {
    await fire('music', { fadeOutSec: 4 });
    phone.lockScreen();
    await wait(58_000);
    expect(heard().music).toBeCloseTo(0.5, 1);
    await wait(2100);
    expect(strip()).toEqual([]);
  });

  test('a call on a locked phone waits for Resume too', async () => {
    await fire('music', { fadeInSec: 5 });
    phone.lockScreen();
    await wait(1000);
    phone.interrupt();
    await wait(NOTICED_MS);
    await expectSilenceDuring(phone.endInterruption);
    expect(state.interrupted).toBe(true);
  });

  test('losing the output or the lock-screen Pause is an interruption', async () => {
    const holders = () =>
      phone.players().filter((p) => p.onLockScreen && p.playing);
    await fire('music');
    phone.unplugOutput();
    phone.pressRemote('pause', 'keep-alive');
    await wait(NOTICED_MS);
    expect(strip()).toEqual(['music paused']);
    engine.resume();
    await wait(NOTICED_MS);
    expect(heard()).toEqual({ music: 1 });
    engine.stopAll();
    expect(holders()).toHaveLength(isAndroid ? 1 : 0);
  });

  test('a headset button cannot start a ready cue or move it from its top', async () => {
    engine.prepare([soundOf('bell')]);
    await wait(20);
    await expectSilenceDuring(() => phone.pressRemote('play', 'bell'));
    engine.play(soundOf('bell'));
    expect(phone.audible()).toMatchObject([{ positionMs: 0, volume: 1 }]);
  });

  test('a player that fails mid-sound is reported and the others go on', async () => {
    await fire('music');
    await fire('bell');
    phone.breakPlayers('bell');
    await wait(500);
    expect(failures).toEqual(["Its audio can't be played on this device."]);
    expect(strip()).toEqual(['music playing']);
  });

  test('1,000 fires leak no native player', async () => {
    const cues = Array.from({ length: 20 }, (_, n) => soundOf(`cue${n}`));
    engine.prepare(cues);
    for (let n = 0; n < 1000; n++) {
      engine.play(cues[(n * n) % cues.length]);
      if (n % 9 === 0) engine.stopAll();
      await wait(n % 40);
    }
    engine.stopAll();
    await expectSilenceDuring(() => {});
    expect(phone.players()).toHaveLength(isAndroid ? 13 : 12);
  }, 60_000);
});
