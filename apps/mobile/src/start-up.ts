import { attempt } from '@stagecue/models';
import { createAudioEngine } from '@stagecue/playback';
import { openStorage, setDatabaseAside } from '@stagecue/storage';
import { clock, output } from '@/device/audio';
import { claimStorage } from '@/device/claim-storage';
import { holdPhonesUpright } from '@/device/orientation';
import { storageDevice } from '@/device/storage-device';
import { askBeforeUnload, onKeys } from '@/device/system-input';
import { useApp } from '@/stores/app';
import { openSet } from '@/stores/open-set';
import { watchReadiness } from '@/stores/readiness';
import { services } from '@/stores/services';
import { refreshSets } from '@/stores/sets';
import { receiveCommit } from '@/stores/show';
import { showToast } from '@/stores/toast';
import { isSounding, stopAll, watchEngine } from '@/stores/voices';

let voiceCount = 0;

// Set up outside React, so sound and its stop key outlive any screen that throws.
services.engine = createAudioEngine({
  output,
  clock,
  newId: () => `voice-${++voiceCount}`,
});
watchEngine();
watchReadiness();
onKeys({ Escape: stopAll });
askBeforeUnload(isSounding);
holdPhonesUpright();

async function openData() {
  await claimStorage(() => useApp.setState({ phase: 'open-elsewhere' }));
  const storage = await openStorage(storageDevice);
  services.storage = storage;
  storage.shows.onCommit(receiveCommit);
  const { appearance, openSetId } = await storage.preferences.read();
  useApp.setState({ appearance });
  await refreshSets();
  if (openSetId) await openSet(openSetId);
  if (storage.rescuedFiles > 0) {
    showToast({
      tone: 'caution',
      message: `Audio files or scripts were found without their sets (${storage.rescuedFiles}). They are kept in the app's recovery folder. Import a backup to bring a set back.`,
    });
  }
}

export async function startUp() {
  useApp.setState({ phase: 'opening', failure: null });
  const [failure] = await attempt(openData);
  useApp.setState({ phase: failure ? 'failed' : 'ready', failure });
}

export async function startAfresh() {
  await attempt(() => setDatabaseAside(storageDevice.files));
  await startUp();
}
