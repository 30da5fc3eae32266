import { textScript } from '../packages/storage/tests/support/pdfs.js';
import { CORPUS, corpusFile } from './support/corpus.js';
import { expect, test } from './support/fixtures.js';
import {
  expectTone,
  expectToneGone,
  heardAfter,
  SILENT,
  silentAfter,
} from './support/hearing.js';
import { now } from './support/loopback.js';
import {
  addCue,
  attachScript,
  button,
  cueRows,
  fileOf,
  goToPage,
  pin,
  pinSpot,
  placeCue,
  press,
  returnToSet,
  startSet,
  strip,
  stripVoices,
  tab,
  tap,
  toneFile,
} from './support/operator.js';

const MUSIC = '1, Overture';
const WHISTLE = '2, Whistle';
// Far above the music's notes, so that the two can be told apart.
const WHISTLE_HZ = 15_000;
const MUSIC_PEAK = 0.05;

async function showFiles() {
  if (!CORPUS)
    return [toneFile('music'), fileOf('script.pdf', await textScript(7))];
  return [
    corpusFile('audio/mp3-cbr-info-header-27s.mp3'),
    corpusFile('pdf/script-stage-playbook-template.pdf'),
  ];
}

test.use({ hasTouch: true });

test('a show runs from the script, and is all still there after a restart', async ({
  app,
  loopback,
}) => {
  let { page } = app;
  const [music, script] = await showFiles();
  await startSet(page);
  await addCue(page, { file: music, name: 'Overture', kind: 'ME' });
  await addCue(page, {
    file: toneFile('Whistle', { hz: WHISTLE_HZ, sampleRate: 48000 }),
    kind: 'SE',
  });
  await attachScript(page, script);
  await expect(page.getByTestId('page-count')).toHaveText('7');
  await placeCue(page, MUSIC, { pageNumber: 2, x: 0.25, y: 0.3 });
  await placeCue(page, WHISTLE, { x: 0.7, y: 0.6 });

  async function runTheScene() {
    const before = now();
    expect(await loopback.peak(before - 300, before)).toBeLessThan(SILENT);
    await tap(pin(page, MUSIC));
    await heardAfter(loopback, before, MUSIC_PEAK);
    await tap(pin(page, WHISTLE));
    await expectTone(loopback, WHISTLE_HZ);
    await expect(stripVoices(page)).toHaveCount(2);

    await tap(button(strip(page), `Stop cue ${WHISTLE}`));
    await expectToneGone(loopback, WHISTLE_HZ);
    await heardAfter(loopback, now(), MUSIC_PEAK);
    await expect(stripVoices(page)).toHaveText([/1/]);

    await press(page, 'Stop all');
    await silentAfter(loopback);
    await expect(stripVoices(page)).toHaveCount(0);
  }
  await runTheScene();

  page = await app.restart();
  await returnToSet(page);
  await tab(page, 'List');
  await expect(cueRows(page)).toHaveText([/Overture/, /Whistle/]);
  await tab(page, 'Script');
  await goToPage(page, 2);
  await expect(
    page.getByTestId('script-page').locator('[data-drawn="true"]'),
  ).toBeVisible();
  await expect
    .poll(() => pinSpot(page, MUSIC))
    .toEqual({ x: expect.closeTo(0.25, 2), y: expect.closeTo(0.3, 2) });
  await runTheScene();
});
