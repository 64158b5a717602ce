import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { spellingOf } from '../../api/store/browse.js';
import { titleOf } from '../../api/store/draft/draft.js';
import { drafts } from '../../api/store/drafts.js';
import { ListHeading } from '../saved/list-heading';
import { MarkedLine } from '../saved/marked-line';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { SwipeToRemove } from './swipe-to-remove';

const selectTitles = (state, draftIds = []) =>
  draftIds
    .map((id) => drafts.selectById(state, id))
    .map((draft) => draft && titleOf(draft))
    .filter(Boolean)
    .join(' · ');

export const FavouriteRow = memo(function FavouriteRow({ favourite, heading, namesDrafts, onOpen, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('favourites');
  const { fromQuery, note, draftIds } = favourite;
  const word = spellingOf(favourite);
  const titles = useSelector((state) => namesDrafts && selectTitles(state, draftIds));
  const type = t(`common:types.${favourite.type}`);
  const origin = fromQuery ? t('origin', { type, query: fromQuery }) : type;
  const remove = useCallback(() => onRemove(favourite), [favourite, onRemove]);

  return (
    <>
      {heading && <ListHeading>{heading}</ListHeading>}
      <SwipeToRemove id={favourite.id} onRemove={remove}>
        {(isSwiping) => (
          <View style={styles.row}>
            <Pressable
              testID="favourite"
              label={[word, origin, note, titles && t('filing.filed', { titles })].filter(Boolean).join(', ')}
              onPress={() => isSwiping || onOpen(favourite)}
              style={styles.words}
            >
              <Text variant="word" lang="en">
                {word}
              </Text>
              <Text variant="small" tone="muted">
                {origin}
              </Text>
              {note && <Text variant="quote">{note}</Text>}
              {titles ? <MarkedLine icon="create-outline">{titles}</MarkedLine> : null}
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
