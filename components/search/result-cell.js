import { useSelector } from 'react-redux';
import { View } from 'react-native';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { MARGIN_WIDTH } from './result-lines';

/** One word: its syllable count in the margin, the word, its star, and a button that searches it. */
export function ResultCell({ row, columns, scale, actions }) {
  const styles = useStyles();
  const isFavourite = useSelector((state) => selectIsFavourite(state, row.word, row.type));

  function openMenuInBrowser(event) {
    event.preventDefault();
    actions.openMenu(row);
  }

  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Pressable
        label={actions.describe(row, isFavourite)}
        accessibilityActions={actions.list(isFavourite)}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.(row)}
        onPress={() => actions.openDetail(row)}
        onLongPress={() => actions.openMenu(row)}
        onContextMenu={openMenuInBrowser}
        style={styles.target}
      >
        <View style={[styles.margin, { width: MARGIN_WIDTH * Math.sqrt(scale) }]}>
          <Text variant="caption" tone="muted">
            {row.syllables}
          </Text>
        </View>
        <Text variant="word" lang="en" style={styles.word}>
          {row.isUnchecked ? `${row.word} ?` : row.word}
        </Text>
        {isFavourite && <Icon name="star" size={12} tone="accent" style={styles.star} />}
      </Pressable>
      <IconButton icon="search" size={15} label={actions.describeSearch(row)} onPress={() => actions.search(row)} />
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  cell: { flexDirection: 'row' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  margin: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACE.sm,
    borderRightWidth: 1,
    borderColor: colours.margin,
  },
  word: { flexShrink: 1, paddingTop: 3 },
  star: { marginLeft: SPACE.xs },
}));
