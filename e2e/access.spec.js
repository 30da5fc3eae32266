import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { layoutFaults } from './support/layout-faults.js';
import {
  button,
  centreOf,
  cueRow,
  field,
  importFiles,
  pin,
  press,
  startSet,
  stripVoices,
  toneFile,
} from './support/operator.js';
import { TOURS } from './support/tours.js';

const SMALL_PHONE = { width: 320, height: 568 };
// Axe is slow, so it runs once in each appearance.
const SCREENS = [
  { viewport: SMALL_PHONE, appearance: 'Light', textScale: 1, axe: true },
  { viewport: SMALL_PHONE, appearance: 'Dark', textScale: 2, axe: false },
  {
    viewport: { width: 1180, height: 820 },
    appearance: 'Dark',
    textScale: 1,
    axe: true,
  },
];
const RAIN = '2, Rain on the glass';
const LABEL_RULE = 'label-content-name-mismatch';

/**
 * Axe wants all of a control's text in its name. A card also shows a duration, a status or a hint,
 * which would make its name change as it plays; so one whole line of a card is enough.
 */
const isCardNamedByALine = (control) => {
  const lines = [...control.querySelectorAll('[dir]:not([aria-hidden])')].map(
    (line) => line.textContent.toLowerCase(),
  );
  const name = control.ariaLabel.toLowerCase();
  return lines.length > 1 && lines.some((line) => name.includes(line));
};

async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({
      resultTypes: ['violations'],
      rules: { [LABEL_RULE]: { enabled: true } },
    })
    // There are no frames to gather results from.
    .setLegacyMode()
    .analyze();
  const faults = [];
  for (const { id, nodes } of violations) {
    for (const { target, html } of nodes) {
      const excused =
        id === LABEL_RULE &&
        (await page.locator(target[0]).evaluate(isCardNamedByALine));
      if (!excused) faults.push(`${id}: ${html}`);
    }
  }
  return faults;
}

/** Where a set is open, Stop all is in view and nothing lies over it. */
async function expectStopAllInReach(page, screen) {
  if ((await page.getByRole('tablist').count()) === 0) return;
  await expect(button(page, 'Stop all'), screen).toBeInViewport({ ratio: 1 });
  await button(page, 'Stop all').click({ trial: true });
}

async function expectSheetToHoldFocus(page, screen) {
  const sheet = page.locator('[role="dialog"]:not([inert] *)');
  if ((await sheet.count()) === 0) return;
  await expect(sheet.and(page.locator(':focus-within')), screen).toHaveCount(1);
  const behind = page.locator('main button:not([inert] *, [role="dialog"] *)');
  await expect(behind, screen).toHaveCount(0);
}

async function enlargeText(page, textScale) {
  const heading = page.getByText('Stage Sound Cue', { exact: true });
  const { height } = await heading.boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * textScale },
  });
  await page.reload();
  expect((await heading.boundingBox()).height).toBeGreaterThan(
    height * textScale * 0.9,
  );
}

for (const { viewport, appearance, textScale, axe } of SCREENS) {
  test.describe(`${viewport.width} px wide, ${appearance}, text at ${textScale * 100} %`, () => {
    test.use({ viewport });

    for (const [part, tour] of Object.entries(TOURS)) {
      test(`every screen can be read and reached: ${part}`, async ({
        app,
        page,
      }) => {
        test.slow(axe);
        if (textScale > 1) await enlargeText(page, textScale);
        await press(page, 'About and appearance');
        await page.getByRole('radio', { name: appearance }).click();
        await press(page, 'Done');
        await tour(app, async (screen, shown = page) => {
          await expectSheetToHoldFocus(shown, screen);
          await expect
            .poll(() => shown.evaluate(layoutFaults), screen)
            .toEqual([]);
          await expectStopAllInReach(shown, screen);
          if (axe) expect(await axeFaults(shown), screen).toEqual([]);
        });
      });
    }
  });
}

async function reach(control) {
  await control.waitFor();
  const focused = () =>
    control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < 60 && !(await focused()); stops++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function reachAndPress(control, key = 'Enter') {
  await reach(control);
  await control.page().keyboard.press(key);
}

test('a show runs from the keyboard alone', async ({ page, loopback }) => {
  await reachAndPress(button(page, 'Try the sample show'));
  const before = loopback.now();
  await reachAndPress(pin(page, RAIN));
  await loopback.onsetAfter(before, { timeoutMs: 15_000 });
  await page.keyboard.press('Escape');
  await expect(stripVoices(page)).toHaveCount(0);

  await reachAndPress(page.getByRole('tab', { name: 'Live' }), 'Space');
  await page.getByTestId('next-cue').waitFor();
  await reachAndPress(button(page, 'GO'), 'Space');
  await expect(page.getByTestId('current-cue')).toContainText('Thunder');

  await reachAndPress(button(page, 'Lock show'));
  await reachAndPress(button(page, 'Unlock show'));
  await reachAndPress(button(page, 'Cancel'));
  await expect(button(page, 'Unlock show')).toBeFocused();
  await page.keyboard.press('Enter');
  await reachAndPress(button(page, 'Unlock'));
  await expect(button(page, 'Lock show')).toBeVisible();
});

test('keys pan a zoomed page, and place and delete a pin', async ({ page }) => {
  const pageTop = async () =>
    (await page.getByTestId('script-page').boundingBox()).y;
  await reachAndPress(button(page, 'Try the sample show'));
  await reach(button(page, 'Zoom in'));
  for (let step = 0; step < 3; step++) await page.keyboard.press('Enter');
  await reach(page.getByRole('group', { name: 'Pan the zoomed page' }));
  const before = await pageTop();
  await page.keyboard.press('ArrowDown');
  await expect.poll(pageTop).toBeLessThan(before - 100);
  await expect(field(page, 'Page number')).toHaveValue('1');
  await reach(pin(page, '1, Thunder'));
  await expect(pin(page, '1, Thunder')).toBeInViewport({ ratio: 1 });
  // A finger must still find the pin where it shows.
  const { x, y } = await centreOf(pin(page, '1, Thunder'));
  await page.mouse.click(x, y);
  await expect(stripVoices(page)).toHaveCount(1);
  await page.keyboard.press('ArrowDown');
  await expect(field(page, 'Page number')).toHaveValue('2');

  await reachAndPress(button(page, 'Place cues'));
  await reachAndPress(button(page, 'Place cue 1, Thunder'));
  await reachAndPress(button(page, 'Put 1, Thunder on this page'));
  await expect(pin(page, '1, Thunder')).toBeInViewport();
  await reachAndPress(button(page, 'Script menu'));
  await reachAndPress(button(page, 'Pins on this page'));
  await reachAndPress(button(page, 'Delete pin of 1, Thunder'));
  await expect(pin(page, '1, Thunder')).toHaveCount(0);
  await expect(button(page, 'Script menu')).toBeFocused();
});

test('Tab goes down a long list in order, and a sheet hands focus back', async ({
  page,
}) => {
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);
  await startSet(page);
  await importFiles(
    page,
    numbers.map((number) => toneFile(`Cue ${number}`, { seconds: 0.1 })),
  );
  await reach(cueRow(page, '1, Cue 1'));
  for (const number of numbers.slice(1)) {
    const row = cueRow(page, `${number}, Cue ${number}`);
    await row.waitFor();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(row).toBeFocused();
  }
  const menu = button(page, 'Menu for cue 30, Cue 30');
  await reachAndPress(menu);
  await reachAndPress(button(page, 'Move to…'));
  await reach(button(page, 'Stop all'));
  await reachAndPress(button(page, 'Cancel'));
  await expect(menu).toBeFocused();
});
