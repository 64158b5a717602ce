import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearchRequest } from '../data/search-request';
import { usePlan } from '../data/use-plan';
import { QueryNote } from '../results/query-note';
import { targetOf } from '../results/rows';
import { SearchNotices } from '../results/search-notices';
import { useSearch } from '../results/use-search';
import { Screen } from '../ui/screen';
import { useStableCallback } from '../ui/use-stable-callback';
import { useWordSheet } from '../word/word-sheet-context';
import { ActiveChoices } from './active-choices';
import { FilterSheet } from './filter-sheet';
import { LetterStrip } from './letter-strip';
import { QueryField } from './query-field';
import { Refusal } from './refusal';
import { Results } from './results';
import { useSharedLine } from './use-shared-line';
import { useSystemBack } from './use-system-back';
import { Welcome } from './welcome';

export function SearchScreen() {
  const { t } = useTranslation();
  const request = useSearchRequest();
  const { step, refusal } = request;
  const search = useSearch(step.opened);
  const { query, sense } = search;
  const showSheet = useWordSheet();
  const define = useStableCallback(() => showSheet('detail', targetOf({ word: query, sense }, search)));
  const shared = useSharedLine();
  useSystemBack(request);

  const { canFilter } = usePlan();
  const [isFiltering, setIsFiltering] = useState(false);
  const openFilters = useCallback(() => setIsFiltering(true), []);
  const closeFilters = useCallback(() => setIsFiltering(false), []);
  if (isFiltering && !canFilter) closeFilters();

  return (
    <Screen title={t('common:appName')} isTitleHidden>
      <QueryField query={query} onDefine={define} onFilter={openFilters} />
      {refusal ? (
        <Refusal suggestion={refusal.suggestion} />
      ) : (
        <>
          <View style={shared.line}>
            <ActiveChoices search={search} style={shared.part} />
            <LetterStrip search={search} style={shared.part} />
          </View>
          <QueryNote search={search} />
          {query ? <Results opened={step.opened} search={search} /> : <Welcome />}
          <SearchNotices search={search} />
        </>
      )}
      {isFiltering && <FilterSheet search={search} onClose={closeFilters} />}
    </Screen>
  );
}
