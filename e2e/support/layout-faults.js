/** Runs in the page. Lists what an operator could not read or reach. */
export function layoutFaults() {
  const SLACK_PX = 1.5;
  const TARGET_PX = 44;
  const faults = [];
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  // The script pans under its window, and a page's pins with it.
  const judged = (element) =>
    !element.closest('[inert], [data-testid="script-window"]') &&
    element.checkVisibility({ opacityProperty: true });

  /** Whether something that does not scroll cuts `box` off along one axis. */
  function isCut(box, element, [start, end, overflow]) {
    for (let frame = element; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame)[overflow];
      if (scrolls(style)) return false;
      if (style === 'visible' && !frame.matches('button, [role="tab"]'))
        continue;
      const edges = frame.getBoundingClientRect();
      if (box[start] < edges[start] - SLACK_PX) return true;
      if (box[end] > edges[end] + SLACK_PX) return true;
    }
    return false;
  }
  const isCutEitherWay = (box, element) =>
    isCut(box, element, ['top', 'bottom', 'overflowY']) ||
    isCut(box, element, ['left', 'right', 'overflowX']);

  function breaksAWord(node) {
    const range = document.createRange();
    return [...node.data.matchAll(/[A-Za-z]{2,10}\b/g)].some((word) => {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
    });
  }

  for (const text of document.querySelectorAll('#root [dir="auto"]')) {
    const words = text.textContent.slice(0, 40);
    if (!words || text.matches('textarea') || !judged(text)) continue;
    if (isCutEitherWay(text.getBoundingClientRect(), text.parentElement))
      faults.push(`cut off: ${words}`);
    if (breaksAWord(text.firstChild)) faults.push(`broken word: ${words}`);
    // A name may end in an ellipsis; a label that is this short may not.
    if (words.length < 10 && text.scrollWidth > text.clientWidth)
      faults.push(`shortened: ${words}`);
  }

  for (const control of document.querySelectorAll(
    'button, input, textarea, [role="tab"], [role="radio"], [role="switch"], [role="checkbox"]',
  )) {
    if (!judged(control)) continue;
    const box = control.getBoundingClientRect();
    const name = control.ariaLabel;
    if (isCutEitherWay(box, control.parentElement))
      faults.push(`out of reach: ${name}`);
    if (Math.min(box.width, box.height) < TARGET_PX)
      faults.push(`too small: ${name}`);
  }

  for (const area of document.querySelectorAll('#root div')) {
    if (area.scrollHeight <= area.clientHeight + SLACK_PX) continue;
    const { overflowY } = getComputedStyle(area);
    if (scrolls(overflowY) && judged(area) && area.clientHeight < 2 * TARGET_PX)
      faults.push(`no room to scroll: ${area.textContent.slice(0, 40)}`);
  }
  return faults;
}
