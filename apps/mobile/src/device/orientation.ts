import { attempt } from '@stagecue/models';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions, Platform } from 'react-native';

const TABLET_MIN_DP = 600;

function lockIfPhone() {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) >= TABLET_MIN_DP) return;
  attempt(() => lockAsync(OrientationLock.PORTRAIT_UP));
}

/** iOS does this from Info.plist. */
export function holdPhonesUpright() {
  if (Platform.OS !== 'android') return;
  lockIfPhone();
  // The lock belongs to one window, and JavaScript outlives a closed one.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') lockIfPhone();
  });
}
