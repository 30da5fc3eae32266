// The quality of what comes out, judged on the recording.
import {
  wavChunk,
  wavFile,
  wavFormat,
} from '../packages/storage/tests/support/audio.js';
import { expect, test } from './support/fixtures.js';
import {
  CLICK,
  expectTone,
  FULL,
  heardAfter,
  levelNow,
  roughness,
  SILENT,
  silentAfter,
  TAKES,
} from './support/hearing.js';
import { now, RATE } from './support/loopback.js';
import {
  addCue,
  cueRow,
  editCue,
  fileOf,
  press,
  startSet,
  stripVoices,
  toneFile,
} from './support/operator.js';

const CUE = '1, Tone';
const HZ = 440;

test.beforeEach(({ page }) => startSet(page));

// A short file is decoded whole and a long one is streamed.
for (const [length, seconds] of [
  ['short', 20],
  ['long', 120],
]) {
  test.describe(`a ${length} file`, () => {
    const file = () => toneFile('Tone', { seconds, sampleRate: RATE });

    test('plays at its volume within 2 %', async ({ page, loopback }) => {
      await addCue(page, { file: file() });
      for (const volume of [100, 37, 5]) {
        await editCue(page, CUE, { volume });
        await cueRow(page, CUE).click();
        await expectTone(loopback, HZ, (FULL * volume) / 100, 0.02);
        await press(page, 'Stop all');
        await silentAfter(loopback);
      }
    });

    test('fades in and out along a line within 5 %', async ({
      page,
      loopback,
    }) => {
      const fadeMs = 3000;
      await addCue(page, { file: file(), fadeIn: 3, fadeOut: 3 });
      async function expectLine(timeOfGain) {
        for (const gain of [0.1, 0.25, 0.5, 0.75, 0.9]) {
          const at = timeOfGain(gain);
          const heard = (await loopback.peak(at - 25, at + 25)) / FULL;
          expect(Math.abs(heard - gain), `${heard} for ${gain}`).toBeLessThan(
            0.05,
          );
        }
      }

      // A stall of the machine stretches a take, and never straightens one.
      await expect(async () => {
        await press(page, 'Stop all');
        await silentAfter(loopback);
        const before = now();
        await cueRow(page, CUE).click();
        const began = await heardAfter(loopback, before);
        await expectLine((gain) => began + gain * fadeMs);
      }).toPass(TAKES);

      await expect(async () => {
        if ((await stripVoices(page).count()) === 0)
          await cueRow(page, CUE).click();
        await expectTone(loopback, HZ, FULL, 0.02);
        const before = now();
        await press(page, `Stop cue ${CUE}`);
        const ended = await silentAfter(loopback, before);
        await expect(stripVoices(page)).toHaveCount(0);
        await expectLine((gain) => ended - gain * fadeMs);
      }).toPass(TAKES);
    });

    test('stops without a click, alone or with all', async ({
      page,
      loopback,
    }) => {
      await addCue(page, { file: file(), fadeOut: 0 });
      for (const control of [`Stop cue ${CUE}`, 'Stop all']) {
        async function take() {
          await cueRow(page, CUE).click();
          await expectTone(loopback, HZ);
          const before = now();
          await press(page, control);
          const ended = await silentAfter(loopback, before);
          return roughness(loopback, HZ, ended - 100, ended + 50);
        }
        await expect
          .poll(take, { ...TAKES, message: control })
          .toBeLessThan(CLICK);
      }
    });

    test('restarts without a click when fired again', async ({
      page,
      loopback,
    }) => {
      // It sinks to a third of its level, so that a restart can be heard.
      const sinking = Int16Array.from(
        { length: seconds * RATE },
        (_, index) => {
          const at = index / RATE;
          return (
            32767 *
            (FULL + Math.exp(-at) * 0.5) *
            Math.sin(2 * Math.PI * HZ * at)
          );
        },
      );
      const bytes = wavFile([
        wavFormat({ sampleRate: RATE }),
        wavChunk('data', Buffer.from(sinking.buffer)),
      ]);
      await addCue(page, { file: fileOf('Tone.wav', bytes) });
      await cueRow(page, CUE).click();

      async function take() {
        await expectTone(loopback, HZ, FULL, 0.2);
        const before = now();
        await cueRow(page, CUE).click();
        const rising = await heardAfter(loopback, before, 2 * FULL);
        return roughness(loopback, HZ, rising - 150, rising + 150);
      }
      await expect.poll(take, TAKES).toBeLessThan(CLICK);
      await expect(stripVoices(page)).toHaveCount(1);
      await expectTone(loopback, HZ);
    });
  });
}

for (const sampleRate of [44100, 48000]) {
  test(`a ${sampleRate} Hz WAV loops without a gap`, async ({
    page,
    loopback,
  }) => {
    await addCue(page, {
      file: toneFile('Tone', { seconds: 0.25, sampleRate }),
      loop: true,
    });
    await cueRow(page, CUE).click();
    await expectTone(loopback, HZ);
    // Each take spans two seams.
    await expect
      .poll(() => roughness(loopback, HZ, now(), now() + 550), TAKES)
      .toBeLessThan(CLICK);
    await expectTone(loopback, HZ, FULL, 0.02);
    await press(page, 'Stop all');
    await silentAfter(loopback);
    expect(await levelNow(loopback, HZ)).toBeLessThan(SILENT);
  });
}
