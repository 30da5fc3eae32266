import {
  keepInView,
  type PageFrame,
  type PageView,
  type Point,
  panRange,
  viewShowing,
  windowToPage,
} from '@stagecue/models';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useScript } from '@/stores/script';

const WHEEL_REST_MS = 150;

/** Zoom and pan. `live` moves the picture without a render; `settled` says how sharp to draw it. */
export function usePageView(frame: PageFrame, page: number) {
  const settled = useScript((state) => state.settled);
  const first = keepInView(settled, frame);
  const live = useSharedValue(first);
  // A shared value is slow to read back on a phone, so JavaScript keeps its own copy.
  const latest = useRef({ view: first, page });
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);

  function look(view: PageView) {
    latest.current.view = view;
    live.set(view);
  }
  const view = () => latest.current.view;
  const settle = () => useScript.setState({ settled: view() });

  // The zoom buttons, a turned device or a new page.
  useLayoutEffect(() => {
    const turned = latest.current.page !== page;
    const y = turned ? panRange(settled.zoom, frame).y : settled.y;
    const next = keepInView({ ...settled, y }, frame);
    latest.current = { view: next, page };
    live.set(next);
    if (next.x !== settled.x || next.y !== settled.y)
      useScript.setState({ settled: next });
  }, [settled, frame, page, live]);

  useEffect(() => () => clearTimeout(resting.current), []);

  function wheelZoom(factor: number, at: Point) {
    look(
      viewShowing(
        windowToPage(at, view(), frame),
        at,
        view().zoom * factor,
        frame,
      ),
    );
    clearTimeout(resting.current);
    resting.current = setTimeout(settle, WHEEL_REST_MS);
  }

  return { live, zoom: settled.zoom, view, look, settle, wheelZoom };
}
