import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { PronunciationBar } from './pronunciation-bar';
import { QueryField } from './query-field';
import { Results } from './results';
import { SearchNotices } from './search-notices';
import { useSearchRequest } from '../data/search-request';
import { useSavedCounts } from './use-saved-counts';
import { useSearch } from './use-search';
import { Welcome } from './welcome';

export function SearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common:appName')} isTitleHidden>
      <QueryField />
      <Answer />
    </Screen>
  );
}

function Answer() {
  const { t } = useTranslation();
  const { query, runId } = useSearchRequest();
  const [choice, setChoice] = useState(null);
  const reading = choice?.runId === runId ? choice.reading : undefined;
  const chooseReading = useCallback((chosen) => setChoice({ runId, reading: chosen }), [runId]);
  const search = useSearch(query, { reading, runId });
  const { groups } = search;
  useSavedCounts(query, runId, groups);

  return (
    <>
      {groups && (
        <PronunciationBar
          readings={search.readings}
          isGuess={search.isGuess}
          reading={reading}
          onChange={chooseReading}
        />
      )}
      <Results query={query} groups={groups} runId={runId} view={search.view} onTouched={search.markTouched}>
        {query ? <EmptyState title={t('search:searching')} /> : <Welcome />}
      </Results>
      <SearchNotices search={search} />
    </>
  );
}
