// The contract that the phone's players pass under Jest, here against the browser's recorded output.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { build } from 'esbuild';
import { toneWav } from '../packages/storage/tests/support/audio.js';
import { test as base, expect } from './support/fixtures.js';
import {
  CLICK,
  expectTone,
  FULL,
  levelNow,
  roughness,
  SILENT,
  silentAfter,
  TAKES,
} from './support/hearing.js';
import { ROOT } from './support/launch.js';
import { now } from './support/loopback.js';

// The app's package is CommonJS, so Playwright compiles its files to that.
const { PLAYER_CONTRACT } = createRequire(import.meta.url)(
  '../apps/mobile/tests/contracts/player-contract.js',
);

const HZ = 440;
const tone = (seconds) => toneWav({ hz: HZ, seconds, amplitude: FULL });
const WAV_HEADER_BYTES = 44;
const LEAD_IN_BYTES = 44_100;
/** Silent for its first half second. */
const lateTone = () =>
  tone(5).fill(0, WAV_HEADER_BYTES, WAV_HEADER_BYTES + LEAD_IN_BYTES);
const sourceOf = (name, durationMs) => ({
  type: 'file',
  path: `${name}.wav`,
  durationMs,
  sizeBytes: 1,
});
const SOURCES = {
  long: sourceOf('long', 25_000),
  short: sourceOf('short', 500),
  late: sourceOf('late', 5000),
  corrupt: sourceOf('corrupt', 1000),
  missing: sourceOf('missing', 1000),
};
const CASES_IN_TEST = 5;
const MOST_TAKES = 3;

// The bundled library needs Metro, and the contract plays only stored files.
const withoutLibrary = {
  name: 'without-library',
  setup(bundler) {
    bundler.onResolve(
      { filter: /^(expo-asset|@stagecue\/sounds\/assets)$/ },
      ({ path }) => ({ path, namespace: 'empty' }),
    );
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({
      contents: 'export const Asset = {}, LIBRARY_ASSETS = {};',
    }));
  },
};

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  servedFolder: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'stagecue-players-'));
    await build({
      entryPoints: [join(ROOT, 'e2e/support/player-page.js')],
      outfile: join(folder, 'players.js'),
      bundle: true,
      plugins: [withoutLibrary],
    });
    const files = {
      'index.html': '<script src="players.js"></script>',
      'long.wav': tone(25),
      'short.wav': tone(0.5),
      'late.wav': lateTone(),
      'corrupt.wav': 'not a sound'.repeat(100),
    };
    for (const [name, content] of Object.entries(files))
      await writeFile(join(folder, name), content);
    await use(folder);
    await rm(folder, { recursive: true });
  },
});

function rigOf(page, loopback) {
  let lastAsked = now();
  return {
    wait,
    call: (...command) =>
      page.evaluate((command) => window.drive(...command), command),
    level: async () => (await levelNow(loopback, HZ)) / FULL,
    async loudestSince() {
      const from = lastAsked;
      lastAsked = now();
      return (await loopback.peak(from, lastAsked)) / FULL;
    },
  };
}

test.beforeEach(async ({ page }) => {
  await page.evaluate((sources) => window.setUpPlayers(sources), SOURCES);
  await page.mouse.click(9, 9);
});

test('a short loop fired before it was made ready has no gap', async ({
  page,
  loopback,
}) => {
  const { call } = rigOf(page, loopback);
  await call('open');
  const { value } = await call('load', 'short', { loop: true, ahead: false });
  await call('start', value, 1);
  await expectTone(loopback, HZ);
  await expect
    .poll(() => roughness(loopback, HZ, now(), now() + 600), TAKES)
    .toBeLessThan(CLICK);
  await expectTone(loopback, HZ);
});

test('a streamed sound fired again starts clean from the top, on the same element', async ({
  page,
  loopback,
}) => {
  const { call } = rigOf(page, loopback);
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      return play.call(this);
    };
  });
  await call('open');
  for (let firing = 0; firing < 3; firing++) {
    const { value } = await call('load', 'late', { ahead: false });
    const firedAt = now();
    await call('start', value, 1);
    expect(await loopback.peak(firedAt, firedAt + 400)).toBeLessThan(SILENT);
    await expectTone(loopback, HZ);
    await call('dispose', value);
    await silentAfter(loopback);
  }
  expect(await page.evaluate(() => window.played.size)).toBe(1);
});

for (let first = 0; first < PLAYER_CONTRACT.length; first += CASES_IN_TEST) {
  const cases = PLAYER_CONTRACT.slice(first, first + CASES_IN_TEST);
  test(`the browser's players keep cases ${first + 1} to ${first + cases.length} of the contract`, async ({
    page,
    loopback,
  }) => {
    // A muted browser would pass every case of silence.
    const { call } = rigOf(page, loopback);
    await call('open');
    await call('start', (await call('load', 'long', { ahead: true })).value, 1);
    await expectTone(loopback, HZ);
    await call('close');

    for (const { name, run } of cases) {
      await test.step(name, async () => {
        // The contract waits for fixed times, which a busy machine can miss.
        for (let take = 1; ; take++) {
          await silentAfter(loopback);
          const failure = await run(rigOf(page, loopback)).catch(
            (error) => error,
          );
          if (!failure) return;
          if (take === MOST_TAKES) throw failure;
        }
      });
    }
  });
}
