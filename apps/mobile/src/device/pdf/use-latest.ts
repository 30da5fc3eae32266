import { useLayoutEffect, useRef } from 'react';

/** Lets an effect call the newest listeners without starting over for each. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
