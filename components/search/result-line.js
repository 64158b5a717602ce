import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openUpgrade, usePlan } from '../plan/use-plan';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { ResultCell } from './result-cell';
import { RULE_WIDTH } from './result-lines';

export const ResultLine = memo(function ResultLine({ line, scale, actions }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles[line.kind], { height: line.height }]}>
      {line.kind === 'heading' && <GroupHeading {...line} />}
      {line.kind === 'empty' && <EmptyGroup />}
      {line.rows?.map((row, column) => (
        <ResultCell key={column} row={row} scale={scale} actions={actions} />
      ))}
      {line.rows?.length < line.columns && (
        <View style={{ width: `${100 - (100 * line.rows.length) / line.columns}%` }} />
      )}
    </View>
  );
});

function GroupHeading({ type, shown, total }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasLocks } = usePlan();
  const isCapped = total > shown;
  const countText = isCapped ? t('search:countOf', { shown, total }) : String(shown);
  const count = (
    <Text variant="small" tone="muted">
      {countText}
    </Text>
  );
  return (
    <>
      <Text variant="label" level={2} numberOfLines={1} style={styles.title}>
        {t(`common:groups.${type}`)}
      </Text>
      {isCapped && hasLocks ? (
        <Pressable label={t('search:moreOnPro', { countText })} onPress={openUpgrade} style={styles.lock}>
          {count}
          <Icon name="lock-closed" size={12} tone="muted" />
        </Pressable>
      ) : (
        count
      )}
    </>
  );
}

function EmptyGroup() {
  const { t } = useTranslation();
  return (
    <Text variant="quote" tone="muted">
      {t('search:emptyGroup')}
    </Text>
  );
}

const useStyles = createStyles(({ colours }) => ({
  // Containment lets a browser skip the lines that are out of view.
  line: { flexDirection: 'row', borderBottomWidth: RULE_WIDTH, borderColor: colours.rule, contain: 'strict' },
  heading: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, backgroundColor: colours.surface },
  empty: { alignItems: 'center', paddingHorizontal: SPACE.lg },
  title: { flex: 1 },
  lock: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
