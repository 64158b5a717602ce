import { useEffect } from 'react';

// The router rewrites `history.state`, so entries are told apart by the Navigation API's keys, which last.
const stepIdOfEntry = new Map();
let followedId;

/** Gives a step its own entry in the browser's history, or goes to the one that it has. */
function moveBrowserTo(stepId) {
  const { navigation, history } = window;
  const entry = navigation.entries().find(({ key }) => stepIdOfEntry.get(key) === stepId);
  if (!entry) {
    if (stepIdOfEntry.has(navigation.currentEntry.key)) history.pushState(history.state, '');
    stepIdOfEntry.set(navigation.currentEntry.key, stepId);
  } else if (entry !== navigation.currentEntry) history.go(entry.index - navigation.currentEntry.index);
}

/** The browser's Back and Forward step through the searches. No query goes into an address. */
export function useSystemBack({ step, goTo }) {
  useEffect(() => {
    const { navigation, location } = window;
    if (!navigation) return undefined;

    function keepInStep() {
      if (location.pathname !== '/') return;
      const hasTrailMoved = step.id !== followedId;
      followedId = step.id;
      const entryStepId = stepIdOfEntry.get(navigation.currentEntry.key);
      if (hasTrailMoved) moveBrowserTo(step.id);
      else if (entryStepId !== undefined && entryStepId !== step.id) goTo(entryStepId);
    }

    // The router has the first turn, since it may be on its way back to this tab.
    let timer = setTimeout(keepInStep);
    function keepInStepSoon() {
      clearTimeout(timer);
      timer = setTimeout(keepInStep);
    }
    navigation.addEventListener('currententrychange', keepInStepSoon);
    return () => {
      clearTimeout(timer);
      navigation.removeEventListener('currententrychange', keepInStepSoon);
    };
  }, [step.id, goTo]);
}
