// Checks 2 to 10, as functions because check 12 performs them again. Each starts in an empty set.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { textScript } from '../../packages/storage/tests/support/pdfs.js';
import {
  expectTone,
  expectToneGone,
  FULL,
  heardAfter,
  levelNow,
  SILENT,
  silentAfter,
} from './hearing.js';
import { now } from './loopback.js';
import {
  addCue,
  attachScript,
  button,
  centreOf,
  chooseFiles,
  cueRow,
  cueRows,
  deleteSet,
  drag,
  editCue,
  exportBackup,
  field,
  fileOf,
  goToPage,
  importFiles,
  lockShow,
  openSet,
  pin,
  pinSpot,
  placeCue,
  press,
  returnToSet,
  strip,
  stripVoices,
  tab,
  tap,
  toneFile,
} from './operator.js';

const BELL = { cue: '1, Bell', name: 'Bell', hz: 440 };
const DOOR = { cue: '2, Door', name: 'Door', hz: 700 };
const RAIN = { cue: '3, Rain', name: 'Rain', hz: 1100 };
const STOP_ALL_MS = 100;
const SPOT = { x: 0.3, y: 0.4 };

const importTones = (page, ...tones) =>
  importFiles(
    page,
    tones.map(({ name, hz }) => toneFile(name, { hz })),
  );

async function attachAndPlace(page, { cue }) {
  await attachScript(page, fileOf('script.pdf', await textScript(3)));
  await expect(page.getByTestId('page-count')).toHaveText('3');
  await placeCue(page, cue, { ...SPOT, pageNumber: 2 });
}

const expectPinInPlace = (page, { cue }) =>
  expect
    .poll(() => pinSpot(page, cue))
    .toEqual({ x: expect.closeTo(SPOT.x, 2), y: expect.closeTo(SPOT.y, 2) });

async function expectPinOnPageTwoOnly(page, tone) {
  await tab(page, 'Script');
  await goToPage(page, 1);
  await expect(button(page, 'Previous page')).toBeDisabled();
  await expect(pin(page, tone.cue)).toHaveCount(0);
  await press(page, 'Next page');
  await expectPinInPlace(page, tone);
}

async function tapHearAndStop({ page, loopback }, control, { hz }) {
  await tap(control);
  await expectTone(loopback, hz);
  await tap(button(page, 'Stop all'));
  await silentAfter(loopback);
}

export async function addLibraryCue({ page, loopback }) {
  await addCue(page, { library: 'Thunder' });
  await expect(cueRows(page)).toHaveCount(1);
  const row = cueRow(page, '1, Thunder');
  await expect(row.getByText('SE', { exact: true })).toBeVisible();
  const before = now();
  await row.click();
  await heardAfter(loopback, before, 0.02);
}

export async function layering({ page, loopback }) {
  await importTones(page, BELL, DOOR);
  await editCue(page, BELL.cue, { kind: 'BGM', fadeOut: 2 });
  await editCue(page, DOOR.cue, { kind: 'SE' });
  await cueRow(page, BELL.cue).click();
  await expectTone(loopback, BELL.hz);
  await tab(page, 'Pad');
  await expect(cueRows(page)).toHaveCount(1);
  await cueRow(page, DOOR.cue).click();
  await expectTone(loopback, DOOR.hz);
  await expectTone(loopback, BELL.hz);
  await expect(stripVoices(page)).toHaveCount(2);
}

export async function individualStop(app) {
  const { page, loopback } = app;
  await layering(app);
  const before = now();
  await press(strip(page), `Stop cue ${BELL.cue}`);
  await expect(stripVoices(page)).toHaveCount(1);
  await expectToneGone(loopback, BELL.hz);
  await expectTone(loopback, DOOR.hz);
  await expect(button(strip(page), `Stop cue ${DOOR.cue}`)).toBeVisible();

  // A fade of 2 s spends 1.2 s between these levels; a cut spends none.
  let fadingMs = 0;
  for (let at = before, end = now() - 100; at < end; at += 100) {
    const gain = (await loopback.level(BELL.hz, at, at + 100)) / FULL;
    if (gain > 0.2 && gain < 0.8) fadingMs += 100;
  }
  expect(fadingMs).toBeGreaterThanOrEqual(900);
}

export async function stopAll({ page, loopback }) {
  const tones = [BELL, DOOR, RAIN];
  await importTones(page, ...tones);
  await editCue(page, BELL.cue, { kind: 'BGM', fadeOut: 10 });
  const delaysMs = [];
  // The median, so that one stall of the machine is not taken for the app's.
  for (let round = 0; round < 3; round++) {
    for (const { cue } of tones) await cueRow(page, cue).click();
    for (const { hz } of tones) await expectTone(loopback, hz);
    await expect(button(page, 'Show all 3 playing')).toBeVisible();
    const touch = await page.evaluateHandle(() => {
      const noted = {};
      const note = ({ timeStamp }) => {
        noted.at = performance.timeOrigin + timeStamp;
      };
      addEventListener('pointerdown', note, { capture: true, once: true });
      return noted;
    });
    await press(page, 'Stop all');
    const { at } = await touch.jsonValue();
    delaysMs.push((await silentAfter(loopback, at)) - at);
    await expect(stripVoices(page)).toHaveCount(0);
    await expect(strip(page)).toContainText('Nothing is playing');
  }
  expect(delaysMs.toSorted((a, b) => a - b)[1], `ms: ${delaysMs}`).toBeLessThan(
    STOP_ALL_MS,
  );
}

export async function scriptMarker(app, setName) {
  await importTones(app.page, BELL, DOOR);
  const before = now();
  await attachAndPlace(app.page, DOOR);
  const whilePlacing = await app.loopback.peak(before, now());
  await tapHearAndStop(app, pin(app.page, DOOR.cue), DOOR);
  expect(whilePlacing).toBeLessThan(SILENT);

  const page = await app.restart();
  await returnToSet(page, setName);
  await expectPinOnPageTwoOnly(page, DOOR);
  await tapHearAndStop(app, pin(page, DOOR.cue), DOOR);
}

export async function lock(app) {
  const { page } = app;
  await importTones(page, BELL);
  await attachAndPlace(page, BELL);
  await lockShow(page);

  await expect(button(page, 'Place cues')).toHaveCount(0);
  const onPin = await centreOf(pin(page, BELL.cue));
  await drag(page, onPin, { x: onPin.x + 30, y: onPin.y + 120 });
  await tapHearAndStop(app, pin(page, BELL.cue), BELL);
  await expectPinInPlace(page, BELL);

  await tab(page, 'List');
  await expect(cueRow(page, BELL.cue)).toBeVisible();
  const onRow = await centreOf(cueRow(page, BELL.cue));
  await drag(
    page,
    { ...onRow, x: onRow.x + 100 },
    { ...onRow, x: onRow.x - 100 },
  );
  await tapHearAndStop(app, cueRow(page, BELL.cue), BELL);
  for (const name of [
    'Add cue',
    'Import audio files',
    'Edit',
    'Delete',
    `Menu for cue ${BELL.cue}`,
  ])
    await expect(button(page, name)).toHaveCount(0);
}

/** Behind the app's back, as a failing disk would. Resolves to how many files had that size. */
const deleteStoredFiles = (page, size) =>
  page.evaluate(async (size) => {
    async function sweep(folder) {
      let count = 0;
      for (const handle of await Array.fromAsync(folder.values())) {
        if (handle.kind === 'directory') count += await sweep(handle);
        else if ((await handle.getFile()).size === size) {
          await folder.removeEntry(handle.name);
          count++;
        }
      }
      return count;
    }
    const root = await navigator.storage.getDirectory();
    return sweep(await root.getDirectoryHandle('shows'));
  }, size);

export async function silentCheck(app) {
  const { page, loopback } = app;
  const doomed = toneFile(BELL.name, { hz: BELL.hz, seconds: 21 });
  await importFiles(page, [
    doomed,
    toneFile(DOOR.name, DOOR),
    toneFile(RAIN.name, RAIN),
  ]);
  await editCue(page, DOOR.cue, { volume: 0 });
  await tapHearAndStop(app, cueRow(page, RAIN.cue), RAIN);
  expect(await deleteStoredFiles(page, doomed.buffer.length)).toBe(1);

  const before = now();
  await tab(page, 'Check');
  await press(page, 'Run check');
  await expect(page.getByTestId('check-error')).toHaveText([/Bell/]);
  await expect(page.getByTestId('check-warning')).toHaveText([/Door/]);
  expect(await loopback.peak(before, now() + 500)).toBeLessThan(SILENT);
}

export async function goSequence({ page, loopback }) {
  const tones = [BELL, DOOR, RAIN];
  await importTones(page, ...tones);
  await tab(page, 'Live');
  for (const [index, { name, hz }] of tones.entries()) {
    await expect(page.getByTestId('next-cue')).toContainText(name);
    await press(page, 'GO');
    await expectTone(loopback, hz);
    for (const later of tones.slice(index + 1))
      expect(await levelNow(loopback, later.hz)).toBeLessThan(FULL / 10);
  }
  await expect(page.getByText('End of cues')).toBeVisible();
}

export async function backupRoundTrip(app, setName) {
  const { page } = app;
  const colors = new Map([
    [DOOR, 'Lime'],
    [BELL, 'Orange'],
  ]);
  await importTones(page, BELL, DOOR);
  for (const [{ cue }, color] of colors) await editCue(page, cue, { color });
  await press(page, `Menu for cue ${DOOR.cue}`);
  await press(page, 'Move to…');
  await field(page, 'Place').fill('1');
  await press(page, 'Move');
  await attachAndPlace(page, DOOR);
  await press(page, 'All sets');

  const backup = await readFile(await exportBackup(page, setName));
  await deleteSet(page, setName);
  await chooseFiles(page, 'Import a backup', fileOf('backup.zip', backup));
  await press(page, 'Restore as new set');
  await openSet(page, setName);

  await tab(page, 'List');
  await expect(cueRows(page)).toHaveCount(2);
  const heightOf = async ({ cue }) => (await centreOf(cueRow(page, cue))).y;
  expect(await heightOf(DOOR)).toBeLessThan(await heightOf(BELL));
  for (const [tone, color] of colors) {
    await tapHearAndStop(app, cueRow(page, tone.cue), tone);
    await press(page, `Menu for cue ${tone.cue}`);
    await press(page, 'Edit');
    await expect(page.getByRole('radio', { name: color })).toBeChecked();
    await press(page, 'Cancel');
  }
  await expectPinOnPageTwoOnly(page, DOOR);
  await expect(
    page.getByTestId('script-page').locator('[data-drawn="true"]'),
  ).toBeVisible();
  await tapHearAndStop(app, pin(page, DOOR.cue), DOOR);
}
