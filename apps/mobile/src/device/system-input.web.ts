type Unsubscribe = () => void;

/** The app adds nothing to the browser's history, so Back unloads the page and asks as that does. */
export const onBackButton =
  (_handler: () => boolean): Unsubscribe =>
  () => {};

/** Escape works everywhere; other keys are left to a field that is being typed in. */
export function onKeys(handlers: Record<string, () => void>): Unsubscribe {
  function listen(event: KeyboardEvent) {
    const typing =
      event.target instanceof HTMLInputElement ||
      event.target instanceof HTMLTextAreaElement;
    const handler = handlers[event.key];
    if (!handler) return;
    if (
      event.key !== 'Escape' &&
      (typing || event.altKey || event.metaKey || event.ctrlKey)
    )
      return;
    event.preventDefault();
    handler();
  }
  // Captured, because a text field stops its key events from bubbling.
  window.addEventListener('keydown', listen, true);
  return () => window.removeEventListener('keydown', listen, true);
}

export function askBeforeUnload(shouldAsk: () => boolean) {
  window.addEventListener('beforeunload', (event) => {
    if (shouldAsk()) event.preventDefault();
  });
}
