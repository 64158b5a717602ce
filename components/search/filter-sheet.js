import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanQuery, MAX_QUERY_LENGTH } from '../../api/search/clean-query.js';
import { MOST_SYLLABLES } from '../../api/search/filters.js';
import { NO_FILTERS } from '../../api/store/settings.js';
import { useSettingState } from '../settings/use-setting';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const SYLLABLE_COUNTS = Array.from({ length: MOST_SYLLABLES }, (_, index) => index + 1);
const STRESS_PATTERNS = ['01', '10', '001', '010', '100', '0100', '0010'];

const spellStress = (pattern) => [...pattern].map((beat) => (beat === '1' ? 'DUM' : 'da')).join('-');

export function FilterSheet({ onClose }) {
  const { t } = useTranslation('search');
  const [filters, change] = useSettingState('filters');
  const [aboutText, setAboutText] = useState(filters.about);
  const aboutError = cleanQuery(aboutText).error;
  const any = { value: null, title: t('filters.any') };

  function changeAbout(text) {
    setAboutText(text);
    change({ about: cleanQuery(text).query ?? '' });
  }

  function reset() {
    setAboutText('');
    change(NO_FILTERS);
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
        <TextField
          label={t('filters.aboutField')}
          value={aboutText}
          error={aboutError && aboutError !== 'empty' && t(`errors.${aboutError}`, { max: MAX_QUERY_LENGTH })}
          onChangeText={changeAbout}
          onClear={() => changeAbout('')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Text variant="small" tone="muted">
          {t('filters.aboutHint')}
        </Text>
      </Section>
      {/* A stress pattern has its own syllable count, so choosing either clears the other. */}
      <Section title={t('filters.syllables')} level={3}>
        <ChoiceGroup
          label={t('filters.syllables')}
          value={filters.syllables}
          options={[
            any,
            ...SYLLABLE_COUNTS.map((count) =>
              count === MOST_SYLLABLES
                ? { value: count, title: `${count}+`, label: t('filters.orMore', { number: count }) }
                : { value: count, title: String(count), label: t('common:syllables', { count }) },
            ),
          ]}
          onChange={(syllables) => change({ syllables, stress: null })}
        />
      </Section>
      <Section title={t('filters.stress')} level={3}>
        <ChoiceGroup
          label={t('filters.stress')}
          value={filters.stress}
          options={[any, ...STRESS_PATTERNS.map((value) => ({ value, title: spellStress(value) }))]}
          onChange={(stress) => change({ stress, syllables: null })}
        />
      </Section>
      <Section title={t('filters.words')} level={3}>
        <SwitchRow
          label={t('filters.commonOnly')}
          isOn={filters.commonOnly}
          onChange={(commonOnly) => change({ commonOnly })}
        />
        <SwitchRow
          label={t('filters.withDefinitionOnly')}
          isOn={filters.withDefinitionOnly}
          onChange={(withDefinitionOnly) => change({ withDefinitionOnly })}
        />
      </Section>
    </Sheet>
  );
}
