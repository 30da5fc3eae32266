import { mp3File } from '../../../packages/storage/tests/support/audio';
import { install, quit, restart, wait } from './support/app';
import {
  addCue,
  attachScript,
  heard,
  MID_PAGE,
  openNewSet,
  openScript,
  placeCue,
  tap,
  touchPage,
  wav,
} from './support/operator';

beforeEach(install);
afterEach(quit);

test('a show runs from the script, and again after a restart', async () => {
  const storm = { name: 'Storm.mp3', bytes: mp3File({ seconds: 12 }) };
  const bell = wav('Bell', 880);
  const higherUp = { x: 120, y: 150 };
  await openNewSet();
  await addCue({ file: storm });
  await addCue({ file: bell });
  await attachScript();
  await placeCue('1, Storm');
  await placeCue('2, Bell', higherUp);

  async function runShow() {
    expect(heard(storm, bell)).toEqual({});
    await touchPage(MID_PAGE);
    await touchPage(higherUp);
    expect(heard(storm, bell)).toEqual({ 'Storm.mp3': 1, 'Bell.wav': 1 });
    await tap('Stop cue 1, Storm');
    await wait(2100);
    expect(heard(storm, bell)).toEqual({ 'Bell.wav': 1 });
    await tap('Stop all');
    expect(heard(storm, bell)).toEqual({});
  }
  await runShow();
  await restart();
  await openScript();
  await runShow();
});
