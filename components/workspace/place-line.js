import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/theme-context';
import { SPACE, TARGET } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const BLANK = '\u00A0'.repeat(10);

/** Quotes the writer's line with a blank where a word of `type` will go, or with the word that it will replace. */
export function PlaceLine({ pen, type, onUndo }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  // As text, so that a key which changes nothing here draws nothing.
  const place = JSON.parse(useSyncExternalStore(pen.subscribe, () => JSON.stringify(pen.describe(type))));
  const { before, replaced, after } = place;
  const canUndo = useSyncExternalStore(pen.subscribe, pen.canUndo);

  return (
    <View style={styles.line}>
      <Text testID="place" variant="small" tone="muted" style={styles.words}>
        {t(replaced ? 'lookUp.place.replaces' : 'lookUp.place.goes')}
        {'  '}
        <Text variant="quote" tone="muted" lang="en">
          {before && `${before}\u00A0`}
          <Text variant="quote" tone="accent" style={replaced ? styles.replaced : styles.blank}>
            {replaced || BLANK}
          </Text>
          {/^[\p{L}\p{N}]/u.test(after) ? ` ${after}` : after}
        </Text>
      </Text>
      {canUndo && <IconButton icon="arrow-undo-outline" tone="accent" label={t('lookUp.undo')} onPress={onUndo} />}
    </View>
  );
}

const useStyles = createStyles(({ colours, type }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  words: { flex: 1, lineHeight: type.quote.lineHeight },
  blank: { textDecorationLine: 'underline', backgroundColor: colours.tint },
  replaced: { textDecorationLine: 'line-through', backgroundColor: colours.tint },
}));
