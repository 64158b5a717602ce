import { startTransition, useEffect, useState } from 'react';

/** Follows `value` one painted frame behind, so that work nobody can see yet never delays what they can. */
export function useAfterPaint(value, initial) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
