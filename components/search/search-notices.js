import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { Notice } from '../ui/notice';

export function SearchNotices({ search }) {
  const { t } = useTranslation('search');
  const retry = { title: t('common:retry'), onPress: search.retry };
  return (
    <>
      {search.hasUpdate && (
        <Notice
          icon="cloud-download-outline"
          message={t('notices.update')}
          action={{ title: t('notices.showUpdate'), onPress: search.applyUpdate }}
        />
      )}
      {search.isLexiconBroken && (
        <Notice isError icon="warning-outline" message={t('notices.lexicon')} action={retry} />
      )}
      {search.isOffline && <Notice icon="cloud-offline-outline" message={t('notices.offline')} action={retry} />}
      {!search.isOffline && search.failedSources.length > 0 && (
        <FailedSources ids={search.failedSources} retry={retry} />
      )}
    </>
  );
}

function FailedSources({ ids, retry }) {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  const names = ONLINE_SOURCES.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return isOpen ? (
    <Notice message={t('notices.partialNamed', { names: names.join(', ') })} action={retry} />
  ) : (
    <Notice message={t('notices.partial')} action={{ title: t('notices.which'), onPress: () => setIsOpen(true) }} />
  );
}
