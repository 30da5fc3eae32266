import type { PageFrame } from '@stagecue/models';
import { activation } from '@stagecue/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { onKeys } from '@/device/system-input';
import { turnBy, useScript } from '@/stores/script';
import { useSheetOpen } from '@/stores/sheets';
import { stepPan } from '../pan';

const forward = () => turnBy(1);
const back = () => turnBy(-1);
// Page-turning pedals send these too.
const TURNING_KEYS = {
  ArrowRight: forward,
  ArrowDown: forward,
  PageDown: forward,
  ArrowLeft: back,
  ArrowUp: back,
  PageUp: back,
};

const PANS = [
  { key: 'ArrowUp', action: 'Pan up', x: 0, y: -1 },
  { key: 'ArrowDown', action: 'Pan down', x: 0, y: 1 },
  { key: 'ArrowLeft', action: 'Pan left', x: -1, y: 0 },
  { key: 'ArrowRight', action: 'Pan right', x: 1, y: 0 },
];

const pansBy = (name: 'key' | 'action', frame: PageFrame) =>
  Object.fromEntries(PANS.map((pan) => [pan[name], () => stepPan(pan, frame)]));

/** Stands in for swiping and panning. The arrows pan only while the zoomed page has focus, so a pedal always turns. */
export function PageKeys({ frame }: { frame: PageFrame }) {
  const zoomed = useScript(({ settled }) => settled.zoom > 1);
  const covered = useSheetOpen();
  const [focused, setFocused] = useState(false);
  if (focused && !zoomed) setFocused(false);
  useEffect(() => {
    if (covered) return;
    return onKeys({ ...TURNING_KEYS, ...(focused && pansBy('key', frame)) });
  }, [covered, focused, frame]);
  if (!zoomed) return null;
  return (
    <View
      role="group"
      aria-label="Pan the zoomed page"
      tabIndex={0}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      className="web:pointer-events-none absolute inset-0"
      {...activation(() => {}, pansBy('action', frame))}
    />
  );
}
