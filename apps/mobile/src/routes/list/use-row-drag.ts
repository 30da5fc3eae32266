import { type Cue, clamp } from '@stagecue/models';
import type { ScrollGuard } from '@stagecue/ui';
import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { tick } from '@/device/haptics';
import { reorderCue } from '@/stores/edits';
import { HANDLE_PX } from './row-metrics';

const LONG_PRESS_MS = 400;
const EDGE_PX = 64;
const EDGE_PX_PER_MS = 1.2;

export interface ListGeometry {
  cues: readonly Cue[];
  pitch: number;
  height: number;
  guard: ScrollGuard;
  scrollTo(offset: number): void;
}

export const rowAt = ({ guard, pitch }: ListGeometry, y: number) =>
  Math.floor((guard.offset() + y) / pitch);

/** Signed, from 0 at the edge zone's border to 1 at the list's edge. */
function edgePull(y: number, height: number) {
  if (y < EDGE_PX) return Math.max(-1, (y - EDGE_PX) / EDGE_PX);
  return clamp((y - height + EDGE_PX) / EDGE_PX, 0, 1);
}

/** The gesture sits on the list, not the row, because rows are recycled as the list scrolls under it. */
export function useRowDrag(list: ListGeometry, enabled: boolean) {
  const [drag, setDrag] = useState<{
    cue: Cue;
    from: number;
    to: number;
  } | null>(null);
  const fingerY = useSharedValue(0);
  const touch = useRef<{
    startY: number;
    lifted?: { cue: Cue; from: number };
    moved?: boolean;
  }>({ startY: 0 });
  const targetAt = (y: number) =>
    clamp(rowAt(list, y), 0, list.cues.length - 1);

  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) return;
    let offset = list.guard.offset();
    let last = Date.now();
    let frame = requestAnimationFrame(function follow() {
      const [y, now] = [fingerY.get(), Date.now()];
      const pull = touch.current.moved ? edgePull(y, list.height) : 0;
      const end = Math.max(0, list.cues.length * list.pitch - list.height);
      offset = pull
        ? clamp(offset + pull * EDGE_PX_PER_MS * (now - last), 0, end)
        : list.guard.offset();
      if (pull) list.scrollTo(offset);
      last = now;
      const to = clamp(rowAt(list, y), 0, list.cues.length - 1);
      setDrag((held) => (held && held.to !== to ? { ...held, to } : held));
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [dragging, list, fingerY]);

  const reordering = (pan: PanGesture) =>
    pan
      .enabled(enabled)
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ y }) => {
        touch.current = { startY: y };
      })
      .onStart(({ y }) => {
        const from = rowAt(list, touch.current.startY);
        const cue = list.cues[from];
        if (!cue) return;
        list.guard.interrupt();
        touch.current.lifted = { cue, from };
        fingerY.set(y);
        setDrag({ cue, from, to: from });
        tick();
      })
      .onUpdate(({ y }) => {
        fingerY.set(y);
        touch.current.moved ||=
          Math.abs(y - touch.current.startY) > list.pitch / 4;
      })
      .onEnd(({ y }, completed) => {
        const { lifted } = touch.current;
        touch.current.lifted = undefined;
        setDrag(null);
        const to = targetAt(y);
        if (completed && lifted && to !== lifted.from)
          reorderCue(lifted.cue, to);
      });

  return {
    drag,
    fingerY,
    isHeld: () => touch.current.lifted !== undefined,
    gestures: [
      reordering(
        Gesture.Pan()
          .withTestId('drag-by-handle')
          .hitSlop({ left: 0, width: HANDLE_PX })
          .minDistance(2),
      ),
      reordering(
        Gesture.Pan()
          .withTestId('drag-by-hold')
          .activateAfterLongPress(LONG_PRESS_MS),
      ),
    ],
  };
}
