import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { filledLines } from '../../api/store/draft/lines.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { useDraftValue } from './use-open-draft';

/** The bar over the keyboard: the look-up action, the word last looked up, and a haiku's line count. */
export function LookUpBar({ opened, word, onLookUp, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  const lineCount = useDraftValue(opened, ({ form, body }) => (form === 'haiku' ? filledLines(body).length : null));

  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Button kind="plain" icon="search" title={t('lookUp.action')} onPress={onLookUp} />
        {word && (
          <Text variant="quote" level={2} numberOfLines={1} aria-label={t('lookUp.title', { word })}>
            {word}
          </Text>
        )}
        {Number.isInteger(lineCount) && (
          <Text variant="small" tone="muted" style={styles.count}>
            {t('lines', { count: lineCount })}
          </Text>
        )}
      </View>
      {word && <IconButton icon="close" size={22} label={t('lookUp.close')} onPress={onClose} />}
      {!word && hasKeyboard && (
        <IconButton icon="chevron-down" size={22} label={t('hideKeyboard')} onPress={Keyboard.dismiss} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  count: { marginLeft: 'auto', paddingHorizontal: SPACE.sm },
}));
