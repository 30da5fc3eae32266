export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The zoom, and how far the page's centre is from the window's. */
export interface PageView extends Point {
  zoom: number;
}

/** The window onto the script, and the page's size in it before zooming. */
export interface PageFrame {
  window: Size;
  page: Size;
}

export const MAX_ZOOM = 5;
export const PIN_TARGET_PX = 48;
export const WHOLE_PAGE: PageView = { zoom: 1, x: 0, y: 0 };
const PAGE_MARGIN_PX = 8;
const SPREAD_RINGS = 8;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export function framePage(shape: Size, window: Size): PageFrame {
  const scale = Math.min(
    Math.max(1, window.width - 2 * PAGE_MARGIN_PX) / shape.width,
    Math.max(1, window.height - 2 * PAGE_MARGIN_PX) / shape.height,
  );
  const page = { width: shape.width * scale, height: shape.height * scale };
  return { window, page };
}

/** How far the page can be panned each way; enough to show a pin on its very edge. */
export function panRange(zoom: number, { window, page }: PageFrame): Point {
  const margin = zoom > 1 ? PIN_TARGET_PX / 2 : 0;
  return {
    x: Math.max(0, (page.width * zoom - window.width) / 2 + margin),
    y: Math.max(0, (page.height * zoom - window.height) / 2 + margin),
  };
}

export function keepInView(view: PageView, frame: PageFrame): PageView {
  const zoom = clamp(view.zoom, 1, MAX_ZOOM);
  const range = panRange(zoom, frame);
  return {
    zoom,
    x: clamp(view.x, -range.x, range.x),
    y: clamp(view.y, -range.y, range.y),
  };
}

export function pageToWindow(spot: Point, view: PageView, frame: PageFrame) {
  'worklet';
  const { window, page } = frame;
  return {
    x: window.width / 2 + view.x + (spot.x - 0.5) * page.width * view.zoom,
    y: window.height / 2 + view.y + (spot.y - 0.5) * page.height * view.zoom,
  };
}

export function windowToPage(point: Point, view: PageView, frame: PageFrame) {
  const corner = pageToWindow({ x: 0, y: 0 }, view, frame);
  return {
    x: (point.x - corner.x) / (frame.page.width * view.zoom),
    y: (point.y - corner.y) / (frame.page.height * view.zoom),
  };
}

/** The view that shows a spot of the page at a point of the window. */
export function viewShowing(
  spot: Point,
  at: Point,
  zoom: number,
  frame: PageFrame,
): PageView {
  const centred = { ...WHOLE_PAGE, zoom: clamp(zoom, 1, MAX_ZOOM) };
  const now = pageToWindow(spot, centred, frame);
  return keepInView({ ...centred, x: at.x - now.x, y: at.y - now.y }, frame);
}

const SPREAD_STEPS: Point[] = [];
for (let y = SPREAD_RINGS; y >= -SPREAD_RINGS; y -= 0.5) {
  for (let x = SPREAD_RINGS; x >= -SPREAD_RINGS; x -= 0.5) {
    SPREAD_STEPS.push({ x: x * PIN_TARGET_PX, y: y * PIN_TARGET_PX });
  }
}
// Sideways steps cost less, because they keep a pin beside its line of dialogue.
const stepCost = ({ x, y }: Point) => Math.hypot(x, y * 1.5);
SPREAD_STEPS.sort((a, b) => stepCost(a) - stepCost(b));

/**
 * How far each pin steps aside so that no two targets overlap. Pins are given
 * in pixels on a page of `size`; one with room stays on its point.
 */
export function spreadPins(
  pins: readonly (Point & { width: number })[],
  size: Size,
): Point[] {
  const taken: (Point & { width: number })[] = [];
  const isFree = (x: number, y: number, width: number) =>
    taken.every(
      (other) =>
        Math.abs(other.x - x) >= (other.width + width) / 2 - 0.01 ||
        Math.abs(other.y - y) >= PIN_TARGET_PX - 0.01,
    );
  const stay = { x: 0, y: 0 };
  const hasRoom = pins.map(
    (pin) => isFree(pin.x, pin.y, pin.width) && taken.push(pin) > 0,
  );
  return pins.map((pin, index) => {
    if (hasRoom[index]) return stay;
    const step = SPREAD_STEPS.find(({ x, y }) => {
      const to = { x: pin.x + x, y: pin.y + y };
      const inside =
        to.x >= 0 && to.x <= size.width && to.y >= 0 && to.y <= size.height;
      return inside && isFree(to.x, to.y, pin.width);
    });
    if (!step) return stay;
    taken.push({ x: pin.x + step.x, y: pin.y + step.y, width: pin.width });
    return step;
  });
}
