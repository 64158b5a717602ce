import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceGroup } from '../ui/choice-group';

/** A chip for each way of saying the query, when it has several. They belong in a ChipStrip. */
export function PronunciationChips({ search: { readings, reading, choose } }) {
  const { t } = useTranslation('search');
  if (readings.length < 2) return null;
  return (
    <ChoiceGroup
      label={t('readings.label')}
      value={reading}
      options={[
        { value: undefined, title: t('readings.all') },
        ...readings.map(({ id, hint }) => ({ value: id, title: t('readings.asIn', { hint }) })),
      ]}
      onChange={(chosen) => choose({ reading: chosen })}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({ line: { flexWrap: 'nowrap' } });
