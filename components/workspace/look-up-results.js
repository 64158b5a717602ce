import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { PronunciationBar } from '../search/pronunciation-bar';
import { SearchNotices } from '../search/search-notices';
import { TypeChips } from '../search/type-chips';
import { useSearch } from '../search/use-search';
import { createStyles } from '../theme/theme-context';
import { SPACE, TARGET } from '../theme/tokens';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { useAfterPaint } from '../ui/use-after-paint';

/** About what fits in the panel. These are drawn first, and the rest of the group follows. */
const WORDS_IN_VIEW = 18;

/** The real search for one word, without the Search tab's filters, which could not be seen or changed from here. */
export function LookUpResults({ query, runId, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const [reading, setReading] = useState(undefined);
  const [chosenType, setChosenType] = useState(null);
  const search = useSearch(query, { reading, runId, isFiltered: false });
  const { groups } = search;
  const type = chosenType ?? RESULT_TYPES.find((each) => groups?.[each].rows.length > 0) ?? RESULT_TYPES[0];
  const isPainted = useAfterPaint(groups && type) === type;
  const rows = groups?.[type].rows.slice(0, isPainted ? undefined : WORDS_IN_VIEW) ?? [];

  const describe = ({ word, syllables }) =>
    [t('lookUp.insert', { word }), t(`common:types.${type}`), syllables && t('common:syllables', { count: syllables })]
      .filter(Boolean)
      .join(', ');

  return (
    <View testID="look-up" style={styles.panel}>
      <TypeChips groups={groups} currentType={type} onChoose={setChosenType} />
      <ScrollView
        key={type}
        keyboardShouldPersistTaps="always"
        onScrollBeginDrag={search.markTouched}
        style={styles.scroller}
      >
        <PronunciationBar readings={search.readings} isGuess={search.isGuess} reading={reading} onChange={setReading} />
        <View style={styles.words}>
          {rows.map((row) => (
            <Pressable
              key={row.word}
              label={describe(row)}
              onPressIn={search.markTouched}
              onPress={() => onChoose(row.word)}
              style={styles.word}
            >
              <Text variant="word" lang="en">
                {row.word}
              </Text>
            </Pressable>
          ))}
          {rows.length === 0 && (
            <Text tone="muted" style={styles.none}>
              {t(groups ? 'search:emptyGroup' : 'search:searching')}
            </Text>
          )}
        </View>
      </ScrollView>
      <SearchNotices search={search} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  panel: { flexShrink: 1, backgroundColor: colours.surface },
  // The half row shows that there is more to scroll to.
  scroller: { flexGrow: 0, flexShrink: 1, height: 2.6 * TARGET, minHeight: TARGET },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, paddingHorizontal: SPACE.sm },
  word: { maxWidth: '100%', paddingHorizontal: SPACE.sm },
  none: { padding: SPACE.sm },
}));
