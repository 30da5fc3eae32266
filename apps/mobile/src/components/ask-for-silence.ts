import { isSounding, stopAll } from '@/stores/voices';
import { ask } from './sheets/ask';

/** Resolves to whether all is silent now. */
export async function askForSilence(
  reason: string,
  confirm = 'Stop sound and continue',
) {
  if (!isSounding()) return true;
  const agreed = await ask({
    title: 'Sound is playing',
    message: reason,
    confirm,
    danger: true,
  });
  if (agreed) stopAll();
  return agreed;
}
