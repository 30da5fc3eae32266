import { willPick } from './fakes/expo-document-picker';
import { readArchive, writeArchive } from './fakes/react-native-zip-archive';
import {
  CHECKS_2_TO_10,
  exportSet,
  OVERTURE,
} from './support/acceptance-checks';
import { install, quit, restart } from './support/app';
import {
  addCue,
  createSet,
  find,
  namesOf,
  openNewSet,
  press,
  see,
} from './support/operator';

beforeEach(install);
afterEach(quit);

test('1. Empty app, create a set', async () => {
  await createSet('Act One');
  expect(await find('Open Act One')).toHaveTextContent(/0 cues/);
  expect(namesOf(/^Open /)).toEqual(['Open Act One']);
});

test.each(CHECKS_2_TO_10)('%s', (_title, check) => check());

test('11. Corrupt backup', async () => {
  await openNewSet();
  await addCue({ file: OVERTURE });
  const backup = await exportSet();
  const entries = readArchive(backup.bytes);
  entries.find(({ path }) => path.endsWith('.wav')).bytes[1000] ^= 0xff;
  willPick({ name: backup.name, bytes: writeArchive(entries) });
  await press('Import a backup', 'Restore as new set');
  await see(/Overture.*checksum|checksum.*Overture/is);
  await restart();
  expect(namesOf(/^Open /)).toEqual(['Open Act One']);
});
