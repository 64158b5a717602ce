import { useState } from 'react';

/**
 * Calls `onAdded` during the render in which the time of a list's newest record rises. It may set the caller's own
 * state, so that a leftover find never hides what was just added, even for a frame.
 */
export function useWhenAdded(newestTime = '', onAdded) {
  const [lastTime, setLastTime] = useState(newestTime);
  if (newestTime === lastTime) return;
  setLastTime(newestTime);
  if (newestTime > lastTime) onAdded();
}
