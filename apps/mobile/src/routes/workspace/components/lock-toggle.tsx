import {
  activation,
  Icon,
  IconButton,
  ProgressRing,
  type Touch,
  TouchSurface,
  usePalette,
} from '@stagecue/ui';
import { useEffect, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ask } from '@/components/sheets/ask';
import { tick } from '@/device/haptics';
import { endPlacing } from '@/stores/script';
import { setLocked, useLocked } from '@/stores/show';
import { endToast, showToast } from '@/stores/toast';

const UNLOCK_HOLD_MS = 1500;
const RING_PX = 44;
// How far a finger may wander outside the button and still be holding it.
const REACH_PX = 48;

function lock() {
  endPlacing();
  setLocked(true);
}

function unlock() {
  endToast();
  tick();
  setLocked(false);
}

/** Keys and screen readers cannot hold, so a question stands in for the wait. */
async function askToUnlock() {
  if (
    await ask({
      title: 'Unlock the show?',
      message: 'Cues and pins can then be changed.',
      confirm: 'Unlock',
    })
  )
    unlock();
}

function HoldToUnlock() {
  const { caution } = usePalette();
  const progress = useSharedValue(0);
  const hold = useRef<{
    start: Touch;
    timer: ReturnType<typeof setTimeout>;
  } | null>(null);
  const [holding, setHolding] = useState(false);
  useEffect(() => () => clearTimeout(hold.current?.timer), []);

  function letGo() {
    clearTimeout(hold.current?.timer);
    hold.current = null;
    setHolding(false);
  }

  function follow(touch: Touch) {
    if (touch.phase === 'down' && !hold.current) {
      const timer = setTimeout(() => {
        letGo();
        unlock();
      }, UNLOCK_HOLD_MS);
      hold.current = { start: touch, timer };
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: UNLOCK_HOLD_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
      return setHolding(true);
    }
    const start = hold.current?.start;
    if (touch.id !== start?.id) return;
    if (
      touch.phase === 'move' &&
      Math.hypot(touch.x - start.x, touch.y - start.y) < REACH_PX
    )
      return;
    letGo();
    if (touch.phase === 'up')
      showToast({
        tone: 'live',
        message: 'Hold the lock for 1.5 seconds to unlock.',
      });
  }

  return (
    <TouchSurface
      role="button"
      aria-label="Unlock show"
      onTouch={follow}
      className="border-caution bg-raised size-12 items-center justify-center rounded-xl border"
      {...activation(askToUnlock)}
    >
      <Icon name="lock" tone="caution" />
      {holding && (
        <ProgressRing progress={progress} size={RING_PX} color={caution} />
      )}
    </TouchSurface>
  );
}

export function LockToggle({ disabled }: { disabled: boolean }) {
  const locked = useLocked();
  if (!locked)
    return (
      <IconButton
        name="Lock show"
        icon="lock-open"
        disabled={disabled}
        onPress={lock}
      />
    );
  if (disabled)
    return (
      <IconButton
        name="Unlock show"
        icon="lock"
        disabled
        onPress={askToUnlock}
      />
    );
  return <HoldToUnlock />;
}
