import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { button, pin, press, stripVoices, tab } from './support/operator.js';

const SCREENS = [
  { viewport: { width: 320, height: 568 }, appearance: 'Light' },
  { viewport: { width: 1180, height: 820 }, appearance: 'Dark' },
];
const RAIN = '2, Rain on the glass';

async function expectUsable(page, screen) {
  const { violations } = await new AxeBuilder({ page })
    // A row is named for its action and cue; it also shows a duration and status, which change.
    .disableRules(['label-content-name-mismatch'])
    .analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(found, screen).toEqual([]);
}

for (const { viewport, appearance } of SCREENS) {
  test.describe(`${viewport.width} px wide, ${appearance}`, () => {
    test.use({ viewport });

    test('every screen passes axe, with Stop all wholly in view', async ({
      page,
    }) => {
      await press(page, 'About and appearance');
      await page.getByRole('radio', { name: appearance }).click();
      await expectUsable(page, 'About');
      await press(page, 'Done');
      await expectUsable(page, 'no sets');
      await press(page, 'Try the sample show');
      await pin(page, RAIN).click();

      const visits = {
        Script: () => stripVoices(page).waitFor(),
        placing: () => press(page, 'Place cues'),
        'script menu': () => press(page, 'Script menu'),
        overview: () => press(page, 'Page overview'),
        List: () => press(page, 'Close').then(() => tab(page, 'List')),
        editor: () => press(page, 'Add cue'),
        library: () => press(page, 'Choose from library'),
        async Pad() {
          await press(page, 'Cancel');
          await press(page, 'Cancel');
          await tab(page, 'Pad');
        },
        Live: () => tab(page, 'Live'),
        async Check() {
          await tab(page, 'Check');
          await press(page, 'Run check');
          await page.getByTestId('check-ok').first().waitFor();
        },
        leaving: () => press(page, 'All sets'),
      };
      for (const [screen, visit] of Object.entries(visits)) {
        await visit();
        await expect(button(page, 'Stop all'), screen).toBeInViewport({
          ratio: 1,
        });
        await expectUsable(page, screen);
      }
      await press(page, 'Stop and leave');
      await button(page, 'New set').waitFor();
      await expectUsable(page, 'sets');
    });
  });
}

test('a show runs from the keyboard alone', async ({ page, loopback }) => {
  async function reachAndPress(control, key = 'Enter') {
    await control.waitFor();
    const focused = () =>
      control.evaluate((element) => element === document.activeElement);
    for (let stops = 0; stops < 60 && !(await focused()); stops++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }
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
  await reachAndPress(button(page, 'Unlock'));
  await expect(button(page, 'Lock show')).toBeVisible();
});
