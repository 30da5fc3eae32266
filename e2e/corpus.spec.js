// Real files from CORPUS_DIR, judged against its manifest; generated ones without it.
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { adpcmWav } from '../packages/storage/tests/support/audio.js';
import {
  passwordScript,
  TARGET_PAGES,
  targetScript,
} from '../packages/storage/tests/support/pdfs.js';
import { CORPUS, corpusFile } from './support/corpus.js';
import { expect, test } from './support/fixtures.js';
import { heardAfter } from './support/hearing.js';
import { now } from './support/loopback.js';
import {
  attachScript,
  chooseFiles,
  cueRows,
  exportBackup,
  field,
  fileOf,
  goToPage,
  importFiles,
  press,
  startSet,
  tab,
  toneFile,
} from './support/operator.js';

const REFUSED_CODECS = { alac: 'ALAC', adpcm_ima_wav: 'ADPCM' };
const SCRIPTS_IN_TEST = 5;
// Decoders differ on whether an encoder's padding, two or three frames, counts.
const DURATION_SLACK_MS = 80;

const GENERATED = [
  {
    file: 'tone.wav',
    load: () => toneFile('tone', { seconds: 3 }),
    codec: 'pcm_s16le',
    durationMs: 3000,
    peakDb: -12,
  },
  {
    file: 'packed.wav',
    load: () => fileOf('packed.wav', adpcmWav()),
    codec: 'adpcm_ima_wav',
  },
  {
    file: 'turned.pdf',
    load: async () => fileOf('turned.pdf', await targetScript()),
    pageCount: TARGET_PAGES.length,
    pageShapes: TARGET_PAGES.map(({ shape }, index) => ({
      widthPt: shape.width,
      heightPt: shape.height,
      pages: String(index + 1),
    })),
  },
  {
    file: 'locked.pdf',
    load: async () => fileOf('locked.pdf', await passwordScript()),
    pageCount: 3,
    password: 'curtain',
  },
];

const entries =
  CORPUS?.map((entry) => ({ ...entry, load: () => corpusFile(entry.file) })) ??
  GENERATED;
const sounds = entries.filter(({ codec }) => codec);
const scripts = entries.filter(
  ({ pageCount, password }) => pageCount && !password,
);
const nameOf = ({ file }) => basename(file);

function clockOf(durationMs) {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The list rounds to seconds; a backup has the milliseconds. */
async function storedAssets(page) {
  await press(page, 'All sets');
  const zip = new Uint8Array(
    await readFile(await exportBackup(page, 'Act One')),
  );
  const files = await new ZipReader(new Uint8ArrayReader(zip)).getEntries();
  const manifest = files.find(({ filename }) => filename === 'manifest.json');
  return JSON.parse(await manifest.getData(new TextWriter())).assets;
}

test('every playable audio file imports with its duration and is heard', async ({
  page,
  loopback,
}) => {
  test.slow();
  await startSet(page);
  const playable = sounds.filter(({ codec }) => !REFUSED_CODECS[codec]);
  for (const [index, sound] of playable.entries()) {
    await test.step(nameOf(sound), async () => {
      const { name, buffer } = sound.load();
      const cueName = `take${index}end`;
      await importFiles(page, [
        fileOf(name.replace(/.*\./, `${cueName}.`), buffer),
      ]);
      await field(page, 'Search cues').fill(cueName);
      await expect(cueRows(page)).toHaveText([
        new RegExp(`${cueName}.*${clockOf(sound.durationMs)}`),
      ]);
      const before = now();
      await cueRows(page).click();
      // 30 dB under the file's peak leaves room for a quiet opening and for the mix to mono.
      const threshold = 10 ** ((sound.peakDb - 30) / 20);
      await heardAfter(loopback, before, threshold);
      await press(page, 'Stop all');
      await loopback.silenceAfter(now(), {
        threshold: threshold / 2,
        holdMs: 200,
      });
    });
  }

  const assets = await storedAssets(page);
  for (const [index, sound] of playable.entries()) {
    const { durationMs } = assets.find(({ fileName }) =>
      fileName.startsWith(`take${index}end`),
    );
    expect(
      Math.abs(durationMs - sound.durationMs),
      nameOf(sound),
    ).toBeLessThanOrEqual(DURATION_SLACK_MS);
  }
});

test('a codec that the browser lacks is refused by name, and nothing is saved', async ({
  page,
}) => {
  await startSet(page);
  for (const sound of sounds.filter(({ codec }) => REFUSED_CODECS[codec])) {
    await importFiles(page, [sound.load()]);
    const alert = page.getByRole('alert');
    await expect(alert).toContainText(nameOf(sound));
    await expect(alert).toContainText(
      new RegExp(`This file can't be played.*${REFUSED_CODECS[sound.codec]}`),
    );
    await press(page, 'Dismiss import errors');
  }
  await press(page, 'All sets');
  await expect(page.getByText('0 cues')).toBeVisible();
});

/** How many of the shown page's pixels differ from its first. */
const inkOn = (shown) =>
  shown.evaluate((picture) => {
    const { offsetWidth: width, offsetHeight: height } = picture;
    const copy = new OffscreenCanvas(width, height).getContext('2d');
    for (const band of picture.children)
      copy.drawImage(band, 0, band.offsetTop);
    const pixels = new Uint32Array(
      copy.getImageData(0, 0, width, height).data.buffer,
    );
    return pixels.filter((pixel) => pixel !== pixels[0]).length;
  });

async function expectPages(page, { pageCount, pageShapes }) {
  await expect(page.getByTestId('page-count')).toHaveText(String(pageCount));
  const shown = page.getByTestId('script-page');
  const picture = shown.locator('[data-drawn="true"]');
  let ink = 0;
  for (const { widthPt, heightPt, pages } of pageShapes) {
    // Both ends of each run, as in "1-2,4-7".
    for (const number of pages.split(/[,-]/)) {
      await goToPage(page, number);
      await expect(field(page, 'Page number')).toHaveValue(number);
      await expect
        .poll(
          async () => {
            const { width, height } = await shown.boundingBox();
            return width / height / (widthPt / heightPt);
          },
          { message: `shape of page ${number}` },
        )
        .toBeCloseTo(1, 2);
      await expect(picture).toBeVisible({ timeout: 45_000 });
      ink += await inkOn(picture);
    }
  }
  expect(ink, 'something is drawn').toBeGreaterThan(20);
}

for (let first = 0; first < scripts.length; first += SCRIPTS_IN_TEST) {
  const batch = scripts.slice(first, first + SCRIPTS_IN_TEST);
  test(`scripts ${first + 1} to ${first + batch.length} open with their page counts and shapes`, async ({
    page,
  }) => {
    test.slow();
    for (const script of batch) {
      await test.step(nameOf(script), async () => {
        await startSet(page, nameOf(script));
        await attachScript(page, await script.load());
        await expectPages(page, script);
        await press(page, 'All sets');
      });
    }
  });
}

test('a script that needs a password is refused with the cause', async ({
  page,
}) => {
  await startSet(page);
  await tab(page, 'Script');
  const locked = entries.find(({ password }) => password);
  await chooseFiles(page, 'Attach script PDF', await locked.load());
  await expect(page.getByRole('alert')).toContainText('needs a password');
  await press(page, 'Close');
  await expect(page.getByText('No script yet')).toBeVisible();
});
