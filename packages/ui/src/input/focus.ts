import {
  AccessibilityInfo,
  Keyboard,
  type View,
  type ViewProps,
} from 'react-native';

/** Takes what lies under a sheet away from fingers and screen readers. */
export const coveredProps = (covered: boolean): ViewProps => ({
  'aria-hidden': covered,
  pointerEvents: covered ? 'none' : 'box-none',
});

/** Returns the way to hand focus back. */
export function takeFocus(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return Keyboard.dismiss;
}

/** A finger gives no focus on a phone. */
export const cameByKeys = (_focus: object) => true;

/** A phone's own gestures take a touch from the scroll view. */
export const holdScroll = (_view: View, _isHeld: () => boolean) => () => {};
