import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { NO_FILTERS, settingsChanged } from '../../api/store/settings.js';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { AboutFilter, StressFilter, SwitchFilter, SyllableFilter } from './filter-controls';

export const FilterSheet = memo(function FilterSheet({ onClose }) {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const [resetCount, setResetCount] = useState(0);

  function reset() {
    setResetCount(resetCount + 1);
    dispatch(settingsChanged({ filters: NO_FILTERS }));
  }

  const footer = (
    <>
      <Button title={t('filters.reset')} onPress={reset} />
      <Button title={t('filters.done')} kind="primary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('filters.title')} footer={footer} onClose={onClose}>
      <Section title={t('filters.about')} level={3}>
        <AboutFilter key={resetCount} />
      </Section>
      <Section title={t('filters.syllables')} level={3}>
        <SyllableFilter />
      </Section>
      <Section title={t('filters.stress')} level={3}>
        <StressFilter />
      </Section>
      <Section title={t('filters.words')} level={3}>
        <SwitchFilter name="commonOnly" />
        <SwitchFilter name="withDefinitionOnly" />
      </Section>
    </Sheet>
  );
});
