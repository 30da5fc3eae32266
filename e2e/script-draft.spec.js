import {
  passwordScript,
  textScript,
} from '../packages/storage/tests/support/pdfs.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  chooseFiles,
  field,
  fileOf,
  placeCue,
  press,
  tap,
} from './support/operator.js';
import {
  BELL,
  expectPage,
  expectPinAt,
  RAIN,
  startWithScript,
  WIND,
} from './support/scripted-set.js';

async function offerDraft(page, name, bytes) {
  await press(page, 'Script menu');
  await chooseFiles(page, 'Replace script', fileOf(name, bytes));
}

test('a new draft shifts pins, and keeps those without a page in the tray', async ({
  page,
}) => {
  await startWithScript(page);
  await placeCue(page, BELL, { pageNumber: 1 });
  await placeCue(page, RAIN, { pageNumber: 2, x: 0.3, y: 0.6 });
  await placeCue(page, WIND, { pageNumber: 4 });
  const draft = await textScript(5, { title: 'Draft' });

  await offerDraft(page, 'Draft.pdf', draft);
  await expect(
    page.getByText('The old script has 4 pages. The new one has 5 pages.'),
  ).toBeVisible();
  await press(page, 'Cancel');
  await expect(page.getByTestId('page-count')).toHaveText('4');

  await offerDraft(page, 'Draft.pdf', draft);
  await field(page, 'How many pages').fill('2');
  await field(page, 'After old page').fill('1');
  await expect(
    page.getByText('Pins: 1 stay, 1 move, 1 wait in the tray.'),
  ).toBeVisible();
  await press(page, 'Replace script');
  await expect(page.getByTestId('page-count')).toHaveText('5');
  await expectPinAt(page, RAIN, 0.3, 0.6);
  await expectPage(page, 4);

  await tap(button(page, 'Next page'));
  await press(page, 'Open tray');
  await press(page, `Place pin of ${WIND} again`);
  await page.getByText('Tap the page').waitFor();
  await page.getByTestId('script-window').click();
  await expectPinAt(page, WIND, 0.5, 0.5);
  await expect(page.getByText('3 of 3 placed')).toBeVisible();
  await expect(button(page, 'Open tray')).toBeHidden();
});

test('a bad or missing script never costs a pin', async ({ page }) => {
  const script = await textScript(4);
  await startWithScript(page, script);
  await placeCue(page, BELL, { x: 0.3, y: 0.6 });
  for (const [bytes, cause] of [
    ['Act one, scene one', 'not a PDF'],
    [script.slice(0, script.length / 2), 'cut short'],
    [await passwordScript(), 'needs a password'],
  ]) {
    await offerDraft(page, 'Bad.pdf', bytes);
    await expect(page.getByRole('alert')).toContainText(cause);
    await press(page, 'Close');
    await expectPinAt(page, BELL, 0.3, 0.6);
  }

  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const shows = await root.getDirectoryHandle('shows');
    const media = await shows.getDirectoryHandle('media');
    for await (const name of media.keys())
      if (name.endsWith('.pdf')) await media.removeEntry(name);
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Script missing');
  await chooseFiles(page, 'Attach script PDF', fileOf('Play.pdf', script));
  await expect(page.getByText(/^Script missing/)).toBeHidden();
  await expectPinAt(page, BELL, 0.3, 0.6);
});
