import { attempt } from '@stagecue/models';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'show';

/** Returns the way to let the screen sleep again. */
export function keepAwake() {
  const activate = () => attempt(() => activateKeepAwakeAsync(TAG));
  activate();
  // A browser drops the lock whenever the page is hidden.
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') activate();
  });
  return () => {
    watch.remove();
    attempt(() => deactivateKeepAwake(TAG));
  };
}
