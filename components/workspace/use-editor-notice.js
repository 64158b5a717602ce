import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCopyCount } from '../../api/store/drafts.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { useDraftValue } from './use-open-draft';

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

/**
 * `[notice, showNotice]` for the editor, where the keyboard would cover a toast. It also tells the writer when another
 * version of the draft has been set beside this one.
 */
export function useEditorNotice(opened) {
  const { t } = useTranslation('workspace');
  const [notice, showNotice] = useState(null);
  const id = useDraftValue(opened, (draft) => draft.id);
  const copyCount = useSelector((state) =>
    selectLoadStatus(state, 'drafts') === 'loaded' ? selectCopyCount(state, id) : Infinity,
  );
  const [knownCount, setKnownCount] = useState(copyCount);
  if (copyCount !== knownCount) {
    setKnownCount(copyCount);
    if (copyCount > knownCount) showNotice({ message: t('keptBoth') });
  }

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => showNotice(null), SHORTEST_MS + READING_MS_PER_CHARACTER * notice.message.length);
    return () => clearTimeout(timer);
  }, [notice]);

  return [notice, showNotice];
}
