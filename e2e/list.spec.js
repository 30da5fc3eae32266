import { textScript } from '../packages/storage/tests/support/pdfs.js';
import { expect, test } from './support/fixtures.js';
import {
  attachScript,
  button,
  centreOf,
  cueRow,
  cueRows,
  field,
  fileOf,
  importFiles,
  lockShow,
  pin,
  placeCue,
  press,
  startSet,
  tab,
  tap,
  toneFile,
} from './support/operator.js';
import { handOn, INPUTS, shifted } from './support/touch.js';

const cue = (number) => `${number}, Sound ${number}`;

async function startWithCues(page, count) {
  await startSet(page);
  const { buffer } = toneFile('Sound', { sampleRate: 8000 });
  await importFiles(
    page,
    Array.from({ length: count }, (_, index) =>
      fileOf(`Sound ${index + 1}.wav`, buffer),
    ),
  );
}

/** Cue numbers from the top down. Rows are recycled, so the document's order says nothing. */
const shownOrder = (page) =>
  cueRows(page).evaluateAll((rows) =>
    rows
      .map((row) => [row.getBoundingClientRect().top, row.ariaLabel])
      .sort(([a], [b]) => a - b)
      .map(([, name]) => Number(name.match(/\d+/)[0])),
  );
const expectOrder = (page, numbers) =>
  expect
    .poll(async () => (await shownOrder(page)).slice(0, numbers.length))
    .toEqual(numbers);

const rowCentre = (page, number) => centreOf(cueRow(page, cue(number)));
async function handleOf(page, number) {
  const { x, y, height } = await cueRow(page, cue(number)).boundingBox();
  return { x: x - 20, y: y + height / 2 };
}
const liftedAt = (page, place) =>
  page.getByText(`Place ${place}`, { exact: true });

async function expectNeverSounded(loopback, since) {
  expect(await loopback.peak(since, loopback.now() + 200)).toBeLessThan(0.003);
}

for (const { input, hasTouch } of INPUTS) {
  test.describe(`with ${input}`, () => {
    test.use({ hasTouch });

    test('rows are dragged and swiped, and none of it plays a cue', async ({
      page,
      loopback,
    }) => {
      await startWithCues(page, 20);
      const hand = await handOn(page);
      const began = loopback.now();

      await test.step('drag by the handle, then undo', async () => {
        await hand.stroke(await handleOf(page, 1), await handleOf(page, 3));
        await expectOrder(page, [2, 3, 1, 4]);
        await press(page, 'Undo');
        await expectOrder(page, [1, 2, 3, 4]);
      });

      await test.step('a hold that goes nowhere changes nothing', async () => {
        await hand.down(await rowCentre(page, 2));
        await expect(liftedAt(page, 2)).toBeVisible();
        await hand.up();
        await expect(liftedAt(page, 2)).toBeHidden();
        await expectOrder(page, [1, 2, 3, 4]);
      });

      await test.step('swipe to the tiles', async () => {
        const row = await rowCentre(page, 3);
        await hand.stroke(shifted(row, 80, 0), shifted(row, -80, 0));
        await tap(button(page, 'Edit'));
        await expect(field(page, 'Cue name')).toHaveValue('Sound 3');
        await press(page, 'Cancel');
        await expect(field(page, 'Cue name')).toBeHidden();
        await hand.stroke(shifted(row, 80, 0), shifted(row, -80, 0));
        await tap(button(page, 'Delete'));
        await expectOrder(page, [1, 2, 4]);
        await press(page, 'Undo');
        await expectOrder(page, [1, 2, 3, 4]);
      });

      await test.step('hold, and let the edge scroll to the end', async () => {
        const list = await page.getByTestId('cue-list').boundingBox();
        const row = await rowCentre(page, 2);
        await hand.down(row);
        await expect(liftedAt(page, 2)).toBeVisible();
        await hand.glide(row, { x: row.x, y: list.y + list.height - 8 });
        await expect(liftedAt(page, 20)).toBeVisible();
        await hand.up();
        await expect
          .poll(async () => (await shownOrder(page)).slice(-3))
          .toEqual([19, 20, 2]);
      });

      await test.step('and back to the top by the handle', async () => {
        const list = await page.getByTestId('cue-list').boundingBox();
        const handle = await handleOf(page, 18);
        await hand.pull(handle, { x: handle.x, y: list.y + 8 });
        await expect(liftedAt(page, 1)).toBeVisible();
        await hand.up();
        await expectOrder(page, [18, 1, 3, 4]);
      });

      await test.step('scroll', async () => {
        const row = await rowCentre(page, 5);
        await hand.stroke(row, shifted(row, 0, -250));
        if (!hasTouch) {
          await page.mouse.move(row.x, row.y);
          await page.mouse.wheel(0, 250);
        }
        await expect(cueRow(page, cue(18))).not.toBeInViewport();
      });

      await expectNeverSounded(loopback, began);
    });

    test('a locked list plays but cannot be changed until the lock is held', async ({
      page,
      loopback,
    }) => {
      await startWithCues(page, 3);
      await lockShow(page);
      const hand = await handOn(page);
      const row = await rowCentre(page, 1);
      await hand.stroke(shifted(row, 80, 0), shifted(row, -80, 0));
      await expect(
        button(page, /^(Delete|Add cue|Menu for cue .*)$/),
      ).toHaveCount(0);

      const tapped = loopback.now();
      await hand.tap(row);
      await loopback.onsetAfter(tapped, { timeoutMs: 15_000 });

      const lock = await centreOf(button(page, 'Unlock show'));
      await hand.tap(lock);
      await expect(page.getByText(/^Hold the lock/)).toBeVisible();
      await hand.down(lock);
      await expect(button(page, 'Add cue')).toBeVisible();
      await hand.up();
      await press(page, `Menu for cue ${cue(1)}`);
      await expect(button(page, 'Delete')).toBeVisible();
      await expect(button(page, `Stop cue ${cue(1)}`)).toBeVisible();
    });
  });
}

test('Move to, search and selecting work without a gesture', async ({
  page,
}) => {
  await startWithCues(page, 12);
  await field(page, 'Search cues').fill('sound 12');
  await expect(cueRows(page)).toHaveCount(1);
  await press(page, `Menu for cue ${cue(12)}`);
  await press(page, 'Move to…');
  await field(page, 'Place').fill('13');
  await press(page, 'Move');
  await expect(page.getByText('Enter a place from 1 to 12.')).toBeVisible();
  await field(page, 'Place').fill('3');
  await press(page, 'Move');
  await expect(field(page, 'Place')).toBeHidden();
  await field(page, 'Search cues').fill('owl');
  await expect(page.getByText('No cue matches "owl".')).toBeVisible();
  await field(page, 'Search cues').fill('');
  await expectOrder(page, [1, 2, 12, 3]);

  await press(page, 'List menu');
  await press(page, 'Select cues');
  const box = (number) =>
    page.getByRole('checkbox', {
      name: `Select cue ${cue(number)}`,
      exact: true,
    });
  await box(1).click();
  await box(12).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await press(page, 'Colour and kind');
  await page.getByRole('radio', { name: 'SE', exact: true }).click();
  await press(page, 'Done');
  await expect(box(12)).toContainText('SE');
  await expect(box(2)).toContainText('BGM');
  await press(page, 'Delete selected');
  await expectOrder(page, [2, 3, 4]);
  await press(page, 'Undo');
  await expectOrder(page, [1, 2, 12, 3]);
});

test('undoing a delete brings back the pin and the audio', async ({
  page,
  loopback,
}) => {
  await startWithCues(page, 1);
  await attachScript(page, fileOf('Play.pdf', await textScript(1)));
  await placeCue(page, cue(1));
  await tab(page, 'List');
  await press(page, `Menu for cue ${cue(1)}`);
  await press(page, 'Delete');
  await expect(page.getByText('No cues yet')).toBeVisible();
  await press(page, 'Undo');
  await expect(cueRow(page, cue(1))).toBeVisible();
  await tab(page, 'Script');
  await page.reload();
  const tapped = loopback.now();
  await tap(pin(page, cue(1)));
  await loopback.onsetAfter(tapped, { timeoutMs: 15_000 });
});
