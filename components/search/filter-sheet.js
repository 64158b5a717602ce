import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { AboutFilter, ChoiceFilter, KindsFilter, SwitchFilter } from './filter-controls';
import { useFilters } from './use-filters';

export function FilterSheet({ search, onClose }) {
  const { t } = useTranslation('search');
  const { values, set, clear } = useFilters(search);
  const [resetCount, setResetCount] = useState(0);

  function reset() {
    setResetCount(resetCount + 1);
    clear();
  }

  const footer = (
    <>
      {/* The sheet covers the list, so this is the only sign of what a filter leaves. */}
      {search.groups && (
        <Text aria-live="polite" variant="small" tone="muted" style={styles.count}>
          {t('filters.count', { count: sumBy(Object.values(search.groups), ({ rows }) => rows.length) })}
        </Text>
      )}
      <Button kind="plain" title={t('filters.reset')} onPress={reset} />
      <Button title={t('filters.done')} kind="primary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('filters.title')} footer={footer} onClose={onClose}>
      <Section title={t('filters.about')} level={3}>
        <AboutFilter key={resetCount} value={values.about} isUnknown={search.isSubjectUnknown} onChange={set} />
      </Section>
      <Section title={t('filters.words')} level={3}>
        <SwitchFilter name="commonOnly" isOn={values.commonOnly} onChange={set} />
        <SwitchFilter name="withDefinitionOnly" isOn={values.withDefinitionOnly} onChange={set} />
      </Section>
      {['syllables', 'stress', 'match'].map((name) => (
        <Section key={name} title={t(`filters.${name}`)} level={3}>
          <ChoiceFilter name={name} value={values[name]} onChange={set} />
        </Section>
      ))}
      <Section title={t('filters.kinds')} level={3}>
        <KindsFilter kinds={values.kinds} onChange={set} />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, alignSelf: 'center' } });
