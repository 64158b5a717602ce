import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { openSearch } from '../../api/search/open-search.js';
import { spellingOf } from '../../api/store/browse.js';
import { selectFavourite } from '../../api/store/favourites.js';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { PronunciationChips } from '../results/pronunciation-chips';
import { QueryNote } from '../results/query-note';
import { targetOf } from '../results/rows';
import { SearchNotices } from '../results/search-notices';
import { SenseChips } from '../results/sense-chips';
import { TypeChips } from '../results/type-chips';
import { useRowLabel } from '../results/use-row-label';
import { useSearch } from '../results/use-search';
import { ChipStrip } from '../ui/chip-strip';
import { Panel } from './panel';
import { PlaceLine } from './place-line';
import { CloudWord, WordCloud } from './word-cloud';

/** The real search for one word, without the Search tab's filters, which could not be seen or changed from here. */
export function LookUpResults({ query, isShown, pen, rowCount, onChoose, onUndo, onMenu }) {
  const { t } = useTranslation('workspace');
  const labelOf = useRowLabel();
  const [opened] = useState(() => openSearch(query));
  const [chosenType, setChosenType] = useState(null);
  const search = useSearch(opened, { isFiltered: false });
  const { groups } = search;
  const type = chosenType ?? RESULT_TYPES.find((each) => groups?.[each].rows.length > 0) ?? RESULT_TYPES[0];
  if (!isShown) return null;

  const renderWord = (row) => (
    <ResultWord
      key={row.word}
      row={row}
      labelOf={labelOf}
      onPressIn={search.hold}
      onPress={() => onChoose(row, type)}
      onLongPress={() => onMenu(targetOf(row, search))}
    />
  );

  return (
    <>
      <SearchNotices search={search} />
      <Panel testID="look-up">
        <PlaceLine pen={pen} type={type} onUndo={onUndo} />
        <TypeChips groups={groups} currentType={type} onChoose={setChosenType} />
        <WordCloud
          key={type}
          items={groups?.[type].rows ?? []}
          rowCount={rowCount}
          renderWord={renderWord}
          emptyText={t(groups ? 'search:emptyGroup' : 'search:searching')}
          onTouch={search.hold}
        >
          <ChipStrip>
            <PronunciationChips search={search} />
            {type === 'synonym' && <SenseChips search={search} />}
          </ChipStrip>
          <QueryNote search={search} />
        </WordCloud>
      </Panel>
    </>
  );
}

function ResultWord({ row, labelOf, ...pressable }) {
  const { t } = useTranslation('workspace');
  const isStarred = useSelector((state) => Boolean(selectFavourite(state, row)));
  const label = labelOf({ ...row, display: t('lookUp.insert', { word: spellingOf(row) }) }, isStarred);
  return <CloudWord row={row} isStarred={isStarred} label={label} {...pressable} />;
}
