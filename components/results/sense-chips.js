import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceGroup } from '../ui/choice-group';

/** A chip for each meaning of the query, which narrows its synonyms. They belong in a ChipStrip. */
export function SenseChips({ search: { query, senses, sense, choose } }) {
  const { t } = useTranslation('search');
  if (senses.length < 2) return null;
  return (
    <ChoiceGroup
      label={t('senses.label')}
      value={sense}
      options={[
        { value: undefined, title: t('senses.all') },
        ...senses.map(({ id, label }) => ({ value: id, title: label, label: `${query}: ${label}`, lang: 'en' })),
      ]}
      onChange={(chosen) => choose({ sense: chosen })}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { flexWrap: 'nowrap' } });
