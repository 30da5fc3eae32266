// Checks 2 to 10 of the specification, which check 12 repeats offline.
import { phone } from '../fakes/expo-audio';
import { willPick } from '../fakes/expo-document-picker';
import { disk } from '../fakes/expo-file-system';
import { shared } from '../fakes/expo-sharing';
import { app, restart, wait } from './app';
import {
  addCue,
  attachScript,
  controls,
  find,
  heard,
  MID_PAGE,
  namesOf,
  openNewSet,
  openScript,
  placeCue,
  press,
  see,
  shows,
  storedCopyOf,
  tap,
  touchPage,
  until,
  wav,
} from './operator';

export const OVERTURE = wav('Overture', 330);
const BELL = wav('Bell', 880);
const stops = () => namesOf(/^Stop cue /);

async function layerTwoSounds() {
  await addCue({ file: OVERTURE, choices: ['BGM'] });
  await addCue({ library: 'Thunder' });
  await tap('Play cue 1, Overture');
  await press('Pad');
  await tap('Play cue 2, Thunder');
}

async function addThreeCues() {
  for (const library of ['Rain', 'Wind', 'Waves']) await addCue({ library });
}

async function colourOf(label) {
  await press(`Menu for cue ${label}`, 'Edit');
  const chosen = ['Teal', 'Orange'].filter(
    (name) => controls(name)[0].props.accessibilityState.checked,
  );
  await press('Cancel');
  return chosen;
}

export async function exportSet() {
  await press('All sets', 'Menu for Act One', 'Export backup');
  return until(() => shared[0], 'the share sheet');
}

/** Each starts in an open, empty set. */
const CHECKS = {
  async '2. Add library cue'() {
    await addCue({ library: 'Thunder' });
    expect(namesOf(/^Play cue /)).toEqual(['Play cue 1, Thunder']);
    expect(await find('Play cue 1, Thunder')).toHaveTextContent(/SE/);
  },

  async '3. Layering'() {
    await layerTwoSounds();
    expect(heard(OVERTURE)).toEqual({ 'Overture.wav': 1, thunder: 1 });
    expect(stops()).toEqual(['Stop cue 1, Overture', 'Stop cue 2, Thunder']);
  },

  async '4. Individual stop'() {
    await layerTwoSounds();
    await tap('Stop cue 1, Overture');
    await wait(950);
    expect(heard(OVERTURE)).toEqual({
      'Overture.wav': expect.closeTo(0.5, 1),
      thunder: 1,
    });
    await wait(1100);
    expect(heard(OVERTURE)).toEqual({ thunder: 1 });
    expect(stops()).toEqual(['Stop cue 2, Thunder']);
  },

  async '5. Stop-all'() {
    for (const library of ['Rain', 'Wind', 'Waves'])
      await addCue({ library, fields: { 'Fade out': '5' } });
    for (const name of namesOf(/^Play cue /)) await tap(name);
    expect(heard()).toEqual({ rain: 1, wind: 1, waves: 1 });
    const tappedAt = Date.now();
    await tap('Stop all');
    expect(Date.now() - tappedAt).toBeLessThanOrEqual(100);
    expect(heard()).toEqual({});
    expect(stops()).toEqual([]);
    expect(shows('Nothing is playing')).toBe(true);
  },

  async '6. Script marker'() {
    await addCue({ library: 'Rain' });
    await addCue({ library: 'Thunder' });
    await attachScript();
    expect(app.screen.getByTestId('page-count')).toHaveTextContent('3');
    await press('Next page');
    await placeCue('2, Thunder');
    expect(heard()).toEqual({});
    await touchPage(MID_PAGE);
    expect(heard()).toEqual({ thunder: 1 });

    await wait(2000);
    await restart();
    await openScript();
    expect((await find('Page number')).props.value).toBe('2');
    expect(namesOf(/^Pin for /)).toEqual(['Pin for cue 2, Thunder']);
    await touchPage(MID_PAGE);
    expect(heard()).toEqual({ thunder: 1 });
  },

  async '7. Lock'() {
    await addCue({ library: 'Thunder' });
    await attachScript();
    await placeCue('1, Thunder');
    await press('Lock show');
    expect(controls('Place cues')).toEqual([]);
    await touchPage(MID_PAGE, { to: { x: 200, y: 450 } });
    await touchPage({ x: 200, y: 450 });
    expect(heard()).toEqual({});
    await touchPage(MID_PAGE, { holdMs: 1000 });
    expect(heard()).toEqual({ thunder: 1 });
    expect(namesOf(/^Pin for /)).toEqual(['Pin for cue 1, Thunder']);
    await tap('Stop all');

    await press('List');
    await tap('Play cue 1, Thunder');
    expect(heard()).toEqual({ thunder: 1 });
    await tap('Unlock show', { holdMs: 1400 });
    expect(namesOf(/^(Add cue|Menu for cue|Delete)/)).toEqual([]);
    await tap('Unlock show', { holdMs: 1500 });
    expect(controls('Add cue')).toHaveLength(1);
  },

  async '8. Pre-show check, silent'() {
    await addCue({ file: OVERTURE });
    await addCue({ library: 'Thunder', fields: { Volume: '0' } });
    disk.remove(storedCopyOf(OVERTURE));
    await press('Check', 'Run check');
    await see('1 error, 1 warning');
    expect(app.screen.getByTestId('check-error')).toHaveTextContent(
      /Overture.*missing/,
    );
    expect(app.screen.getByTestId('check-warning')).toHaveTextContent(
      /Thunder.*volume is 0/,
    );
    expect(phone.everAudible()).toEqual([]);
  },

  async '9. GO sequence'() {
    await addThreeCues();
    await press('Live');
    const expected = {};
    for (const key of ['rain', 'wind', 'waves']) {
      expect(shows('End of cues')).toBe(false);
      await tap('GO');
      expected[key] = 1;
      expect(heard()).toEqual(expected);
      await wait(600);
    }
    expect(shows('End of cues')).toBe(true);
  },

  async '10. Backup round-trip'() {
    await addCue({ file: OVERTURE, choices: ['Teal'] });
    await addCue({ file: BELL, choices: ['Orange'] });
    await attachScript();
    await press('Next page');
    await placeCue('2, Bell');
    const backup = await exportSet();
    await press('Menu for Act One', 'Delete', 'Delete set');
    await find('Create your first sound set');
    expect(storedCopyOf(BELL)).toBeUndefined();

    willPick(backup);
    await press(
      'Import a backup',
      'Restore as new set',
      'Open Act One',
      'List',
    );
    expect(namesOf(/^Play cue /)).toEqual([
      'Play cue 1, Overture',
      'Play cue 2, Bell',
    ]);
    expect(await colourOf('1, Overture')).toEqual(['Teal']);
    expect(await colourOf('2, Bell')).toEqual(['Orange']);
    await tap('Play cue 1, Overture');
    await openScript();
    expect(namesOf(/^Pin for /)).toEqual([]);
    await press('Next page');
    await touchPage(MID_PAGE);
    expect(heard(OVERTURE, BELL)).toEqual({ 'Overture.wav': 1, 'Bell.wav': 1 });
  },
};

export const CHECKS_2_TO_10 = Object.entries(CHECKS).map(([title, check]) => [
  title,
  () => openNewSet().then(check),
]);
