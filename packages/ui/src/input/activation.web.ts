import type { KeyboardEvent, MouseEvent } from 'react';

const CLICK_AFTER_TOUCH_MS = 1000;
let touchedAt = Number.NEGATIVE_INFINITY;
window.addEventListener(
  'pointerup',
  ({ timeStamp }) => {
    touchedAt = timeStamp;
  },
  true,
);

/** Activation that does not come from a touch. The click that follows a touch has been acted on already. */
export const activation = (onActivate: () => void) => ({
  onClick({ detail, timeStamp }: MouseEvent) {
    if (detail === 0 || timeStamp - touchedAt > CLICK_AFTER_TOUCH_MS)
      onActivate();
  },
  // A held Enter key would fire cue after cue.
  onKeyDown(event: KeyboardEvent) {
    if (event.repeat && event.key === 'Enter') event.preventDefault();
  },
});

/** React Native Web gives Space to buttons only, not to switches, radios or tabs. */
export const spaceKey = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
