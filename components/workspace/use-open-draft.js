import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { openDraft } from '../../api/drafts/open-draft.js';
import { drafts } from '../../api/store/drafts.js';

/**
 * Opens a draft without waiting for the others to load, and saves it on backgrounding, leaving or a crash.
 * `status` is 'loading', 'open', 'deleted', or 'failed' when storage did not answer. `onEmptied` is given the draft as
 * it was, if the writer leaves it empty.
 */
export function useOpenDraft(id, copies, onEmptied) {
  const store = useStore();
  const [opened] = useState(() => openDraft(store, id, copies));
  const isPresent = useSyncExternalStore(opened.subscribe, () => Boolean(opened.current()));
  const [reasonIfAbsent, setReasonIfAbsent] = useState(isPresent ? 'deleted' : 'loading');

  useEffect(() => {
    if (reasonIfAbsent !== 'loading') return;
    store.persistence.loadRecord(drafts, id).then((isRead) => setReasonIfAbsent(isRead ? 'deleted' : 'failed'));
  }, [store, id, reasonIfAbsent]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', opened.save);
    return () => {
      appState.remove();
      const emptied = opened.close();
      if (emptied) onEmptied(emptied);
    };
  }, [opened, onEmptied]);

  // The loader keeps trying, so a draft can turn up after a failure.
  if (isPresent && reasonIfAbsent === 'failed') setReasonIfAbsent('deleted');

  return { opened, status: isPresent ? 'open' : reasonIfAbsent, retry: () => setReasonIfAbsent('loading') };
}

/** Follows a value of the open draft. A part that shows only the title is then not redrawn as the body is typed. */
export function useDraftValue(opened, pick) {
  return useSyncExternalStore(opened.subscribe, () => {
    const draft = opened.current();
    return draft && pick(draft);
  });
}
