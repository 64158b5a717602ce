import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { filledLines } from '../../api/store/draft/lines.js';
import { createStyles } from '../theme/theme-context';
import { SPACE, TARGET } from '../theme/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { useDraftValue } from './use-open-draft';

/** The bar over the keyboard: the panel's controls, the word last looked up, and a haiku's line count. */
export function LookUpBar({ opened, panel, onLookUp, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  const lineCount = useDraftValue(opened, ({ form, body }) => (form === 'haiku' ? filledLines(body).length : null));
  const word = panel.view === 'results' && panel.lookUp.query;
  const isStarredShown = panel.view === 'starred';

  return (
    <View style={styles.bar}>
      <Button kind="plain" icon="search" title={t('lookUp.action')} onPress={onLookUp} style={styles.action} />
      <IconButton
        icon={isStarredShown ? 'star' : 'star-outline'}
        tone="accent"
        label={t('starred.title')}
        aria-expanded={isStarredShown}
        onPress={panel.toggleStarred}
      />
      <View style={styles.words}>
        {word && (
          <Text
            variant="quote"
            level={2}
            lang="en"
            numberOfLines={1}
            style={styles.atEnd}
            aria-label={t('lookUp.title', { word })}
          >
            {word}
          </Text>
        )}
        {Number.isInteger(lineCount) && (
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.atEnd}>
            {t('lines', { count: lineCount })}
          </Text>
        )}
      </View>
      {panel.view && <IconButton icon="close" size={22} label={t('lookUp.close')} onPress={onClose} />}
      {!panel.view && hasKeyboard && (
        <IconButton icon="chevron-down" size={22} label={t('hideKeyboard')} onPress={Keyboard.dismiss} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  action: { flexShrink: 1 },
  words: { flex: 1, minWidth: TARGET, paddingHorizontal: SPACE.sm },
  atEnd: { textAlign: 'right' },
}));
