import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { otherAccentThan, useAccent } from '../data/use-accent';
import { IN_ENGLISH } from '../results/rows';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { marginWidthAt, textOf, WORD_LEADING } from './lay-out-lines';

const STAR_SIZE = 12;
const STAR_GAP = 3;

/** One word: its syllable count in the margin, the word, its star, and a button that searches it. */
export function ResultCell({ row, scale, actions }) {
  const styles = useStyles();
  const isFavourite = useSelector((state) => selectIsFavourite(state, row.word, row.type));

  function openMenuInBrowser(event) {
    event.preventDefault();
    actions.openMenu(row);
  }

  return (
    <>
      <Pressable
        {...IN_ENGLISH}
        label={actions.labelOf(row, isFavourite)}
        accessibilityActions={actions.list(isFavourite)}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.(row)}
        onPress={() => actions.openDetail(row)}
        onLongPress={() => actions.openMenu(row)}
        onContextMenu={openMenuInBrowser}
        style={styles.target}
      >
        <View style={[styles.margin, { width: marginWidthAt(scale) }]}>
          <Text variant="caption" tone="muted">
            {row.syllables}
          </Text>
        </View>
        <Text variant="word" style={styles.word}>
          {textOf(row)}
        </Text>
        {row.kind === 'otherAccent' && <OtherAccentTag />}
        {isFavourite && <Icon name="star" size={STAR_SIZE} tone="accent" style={styles.star} />}
      </Pressable>
      <IconButton icon="search" size={15} label={actions.searchLabelOf(row)} onPress={() => actions.search(row)} />
    </>
  );
}

/** Names the accent in which a near rhyme would be a perfect one. */
function OtherAccentTag() {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const [accent] = useAccent();
  return (
    <Text variant="caption" tone="muted" style={styles.tag}>
      {t(`accent.${otherAccentThan(accent)}.title`)}
    </Text>
  );
}

const useStyles = createStyles(({ colours, type }) => ({
  margin: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colours.margin,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  word: { flexShrink: 1, marginLeft: SPACE.sm, paddingTop: 3, lineHeight: type.word.fontSize * WORD_LEADING },
  tag: { marginLeft: SPACE.xs },
  // It may overhang the search button's empty edge, so that starring a word never wraps it.
  star: { marginLeft: STAR_GAP, marginRight: -STAR_GAP - STAR_SIZE },
}));
