import type { CheckResult } from '@stagecue/models';
import { editCue } from '@/components/cue-editor/cue-editor';
import { attachScript } from '@/components/script-draft/attach-script';
import { placeAgain, startPlacing } from '@/stores/script';
import { redrawPages } from '@/stores/script-pages';
import { currentShow, findCue } from '@/stores/show';
import { showToast } from '@/stores/toast';
import { changeView } from '@/stores/view';

/** Opens the place where a finding is put right. */
export function fix({ itemType, itemId, code }: CheckResult) {
  const show = currentShow();
  if (code === 'pages-missing') {
    redrawPages();
    return changeView({ tab: 'script' });
  }
  if (show.set.locked)
    return showToast({
      tone: 'caution',
      message: 'Unlock the show first: hold the lock for 1.5 seconds.',
    });
  if (itemType === 'script') return attachScript();
  const pin = show.markers.find(({ id }) => id === itemId);
  if (pin) return placeAgain(pin);
  const cue = findCue(itemId);
  if (cue) return code === 'unplaced' ? startPlacing(cue) : editCue(cue);
}
