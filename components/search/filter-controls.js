import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { cleanQuery, MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { MOST_SYLLABLES } from '../../api/search/filters.js';
import { selectEffectiveSettings, settingsChanged } from '../../api/store/settings.js';
import { ChoiceGroup } from '../ui/choice-group';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const STRESS_PATTERNS = ['01', '10', '001', '010', '100', '0100', '0010'];

// A stress pattern has its own syllable count, so choosing either clears the other.
const ALSO_CHANGES = { syllables: { stress: null }, stress: { syllables: null } };

function useFilter(name) {
  const dispatch = useDispatch();
  return [
    useSelector((state) => selectEffectiveSettings(state).filters[name]),
    useCallback(
      (value) => dispatch(settingsChanged({ filters: { ...ALSO_CHANGES[name], [name]: value } })),
      [dispatch, name],
    ),
  ];
}

export function AboutFilter() {
  const { t } = useTranslation('search');
  const [about, setAbout] = useFilter('about');
  const [text, setText] = useState(about);
  const error = text.trim() && cleanQuery(text).error;

  function change(typed) {
    setText(typed);
    setAbout(cleanQuery(typed).query ?? '');
  }

  return (
    <>
      <TextField
        label={t('filters.aboutField')}
        value={text}
        error={error ? t(`errors.${error}`, { max: MAX_QUERY_LENGTH }) : null}
        onChangeText={change}
        onClear={() => change('')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="small" tone="muted">
        {t('filters.aboutHint')}
      </Text>
    </>
  );
}

function ChoiceFilter({ name, options }) {
  const { t } = useTranslation('search');
  const [value, change] = useFilter(name);
  const any = { value: null, title: t('filters.any') };
  return <ChoiceGroup label={t(`filters.${name}`)} value={value} options={[any, ...options]} onChange={change} />;
}

export function SyllableFilter() {
  const { t } = useTranslation('search');
  const options = Array.from({ length: MOST_SYLLABLES }, (_, index) => index + 1).map((count) =>
    count === MOST_SYLLABLES
      ? { value: count, title: `${count}+`, label: t('filters.orMore', { number: count }) }
      : { value: count, title: String(count), label: t('common:syllables', { count }) },
  );
  return <ChoiceFilter name="syllables" options={options} />;
}

export function StressFilter() {
  const spell = (pattern) => [...pattern].map((beat) => (beat === '1' ? 'DUM' : 'da')).join('-');
  return <ChoiceFilter name="stress" options={STRESS_PATTERNS.map((value) => ({ value, title: spell(value) }))} />;
}

export function SwitchFilter({ name }) {
  const { t } = useTranslation('search');
  const [isOn, change] = useFilter(name);
  return <SwitchRow label={t(`filters.${name}`)} isOn={isOn} onChange={change} />;
}
