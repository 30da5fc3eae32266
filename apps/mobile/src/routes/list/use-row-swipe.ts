import { clamp } from '@stagecue/models';
import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { SWIPE_TILES_PX } from './row-metrics';
import { type ListGeometry, rowAt } from './use-row-drag';

const SWIPE_START_PX = 14;
const SETTLE = { duration: 140 };

/** One row at a time slides aside to show its tiles. */
export function useRowSwipe(list: ListGeometry, enabled: boolean) {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const slide = useSharedValue(0);
  const start = useRef({ y: 0, slide: 0 });
  const swiping = useRef(false);

  function close() {
    slide.set(0);
    setSwipedId(null);
  }

  const gesture = Gesture.Pan()
    .withTestId('swipe-row')
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_PX, SWIPE_START_PX])
    .failOffsetY([-SWIPE_START_PX, SWIPE_START_PX])
    .onBegin(({ y }) => {
      start.current.y = y;
    })
    .onStart(() => {
      list.guard.interrupt();
      swiping.current = true;
      const cueId = list.cues[rowAt(list, start.current.y)]?.id ?? null;
      start.current.slide = cueId === swipedId ? slide.get() : 0;
      slide.set(start.current.slide);
      setSwipedId(cueId);
    })
    .onUpdate(({ translationX }) =>
      slide.set(clamp(start.current.slide + translationX, -SWIPE_TILES_PX, 0)),
    )
    .onEnd(({ translationX }) => {
      swiping.current = false;
      if (translationX < -SWIPE_TILES_PX / 4)
        slide.set(withTiming(-SWIPE_TILES_PX, SETTLE));
      else close();
    });

  return {
    swipedId: enabled ? swipedId : null,
    slide,
    close,
    gesture,
    isHeld: () => swiping.current,
  };
}
