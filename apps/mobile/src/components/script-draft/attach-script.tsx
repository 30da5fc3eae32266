import {
  countOf,
  onFailure,
  type PageShift,
  replaceScript,
  stopIfCancelled,
  removeScript as withoutScript,
} from '@stagecue/models';
import type { ImportedScript } from '@stagecue/storage';
import { newId } from '@/device/new-id';
import { commitEdit, editShow } from '@/stores/edits';
import { endPlacing } from '@/stores/script';
import { markPagesReady } from '@/stores/script-pages';
import { services } from '@/stores/services';
import { openSheet } from '@/stores/sheets';
import { currentShow, findMissingFiles } from '@/stores/show';
import { endToast } from '@/stores/toast';
import { changeView } from '@/stores/view';
import { askForSilence } from '../ask-for-silence';
import { chooseFiles } from '../choose-files';
import { ask } from '../sheets/ask';
import { runTask } from '../sheets/run-task';
import { NewDraftSheet } from './new-draft-sheet';

async function adopt(
  { file }: ImportedScript,
  shifts: readonly PageShift[] = [],
) {
  const isFirst = !currentShow().script;
  await commitEdit(replaceScript(file, newId(), shifts));
  // An Undo from before would put a pin on a page of the old draft.
  endToast();
  markPagesReady(file.localPath);
  if (isFirst) changeView({ page: 1 });
  await findMissingFiles();
}

/** Attaches a first script, the same one again, or a new draft after review. */
export async function attachScript() {
  const [picked] = await chooseFiles('script');
  if (!picked) return;
  if (!(await askForSilence('A script cannot be attached while sound plays.')))
    return picked.discard();
  const labels = {
    title: 'Attaching script',
    failedTitle: 'Script not attached',
    subject: picked.name,
  };
  const draft = await runTask(labels, async (task) => {
    const imported = await services.storage.importScript(picked, task);
    await onFailure(async () => stopIfCancelled(task), imported.release);
    const { script } = currentShow();
    if (script && script.sha256 !== imported.file.sha256) return imported;
    await adopt(imported).finally(imported.release);
    return null;
  });
  if (!draft) return;
  openSheet((close) => (
    <NewDraftSheet
      draft={draft}
      onConfirm={(shifts) => adopt(draft, shifts)}
      close={close}
    />
  ));
}

export async function removeScript() {
  const { script, markers } = currentShow();
  const agreed = await ask({
    title: 'Remove the script?',
    message: `"${script?.fileName}" and its ${countOf(markers.length, 'pin')} will be removed from this set. The cues stay. This cannot be undone.`,
    confirm: 'Remove script',
    danger: true,
  });
  if (!agreed) return;
  endToast();
  if (await editShow(withoutScript)) endPlacing();
}
