import debounce from 'lodash/debounce';
import range from 'lodash/range';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MATCH_CHOICES, MOST_SYLLABLES } from '../../api/search/filters.js';
import { cleanQuery, MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { RHYME_KINDS } from '../../api/words/result-types.js';
import { filterTitle } from '../results/filter-titles';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/chip';
import { ChoiceGroup } from '../ui/choice-group';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const TYPING_PAUSE_MS = 400;

const CHOICES = {
  syllables: range(1, MOST_SYLLABLES + 1),
  stress: ['01', '10', '001', '010', '100', '0100', '0010'],
  match: MATCH_CHOICES,
};

const SHORT_TITLES = {
  syllables: (count) => (count === MOST_SYLLABLES ? `${count}+` : String(count)),
  match: String,
};

export const AboutFilter = memo(function AboutFilter({ value, isUnknown, onChange }) {
  const { t } = useTranslation('search');
  const [text, setText] = useState(value ?? '');
  const [applySoon] = useState(() => debounce((typed) => onChange('about', cleanQuery(typed).query), TYPING_PAUSE_MS));
  useEffect(() => () => void applySoon.flush(), [applySoon]);

  const { query: subject, error } = cleanQuery(text);
  const refusal = error && error !== 'empty' && t(`errors.${error}`, { max: MAX_QUERY_LENGTH });
  const unknown = isUnknown && subject === value && t('filters.unknownSubject', { subject });

  function change(typed) {
    setText(typed);
    applySoon(typed);
  }

  return (
    <>
      <TextField
        label={t('filters.aboutField')}
        value={text}
        error={refusal || unknown}
        onChangeText={change}
        onClear={() => change('')}
        onBlur={applySoon.flush}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="small" tone="muted">
        {t('filters.aboutHint')}
      </Text>
    </>
  );
});

export const ChoiceFilter = memo(function ChoiceFilter({ name, value = null, onChange }) {
  const { t } = useTranslation('search');
  const options = CHOICES[name].map((choice) => {
    const label = filterTitle(t, name, choice);
    return { value: choice, label, title: SHORT_TITLES[name]?.(choice) ?? label };
  });
  return (
    <ChoiceGroup
      label={t(`filters.${name}`)}
      value={value}
      options={[{ value: null, title: t('filters.any') }, ...options]}
      onChange={(choice) => onChange(name, choice)}
    />
  );
});

export const KindsFilter = memo(function KindsFilter({ kinds = [], onChange }) {
  const { t } = useTranslation('search');
  const toggled = (kind) => RHYME_KINDS.filter((each) => kinds.includes(each) !== (each === kind));
  return (
    <View role="group" aria-label={t('filters.kinds')} style={styles.kinds}>
      {RHYME_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="checkbox"
          aria-checked={kinds.includes(kind)}
          isSelected={kinds.includes(kind)}
          title={t(`kinds.${kind}`)}
          onPress={() => onChange('kinds', toggled(kind))}
        />
      ))}
    </View>
  );
});

export const SwitchFilter = memo(function SwitchFilter({ name, isOn = false, onChange }) {
  const { t } = useTranslation('search');
  return <SwitchRow label={t(`filters.${name}`)} isOn={isOn} onChange={(next) => onChange(name, next)} />;
});

const styles = StyleSheet.create({ kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
