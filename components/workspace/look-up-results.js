import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { spellingOf } from '../../api/store/browse.js';
import { selectFavourite } from '../../api/store/favourites.js';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { PronunciationBar } from '../search/pronunciation-bar';
import { SearchNotices } from '../search/search-notices';
import { TypeChips } from '../search/type-chips';
import { useSearch } from '../search/use-search';
import { Panel } from './panel';
import { PlaceLine } from './place-line';
import { CloudWord, WordCloud } from './word-cloud';

/** The real search for one word, without the Search tab's filters, which could not be seen or changed from here. */
export function LookUpResults({ query, runId, isShown, pen, onChoose, onMenu }) {
  const { t } = useTranslation('workspace');
  const [reading, setReading] = useState(undefined);
  const [chosenType, setChosenType] = useState(null);
  const search = useSearch(query, { reading, runId, isFiltered: false });
  const { groups } = search;
  const type = chosenType ?? RESULT_TYPES.find((each) => groups?.[each].rows.length > 0) ?? RESULT_TYPES[0];
  if (!isShown) return null;

  const renderWord = (row) => (
    <ResultWord
      key={row.word}
      row={row}
      onPressIn={search.markTouched}
      onPress={() => onChoose(row, type)}
      onLongPress={() => onMenu({ ...row, fromQuery: query, reading })}
    />
  );

  return (
    <>
      <SearchNotices search={search} />
      <Panel testID="look-up">
        <PlaceLine pen={pen} type={type} />
        <TypeChips groups={groups} currentType={type} onChoose={setChosenType} />
        <WordCloud
          key={type}
          items={groups?.[type].rows ?? []}
          renderWord={renderWord}
          emptyText={t(groups ? 'search:emptyGroup' : 'search:searching')}
          onTouch={search.markTouched}
        >
          <PronunciationBar
            readings={search.readings}
            isGuess={search.isGuess}
            reading={reading}
            onChange={setReading}
          />
        </WordCloud>
      </Panel>
    </>
  );
}

function ResultWord({ row, ...pressable }) {
  const { t } = useTranslation('workspace');
  const isStarred = useSelector((state) => Boolean(selectFavourite(state, row)));
  const label = [
    t('lookUp.insert', { word: spellingOf(row) }),
    t(`common:types.${row.type}`),
    row.syllables && t('common:syllables', { count: row.syllables }),
  ]
    .filter(Boolean)
    .join(', ');
  return <CloudWord row={row} isStarred={isStarred} label={label} {...pressable} />;
}
