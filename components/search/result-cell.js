import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { IN_ENGLISH } from '../results/rows';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { marginWidthAt, textOf } from './lay-out-lines';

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
        {isFavourite && <Icon name="star" size={12} tone="accent" style={styles.star} />}
      </Pressable>
      <IconButton icon="search" size={15} label={actions.searchLabelOf(row)} onPress={() => actions.search(row)} />
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  margin: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colours.margin,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  word: { flexShrink: 1, marginLeft: SPACE.sm, paddingTop: 3 },
  star: { marginLeft: SPACE.xs },
}));
