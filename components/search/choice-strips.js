import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { filterTitle } from '../results/filter-titles';
import { PronunciationChips } from '../results/pronunciation-chips';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';
import { useFilters } from './use-filters';

/** The filters that are on, each a tap from off, and then the pronunciations. One line holds both, to leave room. */
export function ActiveChoices({ search }) {
  const { t } = useTranslation('search');
  const filters = useFilters(search);
  const active = Object.entries(filters.values);
  if (active.length === 0 && search.readings.length < 2) return null;
  return (
    <ChipStrip>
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

/** From A to Z the cap cuts a long group short, so each letter that has words leads to them. */
export function LetterStrip({ search: { groups, filters, choose } }) {
  const { t } = useTranslation('search');
  const found = Object.values(groups ?? {}).flatMap(({ letters = [] }) => letters);
  const letters = [...new Set([...found, filters.firstLetter])].filter(Boolean).sort();
  if (letters.length === 0) return null;
  return (
    <ChipStrip>
      <ChoiceGroup
        label={t('letters.label')}
        value={filters.firstLetter}
        options={[
          { value: undefined, title: t('letters.all'), label: t('letters.allLabel') },
          ...letters.map((letter) => ({ value: letter, title: letter.toUpperCase() })),
        ]}
        onChange={(firstLetter) => choose({ filters: { firstLetter } })}
        style={styles.letters}
      />
    </ChipStrip>
  );
}

const styles = StyleSheet.create({ letters: { flexWrap: 'nowrap', columnGap: 2 } });
