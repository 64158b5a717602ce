import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListHeading } from '../saved/list-heading';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { SwipeToRemove } from './swipe-to-remove';

export const FavouriteRow = memo(function FavouriteRow({ favourite, startsSource, onOpen, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('favourites');
  const { word, fromQuery } = favourite;
  const type = t(`common:types.${favourite.type}`);
  const origin = fromQuery ? t('origin', { type, query: fromQuery }) : type;
  const remove = useCallback(() => onRemove(favourite), [favourite, onRemove]);

  return (
    <>
      {startsSource && fromQuery !== '' && <ListHeading>{t('sourceHeading', { query: fromQuery })}</ListHeading>}
      <SwipeToRemove id={favourite.id} onRemove={remove}>
        {(isSwiping) => (
          <View style={styles.row}>
            <Pressable
              testID="favourite"
              label={`${word}, ${origin}`}
              onPress={() => isSwiping || onOpen(favourite)}
              style={styles.words}
            >
              <Text variant="word">{word}</Text>
              <Text variant="small" tone="muted">
                {origin}
              </Text>
            </Pressable>
            <IconButton
              icon="close"
              size={18}
              label={t('remove', { word, type })}
              onPress={() => isSwiping || remove()}
            />
          </View>
        )}
      </SwipeToRemove>
    </>
  );
});

const useStyles = createStyles(({ colours }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  words: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
}));
