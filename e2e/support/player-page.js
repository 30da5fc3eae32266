// Bundled for the browser: the app's real players and storage, with no screens.
import * as device from '../../apps/mobile/src/device/audio/index.web.ts';
import { openWritable } from '../../apps/mobile/src/device/opfs.ts';
import { createPlayerDriver } from '../../apps/mobile/tests/contracts/player-driver.js';

/** Copies the served files into storage. A source with no served file stays missing. */
window.setUpPlayers = async (sources) => {
  for (const { path } of Object.values(sources)) {
    const response = await fetch(path);
    if (response.ok) await response.body.pipeTo(await openWritable(path));
  }
  window.drive = createPlayerDriver(device, sources);
};
