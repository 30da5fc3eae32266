import { expect, test } from './support/fixtures.js';
import {
  button,
  centreOf,
  cueRow,
  field,
  importFiles,
  lockShow,
  pin,
  pinSpot,
  press,
  startSet,
  stripVoices,
  tap,
  toneFile,
} from './support/operator.js';
import { fingersOn, shifted } from './support/touch.js';

const ROW_PITCH_PX = 80;

test.use({ hasTouch: true });

async function chooseFromScriptMenu(page, name) {
  await press(page, 'Script menu');
  await press(page, name);
}

/** From 0 to 255, in the page's blank top corner. */
async function paperBrightness(page) {
  const { x, y } = await page.getByTestId('script-page').boundingBox();
  const png = await page.screenshot({
    clip: { x: x + 4, y: y + 4, width: 1, height: 1 },
  });
  return page.evaluate(
    async (bytes) => {
      const pen = new OffscreenCanvas(1, 1).getContext('2d');
      pen.drawImage(
        await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        0,
        0,
      );
      return pen.getImageData(0, 0, 1, 1).data[1];
    },
    [...png],
  );
}

test('a pin moves to another page, and a rehearsal starts from there on a dim page', async ({
  page,
}) => {
  const moved = '4, Footsteps';
  await press(page, 'Try the sample show');
  await chooseFromScriptMenu(page, 'Pins on this page');
  await press(page, `Move pin of ${moved}`);
  await field(page, 'To page').fill('4');
  await press(page, 'Move');
  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 3.');
  await field(page, 'To page').fill('2');
  await field(page, 'Across %').fill('50');
  await field(page, 'Down %').fill('20');
  await press(page, 'Move');
  await expect(field(page, 'Page number')).toHaveValue('2');
  await expect
    .poll(() => pinSpot(page, moved))
    .toEqual({ x: expect.closeTo(0.5, 2), y: expect.closeTo(0.2, 2) });
  await press(page, 'Dismiss message');

  await lockShow(page);
  await chooseFromScriptMenu(page, 'Page overview');
  await press(page, 'Page 1: cue 1, cue 2, cue 3');
  await expect(field(page, 'Page number')).toHaveValue('1');
  await chooseFromScriptMenu(page, 'Page overview');
  await press(page, 'Page 2: cue 4, cue 5, stop 2');
  await chooseFromScriptMenu(page, 'Stand by from this page');
  await expect(button(page, `Standby cue ${moved}`)).toBeVisible();
  expect(await stripVoices(page).count()).toBe(0);

  await expect.poll(() => paperBrightness(page)).toBeGreaterThan(250);
  await chooseFromScriptMenu(page, 'Dim the page');
  await expect.poll(() => paperBrightness(page)).toBeLessThan(140);
  await tap(pin(page, moved));
  await expect(button(page, 'Standby cue 5, Telephone')).toBeVisible();
  await press(page, 'Stop all');
  await page.reload();
  await pin(page, moved).waitFor();
  await expect.poll(() => paperBrightness(page)).toBeLessThan(140);
  await chooseFromScriptMenu(page, 'Brighten the page');
  await expect.poll(() => paperBrightness(page)).toBeGreaterThan(250);
});

test('the touch that stops a fling plays nothing, and the next one does', async ({
  page,
}) => {
  await startSet(page);
  await importFiles(
    page,
    Array.from({ length: 60 }, (_, index) =>
      toneFile(`Cue ${index + 1}`, { seconds: 8, sampleRate: 8000 }),
    ),
  );
  await lockShow(page);
  const list = page.getByTestId('cue-list');
  const middle = await centreOf(list);
  const travel = await list.evaluateHandle((element) => {
    const state = { offset: 0 };
    const note = ({ target }) => {
      state.offset = target.scrollTop;
    };
    element.addEventListener('scroll', note, true);
    return state;
  });

  // The events carry their own times, so the speed of the flick does not depend on the machine's.
  const session = await page.context().newCDPSession(page);
  const began = Date.now() / 1000;
  const send = (type, step, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: began + step * 0.01,
    });
  const steps = [1, 2, 3, 4, 5, 6];
  await Promise.all([
    send('touchStart', 0, shifted(middle, 0, 150)),
    ...steps.map((step) =>
      send('touchMove', step, shifted(middle, 0, 150 - step * 50)),
    ),
    send('touchEnd', 7),
  ]);
  // Further than the finger went, so the list is gliding.
  await page.waitForFunction(({ offset }) => offset > 400, travel);
  const fingers = await fingersOn(page);
  await Promise.all([fingers.down(middle), fingers.up()]);
  await page.waitForTimeout(500);
  // Read once: waiting for none would pass as soon as the cue ended.
  expect(await stripVoices(page).count()).toBe(0);

  const offset = await travel.evaluate((state) => state.offset);
  const inView = Math.round(offset / ROW_PITCH_PX) + 3;
  await tap(cueRow(page, `${inView}, Cue ${inView}`));
  await expect(stripVoices(page)).toHaveCount(1);
});
