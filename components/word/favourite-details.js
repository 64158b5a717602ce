import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_NOTE_LENGTH, noteFavourite, selectFavourite } from '../../api/store/favourites.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { TextField } from '../ui/text-field';
import { useLimitedText } from '../ui/use-limited-text';
import { DraftFiling } from './draft-filing';

const lengthOf = (text) => [...text].length;

/** A starred word's note, and the drafts that it is filed under. Any other word has neither. */
export function FavouriteDetails({ target }) {
  const styles = useStyles();
  const favourite = useSelector((state) => selectFavourite(state, target));
  if (!favourite) return null;
  return (
    <View key={favourite.id} style={styles.details}>
      <NoteField favourite={favourite} />
      <DraftFiling favourite={favourite} />
    </View>
  );
}

function NoteField({ favourite }) {
  const { t } = useTranslation('favourites');
  const dispatch = useDispatch();
  const [text, setText] = useState(favourite.note ?? '');
  const [isRefused, setIsRefused] = useState(false);
  const input = useRef(null);
  const fits = (typed) => lengthOf(typed) <= Math.max(MAX_NOTE_LENGTH, lengthOf(text));

  function write(typed) {
    setIsRefused(!fits(typed));
    if (!fits(typed)) return;
    setText(typed);
    dispatch(noteFavourite(favourite, typed));
  }
  const limited = useLimitedText(input, { value: text, fits, write });

  return (
    <TextField
      ref={input}
      label={t('note.label')}
      placeholder={t('note.hint')}
      variant="prose"
      {...limited}
      error={isRefused ? t('note.tooLong', { max: MAX_NOTE_LENGTH }) : undefined}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

const useStyles = createStyles(({ colours }) => ({
  details: { gap: SPACE.xs, paddingLeft: SPACE.md, borderLeftWidth: 1, borderColor: colours.margin },
}));
