import { attempt } from '@stagecue/models';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const TAG = 'show';

const deactivate = () => attempt(() => deactivateKeepAwake(TAG));

function activate() {
  // Android skips a new window while the tag of a closed one is still counted.
  if (Platform.OS === 'android') deactivate();
  attempt(() => activateKeepAwakeAsync(TAG));
}

/** Returns the way to let the screen sleep again. */
export function keepAwake() {
  activate();
  // A browser drops the lock whenever the page is hidden.
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'active') activate();
  });
  return () => {
    watch.remove();
    deactivate();
  };
}
