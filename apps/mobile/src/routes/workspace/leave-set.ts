import { askForSilence } from '@/components/ask-for-silence';
import { closeSet } from '@/stores/open-set';

export async function leaveSet() {
  if (
    await askForSilence('Leaving this set stops every sound.', 'Stop and leave')
  )
    await closeSet();
}
