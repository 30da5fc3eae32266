import { useRef } from 'react';

/** A double tap on Save must not save twice. */
export function useOnceAtATime(work: () => Promise<unknown>) {
  const busy = useRef(false);
  return async () => {
    if (busy.current) return;
    busy.current = true;
    await work().finally(() => {
      busy.current = false;
    });
  };
}
