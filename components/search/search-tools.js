import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectEffectiveSettings } from '../../api/store/settings.js';
import { usePlan } from '../data/use-plan';
import { useSettingState } from '../data/use-setting';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';
import { FilterSheet } from './filter-sheet';

const selectFilterCount = (state) => Object.values(selectEffectiveSettings(state).filters).filter(Boolean).length;

export const SearchTools = memo(function SearchTools() {
  const { t } = useTranslation('search');
  const plan = usePlan();
  const [sortMode, setSortMode] = useSettingState('sortMode');
  const filterCount = useSelector(selectFilterCount);
  const [isFiltering, setIsFiltering] = useState(false);
  const closeFilters = useCallback(() => setIsFiltering(false), []);

  return (
    <>
      <ChipStrip contentStyle={styles.tools}>
        <ChoiceGroup
          label={t('sort.label')}
          value={sortMode}
          options={[
            { value: 'best', title: t('sort.best') },
            { value: 'alpha', title: t('sort.alpha'), isLocked: !plan.canSortAlphabetically },
          ]}
          onChange={setSortMode}
        />
        <Chip
          icon="options-outline"
          title={filterCount ? t('filters.active', { number: filterCount }) : t('filters.title')}
          isSelected={filterCount > 0}
          isLocked={!plan.canFilter}
          onPress={() => setIsFiltering(true)}
        />
      </ChipStrip>
      {isFiltering && <FilterSheet onClose={closeFilters} />}
    </>
  );
});

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between' } });
