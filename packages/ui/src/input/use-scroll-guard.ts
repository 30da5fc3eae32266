import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Scroll steps this close together are motion; a lone one is a jump.
const GLIDE_MS = 100;

function createScrollGuard() {
  let offset = 0;
  let steppedAt = 0;
  let movedAt = 0;
  return {
    offset: () => offset,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (nativeEvent.contentOffset.y === offset) return;
      offset = nativeEvent.contentOffset.y;
      const now = Date.now();
      if (now - steppedAt < GLIDE_MS) movedAt = now + GLIDE_MS;
      steppedAt = now;
    },
    /** A drag or swipe has taken over the touch. */
    interrupt() {
      movedAt = Date.now();
    },
    movedSince: (time: number) => movedAt > time,
  };
}

export type ScrollGuard = ReturnType<typeof createScrollGuard>;

/** Tells a tap from a touch that scrolls a list or stops its fling. */
export const useScrollGuard = () => useState(createScrollGuard)[0];
