import { closeGaps, holdSlots, type StopSlots } from '@stagecue/models';
import type { Voice } from '@stagecue/playback';
import { useEffect, useRef, useState } from 'react';
import type { PointerEvent } from 'react-native';
import { PREVIEW_ID, useVoices } from '@/stores/voices';

const HAND_AWAY_MS = 2000;
const DOUBLE_TAP_MS = 400;

const cueIdsOf = (voices: readonly Voice[]) =>
  voices.map(({ cueId }) => cueId).filter((id) => id !== PREVIEW_ID);

/** The voices' places in a row or list of stop buttons, and the props that tell when a hand is there. */
export function useStopSlots() {
  const voices = useVoices((state) => state.voices);
  const [slots, setSlots] = useState<StopSlots>(() => cueIdsOf(voices));
  const hand = useRef({ touchedAt: 0, hovering: false });

  useEffect(
    () =>
      useVoices.subscribe((now, before) => {
        if (now.voices === before.voices) return;
        const touched = Date.now() - hand.current.touchedAt < DOUBLE_TAP_MS;
        setSlots((held) => holdSlots(held, cueIdsOf(now.voices), touched));
      }),
    [],
  );

  useEffect(() => {
    if (!slots.includes(null)) return;
    const timer = setInterval(() => {
      const { touchedAt, hovering } = hand.current;
      if (!hovering && Date.now() - touchedAt >= HAND_AWAY_MS)
        setSlots(closeGaps);
    }, HAND_AWAY_MS);
    return () => clearInterval(timer);
  }, [slots]);

  const noteTouch = () => {
    hand.current.touchedAt = Date.now();
  };
  const noteHover = (inside: boolean) => (event: PointerEvent) => {
    hand.current.hovering = inside && event.nativeEvent.pointerType === 'mouse';
  };
  return {
    slots: slots.map(
      (cueId) => voices.find((voice) => voice.cueId === cueId) ?? null,
    ),
    count: cueIdsOf(voices).length,
    handProps: {
      onTouchStart: noteTouch,
      onTouchMove: noteTouch,
      onTouchEnd: noteTouch,
      onPointerEnter: noteHover(true),
      onPointerLeave: noteHover(false),
    },
  };
}
