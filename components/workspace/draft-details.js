import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FORMS } from '../../api/store/draft/draft.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';
import { TextField } from '../ui/text-field';
import { useDraftValue } from './use-open-draft';

/** The title and the form. With `shouldMakeRoom` they give way to the text, unless the title is being typed. */
export function DraftDetails({ opened, shouldMakeRoom, onEdit, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const title = useDraftValue(opened, (draft) => draft.title);
  const form = useDraftValue(opened, (draft) => draft.form);
  const [hasFocus, setHasFocus] = useState(false);

  function leaveTitle() {
    setHasFocus(false);
    opened.save();
  }

  if (shouldMakeRoom && !hasFocus) return null;
  return (
    <View style={styles.details}>
      <TextField
        label={t('title')}
        variant="subtitle"
        value={title}
        enterKeyHint="next"
        blurOnSubmit={false}
        autoComplete="off"
        onChangeText={(text) => onEdit('title', text)}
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

const useStyles = createStyles(({ colours }) => ({
  details: { gap: SPACE.xs, paddingBottom: SPACE.xs, borderBottomWidth: 1, borderColor: colours.rule },
  title: { marginHorizontal: SPACE.lg },
  forms: { flexWrap: 'nowrap' },
}));
