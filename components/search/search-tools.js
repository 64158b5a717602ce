import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { otherAccentThan, useAccent } from '../data/use-accent';
import { usePlan } from '../data/use-plan';
import { useSettingState } from '../data/use-setting';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';

/** The sort, the accent and the way to the filters. */
export const SearchTools = memo(function SearchTools({ onFilter, style }) {
  const { t } = useTranslation('search');
  const plan = usePlan();
  const [sortMode, setSortMode] = useSettingState('sortMode');
  const [accent, setAccent] = useAccent();

  return (
    <ChipStrip style={style}>
      <ChoiceGroup
        label={t('sort.label')}
        value={sortMode}
        options={[
          { value: 'best', title: t('sort.best') },
          { value: 'alpha', title: t('sort.alpha'), isLocked: !plan.canSortAlphabetically },
        ]}
        onChange={setSortMode}
        style={styles.sort}
      />
      <Chip
        icon="ear-outline"
        title={t(`accent.${accent}.title`)}
        label={t(`accent.${accent}.label`)}
        onPress={() => setAccent(otherAccentThan(accent))}
      />
      <Chip
        icon={plan.canFilter ? 'options-outline' : undefined}
        title={t('filters.title')}
        isLocked={!plan.canFilter}
        onPress={onFilter}
      />
    </ChipStrip>
  );
});

const styles = StyleSheet.create({ sort: { flexGrow: 1, flexWrap: 'nowrap' } });
