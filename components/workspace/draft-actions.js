import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { tapLightly } from '../../api/device/haptics';
import { HAS_HOME_SCREEN } from '../../api/device/shortcuts';
import { titleOf, wholeTextOf } from '../../api/store/draft/draft.js';
import { MAX_SHORTCUT_TITLE } from '../../api/drafts/shortcuts.js';
import { shorten } from '../../api/text/shorten.js';
import { selectPinnedDrafts, selectShortcutDrafts } from '../../api/store/drafts.js';
import { Chip } from '../ui/chip';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { IconButton } from '../ui/icon-button';
import { useToast } from '../ui/toast';
import { useCopyWithToast } from '../word/use-copy';
import { useDraftValue } from './use-open-draft';

/** Pin, copy and delete. */
export function DraftActions({ opened, onDelete }) {
  const { t } = useTranslation('workspace');
  const store = useStore();
  const copy = useCopyWithToast();
  const showToast = useToast();
  const isPinned = useDraftValue(opened, (draft) => draft.pinned);
  const [titleToDelete, setTitleToDelete] = useState(null);
  const closeSheet = useCallback(() => setTitleToDelete(null), []);
  const nameOf = (draft) => titleOf(draft) || t('untitled');

  const arePinsTooMany = () =>
    selectPinnedDrafts(store.getState()).length > selectShortcutDrafts(store.getState()).length;
  const hasTakenShortcut = () =>
    arePinsTooMany() && selectShortcutDrafts(store.getState()).some(({ id }) => id === opened.current().id);

  function describePin() {
    if (arePinsTooMany()) {
      const chosen = selectShortcutDrafts(store.getState());
      const titles = chosen.map((draft) => t('quoted', { text: shorten(nameOf(draft), MAX_SHORTCUT_TITLE) }));
      return t('pin.tooMany', { max: chosen.length, titles: titles.join(', ') });
    }
    return t(HAS_HOME_SCREEN ? 'pin.done' : 'pin.doneInBrowser');
  }

  function togglePin() {
    opened.setPinned(!isPinned);
    tapLightly();
    if (isPinned) showToast(null);
    // A pin that takes another draft's shortcut has already said whose.
    else if (!hasTakenShortcut()) showToast({ icon: 'pin', message: describePin() });
  }

  const copyWhole = () => copy(wholeTextOf(opened.current()), { isOwnWriting: true });
  const askToDelete = () => setTitleToDelete(nameOf(opened.current()));

  return (
    <>
      <Chip
        icon={isPinned ? 'pin' : 'pin-outline'}
        title={t(isPinned ? 'pin.on' : 'pin.off')}
        isSelected={isPinned}
        label={t(isPinned ? 'pin.remove' : 'pin.add')}
        onPress={togglePin}
      />
      <IconButton icon="copy-outline" size={22} tone="text" label={t('copy')} onPress={copyWhole} />
      <IconButton icon="trash-outline" size={22} tone="text" label={t('delete.action')} onPress={askToDelete} />
      {titleToDelete && (
        <ConfirmSheet
          isDestructive
          title={t('delete.title')}
          message={t('delete.message', { title: titleToDelete })}
          confirmTitle={t('common:delete')}
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
