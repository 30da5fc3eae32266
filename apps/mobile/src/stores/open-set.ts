import { attempt } from '@stagecue/models';
import { warmUpPainter } from '@/device/pdf/page-painter';
import { rememberListPlace } from './list-place';
import { resetScriptState } from './script';
import { services } from './services';
import { refreshSets } from './sets';
import { closeAllSheets } from './sheets';
import { findMissingFiles, useShow } from './show';
import { endToast, reportingFailure } from './toast';
import { useView } from './view';
import { dismissFailures } from './voices';

const remember = (setId: string | null) =>
  attempt(() => services.storage.preferences.save('openSetId', setId));

export const openSet = (setId: string) =>
  reportingFailure(async () => {
    const { storage, engine } = services;
    const view = await storage.preferences.readView(setId);
    const show = await storage.shows.read(setId);
    endToast();
    engine.open();
    rememberListPlace(0);
    resetScriptState();
    useView.setState(view);
    useShow.setState({
      isOpen: true,
      show,
      pointer: show.set.livePointer,
      missingPaths: new Set(),
    });
    if (show.script) warmUpPainter();
    findMissingFiles();
    remember(setId);
  });

/** Stops everything, because the sets list has no stop control. */
export async function closeSet() {
  await reportingFailure(refreshSets);
  services.engine.close();
  endToast();
  dismissFailures();
  closeAllSheets();
  useShow.setState({ isOpen: false });
  remember(null);
}
