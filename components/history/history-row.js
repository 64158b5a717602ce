import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { filterTitle } from '../results/filter-titles';
import { ListHeading } from '../saved/list-heading';
import { MarkedLine, StarredLine } from '../saved/marked-line';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** What the entry will reopen with, in a few words. */
const describeChoices = (t, { reading, sense, filters = {} } = {}) =>
  [
    reading !== undefined && t('history:chosen.reading'),
    sense && t('history:chosen.sense'),
    ...Object.entries(filters).map(([name, value]) => filterTitle(t, name, value)),
  ]
    .filter(Boolean)
    .join(' · ');

/** `starred` is the words kept from the search, as text. With `hasOwnDay`, the row lies under no day's heading. */
export const HistoryRow = memo(function HistoryRow({
  entry,
  starred,
  startsDay,
  hasOwnDay,
  calendar,
  onRun,
  onDelete,
}) {
  const styles = useStyles();
  const { t } = useTranslation('history');
  const { query, counts, choices, createdAt } = entry;
  const time = hasOwnDay ? calendar.formatDay(createdAt) : calendar.formatTime(createdAt);
  const countedTypes = counts ? RESULT_TYPES : [];
  const chosen = describeChoices(t, choices);
  const spoken = [
    query,
    time,
    ...countedTypes.map((type) => `${t(`common:groups.${type}`)} ${counts[type]}`),
    chosen,
    starred && t('starred', { words: starred }),
  ];

  return (
    <>
      {startsDay && <ListHeading>{calendar.formatDay(createdAt)}</ListHeading>}
      <View style={styles.row}>
        <Pressable
          testID="history-entry"
          label={spoken.filter(Boolean).join(', ')}
          accessibilityHint={t('runHint')}
          onPress={() => onRun(query, choices)}
          style={styles.entry}
        >
          <View style={styles.firstLine}>
            <Text variant="word" lang="en" style={styles.query}>
              {query}
            </Text>
            <Text variant="small" tone="muted">
              {time}
            </Text>
          </View>
          <View style={styles.counts}>
            {countedTypes.map((type) => (
              <Text key={type} variant="caption" tone="muted">
                {`${counts[type]}\n${t(`common:shortGroups.${type}`)}`}
              </Text>
            ))}
          </View>
          {chosen ? <MarkedLine icon="funnel-outline">{chosen}</MarkedLine> : null}
          {starred ? <StarredLine>{starred}</StarredLine> : null}
        </Pressable>
        <IconButton icon="close" size={18} label={t('delete', { query })} onPress={() => onDelete(entry)} />
      </View>
    </>
  );
});

const useStyles = createStyles(({ colours }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  entry: { flex: 1, gap: 2, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  query: { flexShrink: 1, maxWidth: '100%' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
}));
