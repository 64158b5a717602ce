import { startTransition, useEffect, useState } from 'react';

/** Calls `work` once the next frame has been painted. Returns a function that cancels it. */
export function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Follows `value` one painted frame behind, so that work nobody can see yet never delays what they can. */
export function useAfterPaint(value, initial) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(value))), [value]);
  return painted;
}
