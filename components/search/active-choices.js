import { useTranslation } from 'react-i18next';
import { filterTitle } from '../results/filter-titles';
import { PronunciationChips } from '../results/pronunciation-chips';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { useFilters } from './use-filters';

/** The filters that are on, each a tap from off, and then the pronunciations. One line holds both, to leave room. */
export function ActiveChoices({ search, style }) {
  const { t } = useTranslation('search');
  const filters = useFilters(search);
  const active = Object.entries(filters.values);
  if (active.length === 0 && search.readings.length < 2) return null;
  return (
    <ChipStrip style={style}>
      {active.map(([name, value]) => {
        const title = filterTitle(t, name, value);
        return (
          <Chip
            key={name}
            isSelected
            title={title}
            label={t('filters.remove', { title })}
            trailingIcon="close"
            onPress={() => filters.set(name, null)}
          />
        );
      })}
      <PronunciationChips search={search} />
    </ChipStrip>
  );
}
