import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { onShortcut, setShortcuts, takeLaunchShortcut } from '../../api/device/shortcuts';
import { pathOf } from '../../api/store/draft/draft.js';
import { deriveShortcuts } from '../../api/drafts/shortcuts.js';

/** Makes a launch shortcut's draft the first screen, as its link would be. */
export function startAtLaunchShortcut({ path, initial }) {
  const id = initial && takeLaunchShortcut();
  return id ? pathOf(id) : path;
}

/** Keeps the system's shortcuts in step with the drafts, the plan and the language, and opens the one tapped. */
export function useShortcuts() {
  const { t } = useTranslation('workspace');
  const store = useStore();
  const sent = useRef(null);

  useEffect(() => {
    const words = { untitled: t('untitled'), nameOfForm: (form) => t(`forms.${form}`) };
    function send() {
      const shortcuts = deriveShortcuts(store.getState(), words);
      if (!shortcuts || isEqual(shortcuts, sent.current)) return;
      sent.current = shortcuts;
      // What the system refused is sent again at the next change, or on return to the foreground.
      setShortcuts(shortcuts).catch(() => (sent.current = null));
    }
    send();
    const unsubscribe = store.subscribe(send);
    const appState = AppState.addEventListener('change', send);
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, [store, t]);

  useEffect(() => onShortcut((id) => router.navigate(pathOf(id))), []);
}
