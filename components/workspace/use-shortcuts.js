import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { onShortcut, setShortcuts, takeTappedShortcut } from '../../api/device/shortcuts';
import { deriveShortcuts, findDisplaced, pathOfShortcut } from '../../api/drafts/shortcuts.js';
import { useToast } from '../ui/toast';

/** Makes a launch shortcut's draft the first screen, as its link would be. */
export function startAtLaunchShortcut({ path, initial }) {
  const id = initial && takeTappedShortcut();
  return id ? pathOfShortcut(id) : path;
}

/** Keeps the system's shortcuts in step with the drafts, the plan and the language, and opens the one tapped. */
export function useShortcuts() {
  const { t } = useTranslation('workspace');
  const store = useStore();
  const showToast = useToast();
  const sent = useRef(null);
  const wanted = useRef([]);

  useEffect(() => {
    const words = { untitled: t('untitled'), newDraft: t('newDraft'), nameOfForm: (form) => t(`forms.${form}`) };
    function send() {
      const shortcuts = deriveShortcuts(store.getState(), words);
      if (!shortcuts || isEqual(shortcuts, sent.current)) return;
      const displaced = findDisplaced(store.getState(), wanted.current, shortcuts);
      if (displaced) showToast({ icon: 'pin', message: t('pin.displaced', { title: displaced.title }) });
      wanted.current = shortcuts;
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
  }, [store, t, showToast]);

  useEffect(() => onShortcut((id) => router.navigate(pathOfShortcut(id))), []);
}
