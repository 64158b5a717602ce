import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCopyCount } from '../../api/store/drafts.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { useToast } from '../ui/toast';

/** Tells the writer when another version of the draft has been set beside it. */
export function useOtherVersionNotice(id) {
  const { t } = useTranslation('workspace');
  const showToast = useToast();
  const copyCount = useSelector((state) =>
    selectLoadStatus(state, 'drafts') === 'loaded' ? selectCopyCount(state, id) : Infinity,
  );
  const knownCount = useRef(copyCount);

  useEffect(() => {
    if (copyCount > knownCount.current) showToast({ message: t('keptBoth') });
    knownCount.current = copyCount;
  }, [copyCount, showToast, t]);
}
