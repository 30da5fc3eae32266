import {
  activation,
  Icon,
  IconButton,
  ProgressRing,
  type Touch,
  TouchSurface,
  usePalette,
} from '@stagecue/ui';
import clsx from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { ask } from '@/components/sheets/ask';
import { tick } from '@/device/haptics';
import { endPlacing } from '@/stores/script';
import { setLocked, useLocked } from '@/stores/show';
import { endToast, showToast } from '@/stores/toast';

const UNLOCK_HOLD_MS = 1500;
const RING_PX = 44;
// How far a finger may wander outside the button and still be holding it.
const REACH_PX = 48;

const heldSince = (startedAt: number) => () =>
  Math.min(1, (Date.now() - startedAt) / UNLOCK_HOLD_MS);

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

function HoldToUnlock({ disabled }: { disabled: boolean }) {
  const { caution } = usePalette();
  const hold = useRef<{
    start: Touch;
    timer: ReturnType<typeof setTimeout>;
  } | null>(null);
  const [heldAt, setHeldAt] = useState<number>();
  useEffect(() => () => clearTimeout(hold.current?.timer), []);

  function letGo() {
    clearTimeout(hold.current?.timer);
    hold.current = null;
    setHeldAt(undefined);
  }

  function follow(touch: Touch) {
    if (touch.phase === 'down' && !hold.current && !disabled) {
      const timer = setTimeout(() => {
        letGo();
        unlock();
      }, UNLOCK_HOLD_MS);
      hold.current = { start: touch, timer };
      return setHeldAt(Date.now());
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
      aria-disabled={disabled}
      className={clsx(
        'border-caution bg-raised size-12 items-center justify-center rounded-xl border',
        disabled ? 'opacity-40' : 'opacity-100',
      )}
      {...activation(() => disabled || askToUnlock())}
    >
      <Icon name="lock" tone="caution" />
      {heldAt !== undefined && (
        <ProgressRing
          progress={heldSince(heldAt)}
          size={RING_PX}
          color={caution}
        />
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
  return <HoldToUnlock disabled={disabled} />;
}
