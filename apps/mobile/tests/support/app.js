// Runs the real app on fakes of the native libraries, whose data outlives a restart.
import * as audio from '../fakes/expo-audio';
import * as crypto from '../fakes/expo-crypto';
import * as picker from '../fakes/expo-document-picker';
import * as fileSystem from '../fakes/expo-file-system';
import * as sharing from '../fakes/expo-sharing';
import * as sqlite from '../fakes/expo-sqlite';
import * as blobUtil from '../fakes/react-native-blob-util';
import * as zipArchive from '../fakes/react-native-zip-archive';

const LAUNCH_MS = 200;
const LIST_BOX = { x: 0, y: 0, width: 400, height: 900 };

const NATIVE_LIBRARIES = {
  'expo-audio': () => audio,
  'expo-crypto': () => crypto,
  'expo-document-picker': () => picker,
  'expo-file-system': () => fileSystem,
  'expo-sharing': () => sharing,
  'expo-sqlite': () => sqlite,
  'react-native-blob-util': () => blobUtil,
  'react-native-zip-archive': () => zipArchive,
  'react-native-pdf': () => require('../fakes/react-native-pdf'),
  'react-native-worklets': () => require('react-native-worklets/src/mock'),
  'expo-font': () => ({ useFonts: () => [true, null], isLoaded: () => true }),
  'expo-asset': () => ({ Asset: { fromModule: (uri) => ({ uri }) } }),
  // Jest gives every asset the same id, so each sound gets its own address here.
  '@stagecue/sounds/assets': () => ({
    LIBRARY_ASSETS: Object.fromEntries(
      Object.keys(
        jest.requireActual('@stagecue/sounds/assets').LIBRARY_ASSETS,
      ).map((key) => [key, `asset:///${key}.wav`]),
    ),
  }),
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout': () => ({
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => LIST_BOX,
    measureFirstChildLayout: () => LIST_BOX,
    measureItemLayout: () => ({ ...LIST_BOX, height: 40 }),
  }),
};
for (const [name, create] of Object.entries(NATIVE_LIBRARIES))
  jest.doMock(name, create);

// The library is loaded inside tests, where it cannot add hooks of its own.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

/** The testing library of the running app. */
export let app;

export const wait = (ms) => app.act(() => jest.advanceTimersByTimeAsync(ms));

async function launch() {
  jest.resetModules();
  jest.useFakeTimers();
  app = require('expo-router/testing-library');
  app.renderRouter('./src/app');
  await wait(LAUNCH_MS);
}

/** The clock stays fake, since the closed app may still clear timers that it took from it. */
export function quit() {
  app?.cleanup();
  audio.phone.reset();
  jest.clearAllTimers();
}

export async function restart() {
  quit();
  await launch();
}

export async function install() {
  fileSystem.disk.reset();
  sharing.shared.length = 0;
  await sqlite.databases.reset();
  await launch();
}
