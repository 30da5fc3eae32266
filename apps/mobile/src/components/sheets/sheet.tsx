import { SheetFrame, type SheetFrameProps } from '@stagecue/ui';
import { useEffect, useEffectEvent } from 'react';
import { onBackButton } from '@/device/system-input';

export function Sheet(props: SheetFrameProps) {
  const close = useEffectEvent(() => {
    props.onClose();
    return true;
  });
  // Registered once: Android asks the newest listener first, which is then the top sheet.
  useEffect(() => onBackButton(() => close()), []);
  return <SheetFrame {...props} />;
}
