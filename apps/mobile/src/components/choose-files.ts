import type { PickedFile } from '@stagecue/storage';
import { type PickKind, pickFiles } from '@/device/picker';
import { reportingFailure } from '@/stores/toast';
import { endPreview } from '@/stores/voices';
import { askForSilence } from './ask-for-silence';

export async function chooseFiles(kind: PickKind, multiple = false) {
  endPreview();
  let files: PickedFile[] = [];
  if (
    await askForSilence(
      'The file picker covers Stop all, so every sound has to stop first.',
    )
  ) {
    await reportingFailure(async () => {
      files = await pickFiles(kind, multiple);
    });
  }
  return files;
}
