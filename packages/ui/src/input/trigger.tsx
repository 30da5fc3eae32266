import clsx from 'clsx';
import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { activation, type SpokenActions } from './activation';
import type { Touch } from './touch';
import { TouchSurface } from './touch-surface';

const SLIP_PX = { inList: 10, fixed: 32 };

export interface TriggerProps extends ViewProps {
  name: string;
  onFire(): void;
  /** `down` is for stopping sound, where no delay is acceptable. */
  firesOn?: 'down' | 'release';
  /** Given inside a list: whether it has moved since a touch began. */
  movedSince?(time: number): boolean;
  actions?: SpokenActions;
}

/** A button for sound. Each finger fires it once, whatever other fingers are doing. */
export function Trigger({
  name,
  onFire,
  firesOn = 'release',
  movedSince,
  actions,
  className,
  ...props
}: TriggerProps) {
  const presses = useRef(new Map<number, Touch & { time: number }>());
  const [pressed, setPressed] = useState(false);

  function follow(touch: Touch) {
    if (touch.phase === 'down') {
      if (firesOn === 'down') onFire();
      presses.current.set(touch.id, { ...touch, time: Date.now() });
    }
    const start = presses.current.get(touch.id);
    if (!start) return;
    const slipped =
      Math.hypot(touch.screenX - start.screenX, touch.screenY - start.screenY) >
      (movedSince ? SLIP_PX.inList : SLIP_PX.fixed);
    const tapped =
      touch.phase === 'up' && !slipped && !movedSince?.(start.time);
    if (tapped && firesOn === 'release') onFire();
    if (slipped || touch.phase === 'up' || touch.phase === 'cancel') {
      presses.current.delete(touch.id);
    }
    setPressed(presses.current.size > 0);
  }

  return (
    <TouchSurface
      role="button"
      aria-label={name}
      scrolls={Boolean(movedSince)}
      locates={false}
      onTouch={follow}
      className={clsx(className, pressed ? 'opacity-70' : 'opacity-100')}
      {...activation(onFire, actions)}
      {...props}
    />
  );
}
