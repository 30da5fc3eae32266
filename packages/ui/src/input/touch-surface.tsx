import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Touch, TouchSurfaceProps } from './touch';

/** Reports each finger on its own. React Native's responder follows one control at a time. */
export function TouchSurface({
  onTouch,
  scrolls,
  locates,
  onWheelZoom,
  ...props
}: TouchSurfaceProps) {
  const latest = useRef(onTouch);
  useLayoutEffect(() => {
    latest.current = onTouch;
  });
  const report = useCallback((phase: Touch['phase'], touches: TouchData[]) => {
    for (const { id, x, y, absoluteX, absoluteY } of touches) {
      latest.current({
        id,
        phase,
        x,
        y,
        screenX: absoluteX,
        screenY: absoluteY,
      });
    }
  }, []);
  // It never activates, so it cancels no other gesture; failing readies it for the next touch.
  const gesture = useMemo(
    () =>
      Gesture.Manual()
        .onTouchesDown((event) => {
          'worklet';
          scheduleOnRN(report, 'down', event.changedTouches);
        })
        .onTouchesMove((event) => {
          'worklet';
          scheduleOnRN(report, 'move', event.changedTouches);
        })
        .onTouchesUp((event, manager) => {
          'worklet';
          scheduleOnRN(report, 'up', event.changedTouches);
          if (event.numberOfTouches === 0) manager.fail();
        })
        .onTouchesCancelled((event, manager) => {
          'worklet';
          scheduleOnRN(report, 'cancel', event.changedTouches);
          manager.fail();
        }),
    [report],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
