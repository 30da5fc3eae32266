import { attempt } from '@stagecue/models';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

const TABLET_MIN_DP = 600;

/** iOS does this from Info.plist. */
export function holdPhonesUpright() {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS !== 'android' || Math.min(width, height) >= TABLET_MIN_DP)
    return;
  attempt(() => lockAsync(OrientationLock.PORTRAIT_UP));
}
