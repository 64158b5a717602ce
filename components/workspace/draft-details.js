import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitsLimit, FORMS } from '../../api/store/draft/draft.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';
import { TextField } from '../ui/text-field';
import { useLimitedText } from '../ui/use-limited-text';
import { useDraftValue } from './use-open-draft';

/** The title and the form. With `shouldMakeRoom` they give way to the text, unless the title is being typed. */
export function DraftDetails({ opened, shouldMakeRoom, onEdit, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const form = useDraftValue(opened, (draft) => draft.form);
  const [hasFocus, setHasFocus] = useState(false);

  function leaveTitle() {
    setHasFocus(false);
    opened.save();
  }

  if (shouldMakeRoom && !hasFocus) return null;
  return (
    <View style={styles.details}>
      <TitleField
        opened={opened}
        onEdit={onEdit}
        onFocus={() => setHasFocus(true)}
        onBlur={leaveTitle}
        onSubmitEditing={onDone}
        style={styles.title}
      />
      <ChipStrip>
        <ChoiceGroup
          label={t('form')}
          value={form}
          options={FORMS.map((value) => ({ value, title: t(`forms.${value}`) }))}
          onChange={(value) => onEdit('form', value)}
          style={styles.forms}
        />
      </ChipStrip>
    </View>
  );
}

function TitleField({ opened, onEdit, ...field }) {
  const { t } = useTranslation('workspace');
  const input = useRef(null);
  const text = useLimitedText(input, {
    value: useDraftValue(opened, (draft) => draft.title),
    fits: (typed) => fitsLimit('title', typed),
    write: (typed) => onEdit('title', typed),
  });
  return (
    <TextField
      ref={input}
      label={t('title')}
      variant="subtitle"
      enterKeyHint="next"
      blurOnSubmit={false}
      autoComplete="off"
      {...text}
      {...field}
    />
  );
}

const useStyles = createStyles(({ colours }) => ({
  details: { gap: SPACE.xs, paddingBottom: SPACE.xs, borderBottomWidth: 1, borderColor: colours.rule },
  title: { marginHorizontal: SPACE.lg },
  forms: { flexWrap: 'nowrap' },
}));
