import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLANS } from '../../api/store/plans.js';
import { openUpgrade, usePlan } from '../data/use-plan';
import { useSetting } from '../data/use-setting';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

/** A group's name and count. The count names only rows that the writer can reach, on this plan or by buying Pro. */
export function GroupHeading({ type, shown, total }) {
  const { t } = useTranslation();
  const { hasLocks } = usePlan();
  const sortMode = useSetting('sortMode');
  const isCapped = total > shown;
  const countKey = hasLocks ? 'countOf' : `capped.${sortMode}`;
  const countText = isCapped
    ? t(`search:${countKey}`, { shown, total: Math.min(total, PLANS.pro.resultsPerType) })
    : String(shown);
  const count = (
    <Text variant="small" tone="muted">
      {countText}
    </Text>
  );
  return (
    <>
      <Text variant="label" level={2} numberOfLines={1} style={styles.fill}>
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

export function EmptyGroup({ hidden, onClear }) {
  const { t } = useTranslation('search');
  return (
    <>
      <Text variant="quote" tone="muted" numberOfLines={2} style={styles.fill}>
        {hidden > 0 ? t('filters.hidden', { count: hidden }) : t('emptyGroup')}
      </Text>
      {hidden > 0 && <Button kind="plain" title={t('common:clear')} label={t('filters.clear')} onPress={onClear} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lock: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
