import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { ListHeading } from '../saved/list-heading';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export const HistoryRow = memo(function HistoryRow({ entry, startsDay, calendar, onRun, onDelete }) {
  const styles = useStyles();
  const { t } = useTranslation('history');
  const { query, counts, createdAt } = entry;
  const time = calendar.formatTime(createdAt);
  const spokenCounts = (counts ? RESULT_TYPES : []).map((type) => `${t(`common:groups.${type}`)} ${counts[type]}`);

  return (
    <>
      {startsDay && <ListHeading>{calendar.formatDay(createdAt)}</ListHeading>}
      <View style={styles.row}>
        <Pressable
          testID="history-entry"
          label={[query, time, ...spokenCounts].join(', ')}
          accessibilityHint={t('runHint')}
          onPress={() => onRun(query)}
          style={styles.entry}
        >
          <View style={styles.firstLine}>
            <Text variant="word" style={styles.query}>
              {query}
            </Text>
            <Text variant="small" tone="muted">
              {time}
            </Text>
          </View>
          <View style={styles.counts}>
            {counts &&
              RESULT_TYPES.map((type) => (
                <Text key={type} variant="caption" tone="muted">
                  {`${counts[type]}\n${t(`common:shortGroups.${type}`)}`}
                </Text>
              ))}
          </View>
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
  query: { flexShrink: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
}));
