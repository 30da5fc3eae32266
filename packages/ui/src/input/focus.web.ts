/** Takes what lies under a sheet away from fingers, keys and screen readers. */
export const coveredProps = (covered: boolean) =>
  covered ? { 'aria-hidden': true, inert: true } : {};

// Read ahead of time: once a sheet is up, its opener is inert and has lost focus.
let lastFocused: EventTarget | null = null;
let focusedBefore: EventTarget | null = null;
window.addEventListener('focusin', ({ target }) => {
  [focusedBefore, lastFocused] = [lastFocused, target];
});

// A menu closes as the sheet that it opens arrives, and passes its own opener on.
let lastOpener: HTMLElement | null = null;

/** Returns the way to hand focus back. */
export function takeFocus(element: HTMLElement): () => void {
  const hasFocus = element.contains(document.activeElement);
  const before = hasFocus ? focusedBefore : lastFocused;
  const opener =
    before instanceof HTMLElement && before.isConnected ? before : lastOpener;
  if (!hasFocus) element.focus({ preventScroll: true });
  return () => {
    lastOpener = opener;
    opener?.focus({ preventScroll: true });
  };
}

export const cameByKeys = ({ target }: { target: Element }) =>
  target.matches(':focus-visible');

/** Stops the browser from scrolling under, and so cancelling, a drag in progress. */
export function holdScroll(element: HTMLElement, isHeld: () => boolean) {
  function hold(event: TouchEvent) {
    if (isHeld() && event.cancelable) event.preventDefault();
  }
  element.addEventListener('touchmove', hold, { passive: false });
  return () => element.removeEventListener('touchmove', hold);
}
