import times from 'lodash/times';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openUpgrade, usePlan } from '../data/use-plan';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { LineContext, useLine } from './line-context';
import { ResultCell } from './result-cell';
import { RULE_WIDTH } from './result-lines';

export const ResultLine = memo(function ResultLine({ line, scale, actions }) {
  const { kind, height, columns, rows } = line;
  return (
    <LineContext value={line}>
      <Frame {...{ kind, height, columns, scale, actions }} filled={rows?.length ?? 0} />
    </LineContext>
  );
});

const Frame = memo(function Frame({ kind, height, columns, filled, scale, actions }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles[kind], { height }]}>
      {kind === 'heading' && <GroupHeading />}
      {kind === 'empty' && <EmptyGroup />}
      {times(filled, (column) => (
        <ResultCell key={column} column={column} scale={scale} actions={actions} />
      ))}
      {filled < columns && <View style={{ width: `${100 - (100 * filled) / columns}%` }} />}
    </View>
  );
});

function GroupHeading() {
  const { type, shown, total } = useLine();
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
