import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { tapLightly } from '../../api/device/haptics';
import { usePlan } from '../data/use-plan';
import { useToast } from '../ui/toast';

/** Gives the text that a copy of some words would hold on the writer's plan. */
export function useAttribution() {
  const { t } = useTranslation();
  const { hasAttribution } = usePlan();
  return useCallback((text) => (hasAttribution ? `${text}\n${t('common:attribution')}` : text), [hasAttribution, t]);
}

/** Gives `copy(text, { isOwnWriting })`, which resolves to a notice saying how it went. */
export function useCopy() {
  const { t } = useTranslation();
  const attribute = useAttribution();
  return useCallback(
    async (text, { isOwnWriting } = {}) => {
      // Copying nothing would wipe what the clipboard holds.
      if (text.trim() === '') return { message: t('workspace:nothingToCopy') };
      const isCopied = await setStringAsync(isOwnWriting ? text : attribute(text)).catch(() => false);
      if (!isCopied) return { message: t('common:copyFailed'), isError: true };
      tapLightly();
      return { message: t('common:copied'), icon: 'checkmark' };
    },
    [attribute, t],
  );
}

export function useCopyWithToast() {
  const copy = useCopy();
  const showToast = useToast();
  return useCallback((text, options) => copy(text, options).then(showToast), [copy, showToast]);
}
