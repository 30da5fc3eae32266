import { textScript } from '../packages/storage/tests/support/pdfs.js';
import { expect, test } from './support/fixtures.js';
import { TABLET } from './support/launch.js';
import {
  attachScript,
  button,
  centreOf,
  cueRow,
  editCue,
  field,
  fileOf,
  importFiles,
  press,
  startSet,
  stripVoices,
  tab,
  tap,
  toneFile,
} from './support/operator.js';
import { fingersOn } from './support/touch.js';

const [BELL, RAIN, WIND] = ['1, Bell', '2, Rain', '3, Wind'];
const TONES_HZ = { Bell: 440, Rain: 880, Wind: 1320 };
const PATIENTLY = { timeoutMs: 15_000 };

async function startWithCues(page) {
  await startSet(page);
  await importFiles(
    page,
    Object.entries(TONES_HZ).map(([name, hz]) =>
      toneFile(name, { hz, seconds: 150, sampleRate: 8000 }),
    ),
  );
}

const stopButton = (page, cue) => button(page, `Stop cue ${cue}`);

async function play(page, loopback, cue) {
  const tapped = loopback.now();
  await tap(cueRow(page, cue));
  await expect(stopButton(page, cue)).toBeVisible();
  await loopback.onsetAfter(tapped, PATIENTLY);
}

async function expectSilence(page, loopback) {
  await expect(stripVoices(page)).toHaveCount(0);
  await loopback.silenceAfter(loopback.now(), PATIENTLY);
}

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('stop buttons hold still under the hand, and a second stop cuts the fade', async ({
    page,
    loopback,
  }) => {
    await startWithCues(page);
    await editCue(page, BELL, { fadeOut: 10 });
    for (const cue of [BELL, RAIN, WIND]) await play(page, loopback, cue);
    const placeOf = (cue) => stopButton(page, cue).boundingBox();
    const [first, second] = [await placeOf(BELL), await placeOf(RAIN)];

    await stopButton(page, BELL).click();
    await expect(page.getByText('fading out')).toBeVisible();
    await stopButton(page, BELL).click();
    const cut = loopback.now();
    await expect(stopButton(page, BELL)).toBeHidden();
    // Listening also outlasts the pause after which gaps close.
    expect(
      await loopback.level(TONES_HZ.Bell, cut + 2000, cut + 2500),
    ).toBeLessThan(0.003);
    expect(await placeOf(RAIN)).toEqual(second);

    await page.mouse.move(0, 0);
    await expect.poll(() => placeOf(RAIN)).toEqual(first);

    await press(page, 'Fade all');
    await expectSilence(page, loopback);
  });
});

test('a playing pad fills its ring, and its voice its line', async ({
  page,
  loopback,
}) => {
  await startWithCues(page);
  await editCue(page, BELL, { onPad: true });
  await tab(page, 'Pad');
  await play(page, loopback, BELL);
  const strokes = page.locator('path[stroke-dashoffset]');
  const partsDrawn = () =>
    strokes.evaluateAll((paths) =>
      paths.map(
        (path) =>
          1 - path.getAttribute('stroke-dashoffset') / path.getTotalLength(),
      ),
    );
  const [before] = await partsDrawn();
  await expect
    .poll(async () => Math.min(...(await partsDrawn())))
    .toBeGreaterThan(before + 0.005);
  const [ring, line] = await partsDrawn();
  expect(ring).toBeCloseTo(line, 2);
  await press(page, 'Stop all');
  await expect(strokes).toHaveCount(0);
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('two fingers fire two pads, and Stop all acts as a third comes down', async ({
    page,
    loopback,
  }) => {
    await startWithCues(page);
    for (const cue of [BELL, RAIN]) await editCue(page, cue, { onPad: true });
    await tab(page, 'Pad');
    await expect(cueRow(page, WIND)).toBeHidden();
    const fingers = await fingersOn(page);
    await fingers.down(await centreOf(cueRow(page, BELL)), 0);
    await fingers.down(await centreOf(cueRow(page, RAIN)), 1);
    await fingers.up(0);
    await fingers.up(1);
    await expect(stripVoices(page)).toHaveCount(2);
    for (const hz of [TONES_HZ.Bell, TONES_HZ.Rain])
      await expect
        .poll(() => loopback.level(hz, loopback.now(), loopback.now() + 100))
        .toBeGreaterThan(0.05);

    await fingers.down({ x: 200, y: 600 }, 0);
    await fingers.down(await centreOf(button(page, 'Stop all')), 1);
    await expectSilence(page, loopback);
  });

  test('sound can be stopped over a sheet, from Esc and from the full list', async ({
    page,
    loopback,
  }) => {
    await startWithCues(page);
    for (const stop of [
      () => tap(button(page, 'Stop all')),
      () => field(page, 'Cue name').press('Escape'),
    ]) {
      await play(page, loopback, BELL);
      await press(page, `Menu for cue ${RAIN}`);
      await press(page, 'Edit');
      await expect(field(page, 'Cue name')).toBeVisible();
      await stop();
      await expectSilence(page, loopback);
      await press(page, 'Cancel');
    }

    for (const cue of [BELL, RAIN, WIND]) await tap(cueRow(page, cue));
    await press(page, 'Show all 3 playing');
    await tap(stopButton(page.getByRole('dialog'), WIND));
    await expect(button(page, 'Show all 2 playing')).toBeVisible();
  });
});

test('leaving the set while sound plays asks first', async ({
  page,
  loopback,
}) => {
  await startWithCues(page);
  await play(page, loopback, BELL);
  await press(page, 'All sets');
  await press(page, 'Cancel');
  await expect(stopButton(page, BELL)).toBeVisible();
  await press(page, 'All sets');
  await press(page, 'Stop and leave');
  await expect(button(page, 'Open Act One')).toBeVisible();
  await expectSilence(page, loopback);
});

test('a reload, or a second tab taking over, reopens the show in the same place', async ({
  page,
  app,
}) => {
  await startWithCues(page);
  await attachScript(page, fileOf('Play.pdf', await textScript(4)));
  await press(page, 'Next page');
  await press(page, 'GO');
  await press(page, 'Stop all');
  // Writes are stored in order, so once the lock shows, the page and the pointer are safe too.
  await press(page, 'Lock show');
  async function expectSamePlace(shown) {
    await expect(button(shown, 'Unlock show')).toBeVisible();
    await expect(field(shown, 'Page number')).toHaveValue('2');
    await expect(button(shown, `Standby cue ${RAIN}`)).toBeVisible();
  }
  await expectSamePlace(page);
  await page.reload();
  await expectSamePlace(page);

  const second = await app.context.newPage();
  await second.goto(app.url);
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expectSamePlace(second);
});
