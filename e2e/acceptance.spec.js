// The specification's acceptance checks, under its numbers and titles.
import { readFile } from 'node:fs/promises';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import * as checks from './support/acceptance-checks.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  chooseFiles,
  createSet,
  exportBackup,
  fileOf,
  importFiles,
  press,
  startSet,
  toneFile,
} from './support/operator.js';

test('1. Empty app, create a set', async ({ page }) => {
  await createSet(page, 'Act One');
  await expect(button(page, /^Open /)).toHaveCount(1);
  await expect(button(page, 'Open Act One')).toContainText('0 cues');
});

/** Each check starts in an empty set. */
async function perform(check, app, setName = 'Act One') {
  await startSet(app.page, setName);
  await check(app, setName);
}

test('2. Add library cue', ({ app }) => perform(checks.addLibraryCue, app));
test('3. Layering', ({ app }) => perform(checks.layering, app));
test('4. Individual stop', ({ app }) => perform(checks.individualStop, app));
test('5. Stop-all', ({ app }) => perform(checks.stopAll, app));

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? 'with touch' : 'with a mouse', () => {
    test.use({ hasTouch });
    test('6. Script marker', ({ app }) => perform(checks.scriptMarker, app));
    test('7. Lock', ({ app }) => perform(checks.lock, app));
  });
}

test('8. Pre-show check, silent', ({ app }) =>
  perform(checks.silentCheck, app));
test('9. GO sequence', ({ app }) => perform(checks.goSequence, app));
test('10. Backup round-trip', ({ app }) =>
  perform(checks.backupRoundTrip, app));

/** A sound zip of the same sizes, so that only the manifest's hash can tell. */
async function withChangedAudio(zipBytes) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(zipBytes)));
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  for (const entry of await reader.getEntries()) {
    if (entry.directory) continue;
    const bytes = await entry.getData(new Uint8ArrayWriter());
    if (entry.filename.endsWith('.wav')) bytes[1000] ^= 0xff;
    await writer.add(entry.filename, new Uint8ArrayReader(bytes));
  }
  return writer.close();
}

test('11. Corrupt backup', async ({ page }) => {
  await startSet(page);
  await importFiles(page, [toneFile('Bell', { seconds: 1 })]);
  await press(page, 'All sets');
  const edited = await withChangedAudio(
    await readFile(await exportBackup(page, 'Act One')),
  );

  await chooseFiles(page, 'Import a backup', fileOf('edited.zip', edited));
  await press(page, 'Restore as new set');
  await expect(page.getByRole('alert')).toContainText(/checksum.*Bell\.wav/i);
  await page.reload();
  await expect(button(page, /^Open /)).toHaveCount(1);
});

test.describe('12. Offline', () => {
  const groups = {
    'checks 2 to 5': [
      checks.addLibraryCue,
      checks.layering,
      checks.individualStop,
      checks.stopAll,
    ],
    'checks 6 to 10': [
      checks.silentCheck,
      checks.goSequence,
      checks.backupRoundTrip,
      checks.scriptMarker,
      checks.lock,
    ],
  };
  test.use({ airplaneMode: true });

  for (const [title, group] of Object.entries(groups)) {
    test(title, async ({ app }) => {
      test.slow();
      for (const [index, check] of group.entries()) {
        await test.step(check.name, () =>
          perform(check, app, `Act ${index + 1}`),
        );
        expect(await app.page.evaluate(() => navigator.onLine)).toBe(false);
        await press(app.page, 'Stop all');
        await press(app.page, 'All sets');
      }
    });
  }
});
