import { textScript } from '../packages/storage/tests/support/pdfs.js';
import { expect, test } from './support/fixtures.js';
import {
  attachScript,
  button,
  editCue,
  fileOf,
  goToPage,
  importFiles,
  lockShow,
  pin,
  press,
  startSet,
  stripVoices,
  tab,
  tapAt,
  toneFile,
} from './support/operator.js';

async function soundALoop(page, loopback) {
  await startSet(page);
  await importFiles(page, [toneFile('Hum', { hz: 440, seconds: 2 })]);
  await editCue(page, '1, Hum', { loop: true });
  await tab(page, 'Pad');
  const before = loopback.now();
  await press(page, 'Play cue 1, Hum');
  await loopback.onsetAfter(before, { timeoutMs: 15_000 });
}

const humLevel = (loopback) => {
  const from = loopback.now();
  return loopback.level(440, from, from + 200);
};

test('a screen that throws leaves the sound going and Stop all working', async ({
  page,
  loopback,
}) => {
  await soundALoop(page, loopback);
  // The List tab folds its search text on every render.
  await page.evaluate(() => {
    String.prototype.normalize = () => {
      throw new Error('broken on purpose');
    };
  });
  await tab(page, 'List');
  await expect(page.getByRole('alert')).toContainText('broken on purpose');
  await expect.poll(() => humLevel(loopback)).toBeGreaterThan(0.2);
  await press(page, 'Stop all');
  await expect.poll(() => humLevel(loopback)).toBeLessThan(0.003);
});

test('closing the page while sound plays asks first', async ({
  page,
  loopback,
}) => {
  await soundALoop(page, loopback);
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await asked;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect.poll(() => humLevel(loopback)).toBeGreaterThan(0.2);
});

const CUES = 120;
const PAGES = 90;
const pageOf = (cue) => Math.ceil((cue * PAGES) / CUES);

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
]) {
  test.describe(`${viewport.width} px wide`, () => {
    test.use({ viewport, hasTouch: true });

    test('a 90-page, 120-cue play goes from an empty app to a locked performance', async ({
      page,
      loopback,
    }) => {
      test.slow();
      await startSet(page);
      const files = Array.from({ length: CUES }, (_, index) =>
        toneFile(`Effect ${index + 1}`, {
          hz: 300 + index * 10,
          seconds: index === CUES - 1 ? 20 : 0.5,
        }),
      );
      await importFiles(page, files);
      await attachScript(page, fileOf('play.pdf', await textScript(PAGES)));

      await press(page, 'Place cues');
      await press(page, 'Place cue 1, Effect 1');
      const box = await page.getByTestId('script-page').boundingBox();
      for (let cue = 1; cue <= CUES; cue++) {
        const samePage = cue > 1 && pageOf(cue) === pageOf(cue - 1);
        if (cue > 1 && !samePage) await page.keyboard.press('PageDown');
        await tapAt(page, {
          x: box.x + box.width / 2,
          y: box.y + box.height * (samePage ? 0.7 : 0.3),
        });
        await pin(page, `${cue}, Effect ${cue}`).waitFor();
      }
      await expect(page.getByText('120 of 120 placed')).toBeVisible();
      await press(page, 'Done placing');

      await tab(page, 'Check');
      await press(page, 'Run check');
      await expect(page.getByText('0 errors, 0 warnings')).toBeVisible();
      await lockShow(page);

      await tab(page, 'Script');
      await goToPage(page, PAGES);
      await pin(page, '120, Effect 120').tap();
      await expect(stripVoices(page)).toHaveCount(1);
      await expect
        .poll(() => {
          const from = loopback.now();
          return loopback.level(1490, from, from + 300);
        })
        .toBeGreaterThan(0.2);
      await expect(button(page, 'Place cues')).toHaveCount(0);
    });
  });
}
