import {
  TARGET_PAGES,
  TARGETS,
  targetScript,
} from '../packages/storage/tests/support/pdfs.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  centreOf,
  field,
  goToPage,
  lockShow,
  pin,
  placeCue,
  press,
  stripVoices,
  tap,
} from './support/operator.js';
import { pinMissPx } from './support/pin-sighting.js';
import {
  BELL,
  expectPage,
  expectPinAt,
  RAIN,
  startWithScript,
  WIND,
} from './support/scripted-set.js';
import { handOn, INPUTS, pinch, shifted } from './support/touch.js';

const pageBox = (page) => page.getByTestId('script-page').boundingBox();
async function onPage(page, x, y) {
  const box = await pageBox(page);
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}
async function choose(page, cue) {
  await tap(button(page, `Place cue ${cue}`));
  await page.getByText('Tap the page').waitFor();
}

/** The page fits the window at first, so the zoom is how much it has outgrown it. */
async function zoomOf(page) {
  const box = await pageBox(page);
  const window = await page.getByTestId('script-window').boundingBox();
  const margins = 16;
  return Math.max(
    box.width / (window.width - margins),
    box.height / (window.height - margins),
  );
}
const expectZoom = (page, zoom) =>
  expect.poll(() => zoomOf(page)).toBeCloseTo(zoom, 1);

async function wheelTo(page, zoom, at) {
  const doublings = Math.log2(zoom / (await zoomOf(page)));
  await page.mouse.move(at.x, at.y);
  await page.mouse.wheel(0, Math.ceil(-300 * doublings));
  await expectZoom(page, zoom);
  // The button follows once the wheel has come to rest.
  await expect(button(page, 'Zoom out')).toBeEnabled({ enabled: zoom > 1 });
}

for (const { input, hasTouch } of INPUTS) {
  test.describe(`with ${input}`, () => {
    test.use({ hasTouch });

    test('pins are placed, dragged and deleted in silence, then run the show', async ({
      page,
      loopback,
    }) => {
      await startWithScript(page);
      const hand = await handOn(page);
      const began = loopback.now();
      const pinCentre = (cue) => centreOf(pin(page, cue));

      await test.step('one tap a cue', async () => {
        await press(page, 'Place cues');
        await expect(page.getByText('Choose a cue')).toBeVisible();
        await hand.tap(await onPage(page, 0.7, 0.7));
        await choose(page, BELL);
        await hand.tap(await onPage(page, 0.3, 0.2));
        await hand.tap(await onPage(page, 0.5, 0.5));
        await hand.tap(await onPage(page, 0.5, 0.8));
        await expect(page.getByText('3 of 3 placed')).toBeVisible();
        await expectPinAt(page, BELL, 0.3, 0.2);
        await expectPinAt(page, RAIN, 0.5, 0.5);
        await tap(button(page, 'Undo'));
        await expect(pin(page, WIND)).toBeHidden();
        await expect(page.getByText('Tap the page')).toBeVisible();
        await hand.tap(await onPage(page, 0.6, 0.8));
        await expectPinAt(page, WIND, 0.6, 0.8);
      });

      await test.step('a stop pin', async () => {
        await choose(page, BELL);
        await page.getByRole('switch', { name: 'Place a stop pin' }).click();
        await hand.tap(await onPage(page, 0.15, 0.9));
        await expect(button(page, `Stop pin for cue ${BELL}`)).toBeVisible();
      });

      await test.step('a drag stays on the page and can be undone', async () => {
        await hand.stroke(
          await pinCentre(BELL),
          await onPage(page, -0.03, 0.3),
        );
        await expectPinAt(page, BELL, 0, 0.3);
        await tap(button(page, 'Done placing'));
        await expect(button(page, 'Place cues')).toBeVisible();
        await expect.poll(() => zoomOf(page)).toBeCloseTo(1, 2);
        await hand.stroke(await pinCentre(WIND), await onPage(page, 0.8, 0.6));
        await expect(
          page.getByText(`Moved the pin for cue ${WIND}.`),
        ).toBeVisible();
        await expectPinAt(page, WIND, 0.8, 0.6);
        await tap(button(page, 'Undo'));
        await expectPinAt(page, WIND, 0.6, 0.8);
      });

      await test.step('a drag while zoomed', async () => {
        await press(page, 'Zoom in');
        await press(page, 'Zoom in');
        await expectZoom(page, 2);
        await hand.stroke(await pinCentre(RAIN), await onPage(page, 0.6, 0.55));
        await expectPinAt(page, RAIN, 0.6, 0.55);
        await press(page, 'Zoom out');
        await press(page, 'Zoom out');
        await expectZoom(page, 1);
        await expectPinAt(page, RAIN, 0.6, 0.55);
      });

      await test.step('a long press deletes', async () => {
        await hand.down(await pinCentre(RAIN));
        await expect(pin(page, RAIN)).toBeHidden();
        await hand.up();
        await expect(page.getByText(/^Deleted the pin/)).toBeVisible();
        await tap(button(page, 'Undo'));
        await expectPinAt(page, RAIN, 0.6, 0.55);
      });

      await test.step('locked, a swipe from a pin turns the page', async () => {
        await lockShow(page);
        const from = await pinCentre(RAIN);
        await hand.stroke(from, shifted(from, -160, 0));
        await expectPage(page, 2);
        await hand.stroke(shifted(from, -160, 0), from);
        await expectPinAt(page, RAIN, 0.6, 0.55);
      });

      expect(await loopback.peak(began, loopback.now() + 200)).toBeLessThan(
        0.003,
      );

      await test.step('only the standby pin advances the pointer', async () => {
        const from = await pinCentre(WIND);
        await hand.stroke(from, shifted(from, 12, 0));
        await expect(button(page, `Stop cue ${WIND}`)).toBeVisible();
        await expect(button(page, `Standby cue ${BELL}`)).toBeVisible();
        await hand.tap(shifted(await pinCentre(BELL), 8, 0));
        await expect(button(page, `Standby cue ${RAIN}`)).toBeVisible();
        await expect(stripVoices(page)).toHaveCount(2);
        await hand.tap(
          await centreOf(button(page, `Stop pin for cue ${BELL}`)),
        );
        await expect(button(page, `Stop cue ${BELL}`)).toBeHidden();
        await expect(button(page, `Stop cue ${WIND}`)).toBeVisible();
      });
    });
  });
}

test.describe('reading', () => {
  test.use({ hasTouch: true });

  test('keys, the field, a pinch and the standby bar move through the script', async ({
    page,
  }) => {
    await startWithScript(page);
    await placeCue(page, BELL, { pageNumber: 3 });
    for (const [key, number] of [
      ['ArrowLeft', 2],
      ['PageUp', 1],
      ['ArrowUp', 1],
      ['ArrowRight', 2],
    ]) {
      await page.keyboard.press(key);
      await expectPage(page, number);
    }
    await field(page, 'Page number').fill('4');
    await page.keyboard.press('Enter');
    await expect(button(page, 'Next page')).toBeDisabled();
    await goToPage(page, 9);
    await expect(page.getByText('The script has pages 1 to 4.')).toBeVisible();
    await press(page, `Standby cue ${BELL}`);
    await expectPage(page, 3);

    const centre = await centreOf(pin(page, BELL));
    await pinch(page, centre, 60, 180);
    await expectZoom(page, 3);
    await expectPinAt(page, BELL, 0.5, 0.5);
    const hand = await handOn(page);
    const { x } = await pageBox(page);
    await hand.stroke(shifted(centre, 100, 100), shifted(centre, -50, 100));
    await expect
      .poll(async () => (await pageBox(page)).x)
      .toBeCloseTo(x - 150, 0);
    await expectPage(page, 3);
    await tap(button(page, 'Next page'));
    await expectPage(page, 4);
    await expectZoom(page, 3);
    await expect(page.getByText('Nothing is playing')).toBeVisible();
  });

  test('crowded pins stay separately tappable', async ({ page }) => {
    await startWithScript(page);
    await placeCue(page, BELL, { x: 0.5, y: 0.3 });
    await placeCue(page, RAIN, { x: 0.5, y: 0.5 });
    await placeCue(page, WIND, { x: 0.5, y: 0.7 });
    const hand = await handOn(page);
    await expect.poll(() => zoomOf(page)).toBeCloseTo(1, 2);
    for (const cue of [RAIN, WIND]) {
      await hand.stroke(
        await centreOf(pin(page, cue)),
        await onPage(page, 0.5, 0.3),
      );
      await expect(
        page.getByText(`Moved the pin for cue ${cue}.`),
      ).toBeVisible();
    }
    await lockShow(page);
    for (const cue of [WIND, RAIN, BELL]) {
      await tap(pin(page, cue));
      await expect(button(page, `Stop cue ${cue}`)).toBeVisible();
      await expect(stripVoices(page)).toHaveCount(1);
      await page.keyboard.press('Escape');
      await expect(stripVoices(page)).toHaveCount(0);
    }
  });
});

test('a pin stays within 2 px of its printed target', async ({ page }) => {
  test.slow();
  const target = TARGETS[2];
  const onTarget = () => onPage(page, target.x, target.y);
  const expectOnTarget = (what) =>
    expect.poll(() => pinMissPx(page, target.rgb), what).toBeLessThanOrEqual(2);
  async function expectOnTargetAtEachZoom(what) {
    for (const zoom of [2, 5, 1]) {
      await wheelTo(page, zoom, await onTarget());
      await expectOnTarget(`${what} at ${zoom} times`);
    }
  }

  await startWithScript(page, targetScript());
  await press(page, 'Place cues');
  for (let number = 1; number <= TARGET_PAGES.length; number++) {
    await goToPage(page, number);
    await choose(page, BELL);
    const { x, y } = await onTarget();
    await page.mouse.click(x, y);
    await expect(pin(page, BELL)).toBeVisible();
    await expectOnTargetAtEachZoom(`page ${number}`);
  }
  await tap(button(page, 'Done placing'));
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('Running order')).toBeVisible();
  await expectOnTarget('after a resize');
  await page.reload();
  await expectPage(page, TARGET_PAGES.length);
  await expectOnTargetAtEachZoom('after a reload');
});
