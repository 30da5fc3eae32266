import clsx from 'clsx';
import { type PointerEvent, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { holdScroll } from './focus.web';
import type { Touch, TouchSurfaceProps } from './touch';

const WHEEL_PX_PER_DOUBLING = 300;
const TRACKPAD_PX_PER_DOUBLING = 70;

function within(
  element: Element,
  { clientX, clientY }: { clientX: number; clientY: number },
) {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** If a surface goes while it is held, the finger's click would land on whatever took its place. */
function dropStrayClick({ target }: TouchEvent) {
  target?.addEventListener(
    'touchend',
    (end) => {
      if (!(target as Node).isConnected && end.cancelable) end.preventDefault();
    },
    { once: true },
  );
}

/** Reports each finger on its own. React Native's responder follows one control at a time. */
export function TouchSurface({
  onTouch,
  scrolls,
  locates = true,
  onWheelZoom,
  className,
  ...props
}: TouchSurfaceProps) {
  const view = useRef<View>(null);
  // Kept from the first contact: measuring again would force a layout just before the sound.
  const origins = useRef(new Map<number, { x: number; y: number }>());

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    element.addEventListener('touchstart', dropStrayClick, { passive: true });
    return () => element.removeEventListener('touchstart', dropStrayClick);
  }, []);

  // Left to the browser, a swipe ends as an unseen fling, which swallows the next tap on a button.
  useEffect(() => {
    if (scrolls) return;
    return holdScroll(view.current as unknown as HTMLElement, () => true);
  }, [scrolls]);

  useEffect(() => {
    if (!onWheelZoom) return;
    const element = view.current as unknown as HTMLElement;
    function zoom(event: WheelEvent) {
      event.preventDefault();
      const doubling = event.ctrlKey
        ? TRACKPAD_PX_PER_DOUBLING
        : WHEEL_PX_PER_DOUBLING;
      onWheelZoom?.(2 ** (-event.deltaY / doubling), within(element, event));
    }
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [onWheelZoom]);

  const report = (phase: Touch['phase']) => (event: PointerEvent) => {
    const {
      pointerId: id,
      clientX: screenX,
      clientY: screenY,
      currentTarget,
    } = event;
    if (phase === 'down' && event.button === 0) {
      origins.current.set(
        id,
        locates
          ? within(currentTarget, { clientX: 0, clientY: 0 })
          : { x: 0, y: 0 },
      );
    }
    const origin = origins.current.get(id);
    if (!origin) return;
    if (phase === 'up' || phase === 'cancel') origins.current.delete(id);
    onTouch({
      id,
      phase,
      screenX,
      screenY,
      x: screenX + origin.x,
      y: screenY + origin.y,
    });
    if (phase === 'down' && event.isTrusted)
      currentTarget.setPointerCapture(id);
  };

  const listeners: object = {
    onPointerDown: report('down'),
    onPointerMove: report('move'),
    onPointerUp: report('up'),
    onPointerCancel: report('cancel'),
    // A long press would open the browser's menu and cancel the touch.
    onContextMenu: (event: Event) => event.preventDefault(),
  };
  return (
    <View
      ref={view}
      className={clsx(
        scrolls ? 'touch-pan-y' : 'touch-none',
        props.role === 'button' && 'cursor-pointer',
        className,
      )}
      {...listeners}
      {...props}
    />
  );
}
