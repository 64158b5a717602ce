import mapValues from 'lodash/mapValues';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { updateSearchCounts } from '../../api/store/history.js';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { PronunciationBar } from './pronunciation-bar';
import { QueryField } from './query-field';
import { Results } from './results';
import { SearchNotices } from './search-notices';
import { useSearchRequest } from './search-request';
import { useSearch } from './use-search';
import { Welcome } from './welcome';

export function SearchScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { query, runId } = useSearchRequest();
  const [choice, setChoice] = useState(null);
  const reading = choice?.runId === runId ? choice.reading : undefined;
  const search = useSearch(query, { reading, runId });
  const { groups } = search;

  useEffect(() => {
    if (groups) dispatch(updateSearchCounts({ query, counts: mapValues(groups, ({ rows }) => rows.length) }));
  }, [dispatch, query, runId, groups]);

  return (
    <Screen title={t('common:appName')} isTitleHidden>
      <QueryField />
      {groups && (
        <PronunciationBar
          readings={search.readings}
          isGuess={search.isGuess}
          reading={reading}
          onChange={(chosen) => setChoice({ runId, reading: chosen })}
        />
      )}
      <Results query={query} groups={groups} runId={runId} view={search.view} onTouched={search.markTouched}>
        {query ? <EmptyState title={t('search:searching')} /> : <Welcome />}
      </Results>
      <SearchNotices search={search} />
    </Screen>
  );
}
