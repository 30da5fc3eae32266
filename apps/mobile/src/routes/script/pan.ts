import {
  keepInView,
  type PageFrame,
  type Point,
  pageToWindow,
  viewShowing,
} from '@stagecue/models';
import { useScript } from '@/stores/script';

// Part of the window stays in view, so that the reader keeps their place.
const STEP_OF_WINDOW = 0.5;

/** Looks one step further along `direction`, whose parts are -1, 0 or 1. */
export function stepPan(direction: Point, frame: PageFrame) {
  const { zoom, x, y } = useScript.getState().settled;
  const panned = {
    zoom,
    x: x - direction.x * frame.window.width * STEP_OF_WINDOW,
    y: y - direction.y * frame.window.height * STEP_OF_WINDOW,
  };
  useScript.setState({ settled: keepInView(panned, frame) });
}

export function bringIntoView(spot: Point, frame: PageFrame) {
  const { settled } = useScript.getState();
  const { width, height } = frame.window;
  const { x, y } = pageToWindow(spot, settled, frame);
  if (x >= 0 && x <= width && y >= 0 && y <= height) return;
  const middle = { x: width / 2, y: height / 2 };
  useScript.setState({
    settled: viewShowing(spot, middle, settled.zoom, frame),
  });
}
