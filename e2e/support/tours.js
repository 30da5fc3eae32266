// Walks through every screen, sheet and state, and calls `look(name)` at each.
import { textScript } from '../../packages/storage/tests/support/pdfs.js';
import {
  button,
  chooseFiles,
  createSet,
  editCue,
  exportBackup,
  field,
  fileOf,
  importFiles,
  lockShow,
  openSet,
  pin,
  press,
  tab,
  toneFile,
} from './operator.js';

const SET = 'The Importance of Being Earnest: revival tour, first matinee';
const LONG = {
  number: '120.5-AB',
  name: 'Thunder rolls over the moor as Lady Bracknell enters through the French windows.',
  notes: 'On "A handbag?", once she has put down the cup. '.repeat(4),
  loop: true,
};
const LONG_CUE = `${LONG.number}, ${LONG.name}`;
const JAPANESE = '第二幕・嵐の夜に遠くで鳴り続ける教会の鐘と窓を打つ雨の音';
const RAIN = '2, Rain on the glass';

/** Presses a button and looks at what it opens, then leaves by `exit`. */
const visitor = (page, look) => async (name, exit) => {
  await press(page, name);
  await look(name);
  if (exit) await press(page, exit);
};

/** Stalls file storage, as a slow disk would, until the returned function is called. */
async function stallStorage(page) {
  const release = await page.evaluateHandle(() => {
    const { storage } = navigator;
    const root = storage.getDirectory();
    const { promise, resolve } = Promise.withResolvers();
    storage.getDirectory = () => promise.then(() => root);
    return resolve;
  });
  return () => release.evaluate((resolve) => resolve());
}

const loseMedia = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const shows = await root.getDirectoryHandle('shows');
    const media = await shows.getDirectoryHandle('media');
    for await (const name of media.keys())
      if (/\.(pdf|wav)$/.test(name)) await media.removeEntry(name);
  });

/** Leaves the file names and SQLite's header, and overwrites the tables. */
async function damageDatabase(page, url) {
  await page.goto(`${url}/metadata.json`);
  await page.evaluate(async () => {
    const KEPT_BYTES = 8192;
    async function damage(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await damage(entry);
        else if ((await entry.getFile()).size > KEPT_BYTES) {
          const file = await entry.createWritable({ keepExistingData: true });
          await file.seek(KEPT_BYTES);
          await file.write(new Uint8Array(KEPT_BYTES).fill(255));
          await file.close();
        }
      }
    }
    const root = await navigator.storage.getDirectory();
    await damage(await root.getDirectoryHandle('expo-sqlite'));
  });
  await page.goto(url);
}

async function setsAndFailures({ page, context, url }, look) {
  const visit = visitor(page, look);
  await visit('About and appearance', 'Done');
  await look('no sets');
  await press(page, 'Create your first sound set');
  await press(page, 'Create');
  await page.getByRole('alert').waitFor();
  await look('prompt with an error');
  await press(page, 'Cancel');
  await createSet(page, SET);
  await createSet(page, JAPANESE);
  await visit(`Menu for ${SET}`);
  await visit('Delete', 'Cancel');

  const backup = await exportBackup(page, SET);
  const resume = await stallStorage(page);
  await chooseFiles(page, 'Import a backup', backup);
  await page.getByRole('progressbar').waitFor();
  await look('progress');
  await resume();
  await button(page, 'Restore as new set').waitFor();
  await look('restore');
  await visit('Replace existing', 'Cancel');
  await chooseFiles(page, 'Import a backup', fileOf('notes.zip', 'no zip'));
  await page.getByRole('alert').waitFor();
  await look('refused backup');
  await press(page, 'Close');

  await openSet(page, JAPANESE);
  for (const name of ['List', 'Pad', 'Live', 'Script', 'Check']) {
    await tab(page, name);
    await look(`empty ${name}`);
  }
  await lockShow(page);
  await press(page, 'All sets');
  await button(page, 'New set').waitFor();
  await look('sets');

  const second = await context.newPage();
  await second.goto(url);
  await second.getByText('Open in another tab').waitFor();
  await look('second tab', second);
  await second.close();

  await damageDatabase(page, url);
  await button(page, 'Start with no sets').waitFor();
  await look('damaged database');
  await visit('Start with no sets');
}

async function openLongSample(page) {
  await press(page, 'Try the sample show');
  await pin(page, RAIN).waitFor();
  await tab(page, 'List');
  await editCue(page, '1, Thunder', LONG);
  await editCue(page, '3, Door knock', { name: JAPANESE });
}

async function preparing({ page }, look) {
  const visit = visitor(page, look);
  await openLongSample(page);
  await look('List');
  await visit(`Menu for cue ${LONG_CUE}`);
  await visit('Move to…', 'Cancel');
  await visit('Add cue');
  await visit('Choose from library', 'Cancel');
  await field(page, 'Cue number').fill('');
  await field(page, 'Volume').fill('900');
  await press(page, 'Save');
  await look('editor with errors');
  await field(page, 'Cue number').scrollIntoViewIfNeeded();
  await look('top of the editor');
  await visit('Cancel', 'Discard');
  await visit('List menu', 'Select cues');
  await visit('Select all');
  await visit('Colour and kind', 'Done');
  await visit('Delete selected', 'Undo');

  const resume = await stallStorage(page);
  const files = [fileOf(`${JAPANESE}.mp3`, 'no audio'), toneFile('Hum')];
  await chooseFiles(page, 'Import audio files', files);
  await button(page, 'Cancel import').waitFor();
  await look('importing');
  await resume();
  await button(page, 'Dismiss import errors').waitFor();
  await look('import failures');

  await tab(page, 'Script');
  await visit('Place cues', 'Done placing');
  await visit('Script menu');
  await visit('Page overview', 'Close');
  await press(page, 'Script menu');
  await visit('Pins on this page');
  await visit(`Move pin of ${LONG_CUE}`, 'Cancel');
  await press(page, 'Close');
  await press(page, 'Script menu');
  const draft = fileOf('Second draft.pdf', await textScript(1));
  await chooseFiles(page, 'Replace script', draft);
  await page.getByTestId('draft-page').waitFor();
  await look('new draft');
  await page.getByTestId('draft-page').scrollIntoViewIfNeeded();
  await look('preview of the draft');
  await press(page, 'Replace script');
  await button(page, 'Open tray').waitFor();
  await look('pins in the tray');
  await visit('Open tray');
}

async function performing({ page }, look) {
  const visit = visitor(page, look);
  await openLongSample(page);
  const loops = ['A', 'B', 'C', 'D', 'E', 'F'];
  await importFiles(
    page,
    loops.map((name) => toneFile(name, { seconds: 100, sampleRate: 8000 })),
  );
  await press(page, 'Dismiss message');
  await press(page, `Play cue ${LONG_CUE}`);
  for (const [index, name] of loops.entries()) {
    await field(page, 'Search cues').fill(String(121 + index));
    await press(page, `Play cue ${121 + index}, ${name}`);
  }
  await field(page, 'Search cues').fill('');
  await visit('Show all 7 playing', 'Close');
  await lockShow(page);
  for (const name of ['List', 'Pad', 'Script', 'Live']) {
    await tab(page, name);
    await look(`locked ${name}`);
  }
  await visit('Skip');
  await button(page, 'Unlock show').press('Enter');
  await look('unlocking');
  await press(page, 'Unlock');
  await visit('All sets', 'Cancel');
  await press(page, 'Stop all');

  await loseMedia(page);
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor(options) {
        super(options);
        window.interruptSound = () => this.suspend();
      }
    };
  });
  await page.reload();
  await tab(page, 'Script');
  await page.getByText(/^Script missing/).waitFor();
  await look('missing script');
  await tab(page, 'Check');
  await press(page, 'Run check');
  await page.getByTestId('check-error').first().waitFor();
  await look('check results');
  await tab(page, 'List');
  await press(page, `Play cue ${LONG_CUE}`);
  await field(page, 'Search cues').fill('121');
  await press(page, 'Play cue 121, A');
  await button(page, 'Dismiss error').waitFor();
  await page.evaluate(() => window.interruptSound());
  await button(page, 'Resume').waitFor();
  await look('banners');
  await press(page, 'Dismiss error');
  await press(page, 'Stop all');

  await tab(page, 'Pad');
  await page.evaluate(() => {
    String.prototype.normalize = () => {
      throw new Error('broken on purpose');
    };
  });
  await tab(page, 'List');
  await button(page, 'Try again').waitFor();
  await look('failed screen');
  // The sets list shows dates, and has no header to fall back on.
  await page.evaluate(() => {
    Date.prototype.getMonth = () => {
      throw new Error('broken on purpose');
    };
  });
  await press(page, 'All sets');
  await page.getByRole('tablist').waitFor({ state: 'detached' });
  await button(page, 'Try again').waitFor();
  await look('failed app');
}

export const TOURS = {
  'sets and start-up': setsAndFailures,
  preparing,
  performing,
};
