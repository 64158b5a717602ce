import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest `callback`, so that passing it on draws nothing again. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}
