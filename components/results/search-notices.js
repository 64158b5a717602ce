import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { onlineSource } from '../../api/providers/sources.js';
import { Notice } from '../ui/notice';

const namesOf = (ids) => ids.map((id) => onlineSource(id).name).join(', ');

/** What arrives late is said at the foot of the list, where it moves no row. */
export function SearchNotices({ search }) {
  const { t } = useTranslation('search');
  const hasUnchecked = Object.values(search.groups ?? {}).some(({ rows }) => rows.some((row) => row.isUnchecked));
  return (
    <>
      {search.hasUpdate && (
        <Notice
          icon="cloud-download-outline"
          message={t('notices.update')}
          action={{ title: t('notices.showUpdate'), onPress: search.applyUpdate }}
        />
      )}
      {hasUnchecked && (
        <Notice icon="help-circle-outline" message={t(search.isChecking ? 'notices.checking' : 'notices.unchecked')} />
      )}
      {search.isLexiconBroken && (
        <Notice
          isError
          icon="warning-outline"
          message={t('notices.lexicon')}
          action={{ title: t('common:retry'), onPress: search.retry }}
        />
      )}
      {search.failedSources.length > 0 && <FailedSources key={search.query} search={search} />}
    </>
  );
}

function FailedSources({ search: { failedSources, restingSources, isOffline, isRetrying, retry } }) {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);

  if (!isOffline && !isOpen) {
    const which = { title: t('notices.which'), onPress: () => setIsOpen(true) };
    return <Notice message={t('notices.partial')} action={which} />;
  }

  const unreached = failedSources.filter((id) => !restingSources.includes(id));
  const causes = [
    isOffline ? t('notices.offline') : unreached.length > 0 && t('notices.partialNamed', { names: namesOf(unreached) }),
    restingSources.length > 0 && t('notices.resting', { names: namesOf(restingSources) }),
  ];
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      message={isRetrying ? t('notices.retrying') : causes.filter(Boolean).join('\n')}
      action={{ title: t('common:retry'), onPress: retry, isDisabled: isRetrying }}
    />
  );
}
