import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';
import { Text } from '../ui/text';

/** Says when the query's sound is a guess, and offers a choice when it has several. */
export const PronunciationBar = memo(function PronunciationBar({ readings, isGuess, reading, onChange }) {
  const { t } = useTranslation('search');
  return (
    <>
      {readings.length > 1 && (
        <ChipStrip>
          <ChoiceGroup
            label={t('readings.label')}
            value={reading}
            options={[
              { value: undefined, title: t('readings.all') },
              ...readings.map(({ id, hint }) => ({ value: id, title: t('readings.asIn', { hint }) })),
            ]}
            onChange={onChange}
          />
        </ChipStrip>
      )}
      {isGuess && (
        <Text variant="small" tone="muted" style={styles.guess}>
          {t('guess')}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({ guess: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } });
