// expo-keep-awake and expo-screen-orientation, which both act on the app's present window.
import { Platform } from 'react-native';

const tags = new Set();
let window = {};

function present() {
  if (!window) throw new Error('The current activity is no longer available');
  return window;
}

export const OrientationLock = { PORTRAIT_UP: 'upright' };

export async function lockAsync(orientation) {
  present().orientation = orientation;
}

/** Android sets the window's flag only for the first tag. */
export async function activateKeepAwakeAsync(tag) {
  if (tags.size === 0 || Platform.OS === 'ios') present().staysAwake = true;
  tags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  present().staysAwake = false;
  tags.delete(tag);
}

/** On Android, JavaScript goes on running between a close and the next open. */
export const appWindow = {
  present,
  close() {
    window = null;
  },
  open() {
    window = {};
  },
};
