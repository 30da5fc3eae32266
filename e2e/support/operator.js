// What an operator does, by the controls' accessible names. A `cue` is its label: "12.5, Thunder".
// A `file` is a path, or `{ name, mimeType, buffer }`.
import { toneWav } from '../../packages/storage/tests/support/audio.js';

const LONG_TASK_MS = 60_000;

const byRole = (role) => (scope, name) =>
  scope.getByRole(role, { name, exact: true });
export const button = byRole('button');
export const field = byRole('textbox');
export const press = (scope, name) => button(scope, name).click();

export const cueRow = (page, cue) => button(page, `Play cue ${cue}`);
export const cueRows = (page) =>
  page.getByRole('button', { name: /^Play cue / });
export const pin = (page, cue) => button(page, `Pin for cue ${cue}`);
export const strip = (page) => page.getByTestId('now-playing');
/** A phone's strip has room for two. */
export const stripVoices = (page) =>
  strip(page).getByRole('button', { name: /^Stop cue / });

export const fileOf = (name, bytes) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

/** Imports as a cue called `name`. Options: hz, seconds, amplitude, sampleRate. */
export const toneFile = (name, options) =>
  fileOf(`${name}.wav`, toneWav({ seconds: 30, amplitude: 0.25, ...options }));

export async function tab(page, name) {
  await byRole('tab')(page, name).click();
  await page.waitForURL(new RegExp(`/set/${name.toLowerCase()}/?$`));
}

export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Stays on the sets list. */
export async function createSet(page, name) {
  await button(page, /^(Create your first sound set|New set)$/).click();
  await field(page, 'Set name').fill(name);
  await press(page, 'Create');
  await field(page, 'Set name').waitFor({ state: 'detached' });
  await button(page, `Open ${name}`).waitFor();
}

export async function openSet(page, name) {
  await press(page, `Open ${name}`);
  await button(page, 'Stop all').waitFor();
}

export async function startSet(page, name = 'Act One') {
  await createSet(page, name);
  await openSet(page, name);
}

/** After a restart, whether or not the app went back into the set by itself. */
export async function returnToSet(page, name = 'Act One') {
  const card = button(page, `Open ${name}`);
  await card.or(button(page, 'Stop all')).waitFor();
  if (await card.isVisible()) await openSet(page, name);
}

/** On the List tab. Cues are numbered in the order of the files' names. */
export async function importFiles(page, files) {
  // A small import can come and go between two polls, so the page itself watches for its end.
  const watch = await page.evaluateHandle(() => {
    const state = { began: false, ended: false };
    const observer = new MutationObserver(() => {
      const running = document.querySelector('[aria-label="Cancel import"]');
      state.began ||= running !== null;
      state.ended = state.began && !running;
      if (state.ended) observer.disconnect();
    });
    observer.observe(document.body, {
      childList: true,
      subtree: true,
      attributes: true,
    });
    return state;
  });
  await chooseFiles(page, 'Import audio files', files);
  await page.waitForFunction((state) => state.ended, watch, {
    timeout: LONG_TASK_MS,
  });
}

const TYPED_FIELDS = {
  number: 'Cue number',
  name: 'Cue name',
  volume: 'Volume',
  fadeIn: 'Fade in',
  fadeOut: 'Fade out',
  notes: 'Notes',
};
const SWITCHES = { loop: 'Loop', onPad: 'Show on pad' };

async function fillEditorAndSave(page, { file, library, ...settings }) {
  if (file) await chooseFiles(page, 'Choose file', file);
  if (file) await page.getByText(file.name ?? file.split('/').at(-1)).waitFor();
  if (library) {
    await press(page, 'Choose from library');
    await press(page, `Use ${library}`);
  }
  for (const [key, value] of Object.entries(settings)) {
    if (TYPED_FIELDS[key]) {
      await field(page, TYPED_FIELDS[key]).fill(String(value));
    } else if (SWITCHES[key]) {
      const toggle = byRole('switch')(page, SWITCHES[key]);
      if ((await toggle.isChecked()) !== value) await toggle.click();
    } else {
      await byRole('radio')(page, new RegExp(`^${value}$`, 'i')).click();
    }
  }
  await press(page, 'Save');
  await field(page, 'Cue name').waitFor({ state: 'detached' });
}

/** Settings: file, library, number, name, kind, color, volume, fadeIn, fadeOut, loop, onPad, notes. */
export async function addCue(page, settings) {
  await press(page, 'Add cue');
  await fillEditorAndSave(page, settings);
}

export async function editCue(page, cue, settings) {
  await press(page, `Menu for cue ${cue}`);
  await press(page, 'Edit');
  await fillEditorAndSave(page, settings);
}

export async function attachScript(page, file) {
  await tab(page, 'Script');
  await chooseFiles(page, 'Attach script PDF', file);
  await page.getByTestId('script-page').waitFor({ timeout: LONG_TASK_MS });
}

export async function goToPage(page, number) {
  await field(page, 'Page number').fill(String(number));
  await field(page, 'Page number').blur();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** With a finger where the browser has touch, else with the mouse. */
export async function tapAt(page, { x, y }) {
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await (touch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

export async function tap(locator) {
  await locator.click({ trial: true });
  await tapAt(locator.page(), await centreOf(locator));
}

/** Presses at `from`, moves to `to` and lifts, as `tapAt` would. */
export async function drag(page, from, to) {
  const steps = 8;
  if (!(await page.evaluate(() => navigator.maxTouchPoints > 0))) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps });
    return page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', from);
  for (let step = 1; step <= steps; step++) {
    await send('touchMove', {
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    });
  }
  await send('touchEnd');
  await session.detach();
}

/** On the Script tab. `x` and `y` are fractions of the page. */
export async function placeCue(
  page,
  cue,
  { x = 0.5, y = 0.5, pageNumber } = {},
) {
  if (pageNumber) await goToPage(page, pageNumber);
  await tap(button(page, 'Place cues'));
  await tap(button(page, `Place cue ${cue}`));
  await page.getByText('Tap the page').waitFor();
  const box = await page.getByTestId('script-page').boundingBox();
  await tapAt(page, { x: box.x + x * box.width, y: box.y + y * box.height });
  await pin(page, cue).waitFor();
  await tap(button(page, 'Done placing'));
  await button(page, 'Place cues').waitFor();
}

/** Where a pin shows, as fractions of the page. */
export async function pinSpot(page, cue) {
  const centre = await centreOf(pin(page, cue));
  const box = await page.getByTestId('script-page').boundingBox();
  return {
    x: (centre.x - box.x) / box.width,
    y: (centre.y - box.y) / box.height,
  };
}

export async function lockShow(page) {
  await press(page, 'Lock show');
  await button(page, 'Unlock show').waitFor();
}

/** From the sets list. Resolves to the path of the downloaded file. */
export async function exportBackup(page, setName) {
  await press(page, `Menu for ${setName}`);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: LONG_TASK_MS }),
    press(page, 'Export backup'),
  ]);
  return download.path();
}

export async function deleteSet(page, setName) {
  await press(page, `Menu for ${setName}`);
  await press(page, 'Delete');
  await press(page, 'Delete set');
  await page.getByText(setName, { exact: true }).waitFor({ state: 'detached' });
}
