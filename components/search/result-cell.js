import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { UNLAYERED } from '../ui/unlayered';
import { useStableCallback } from '../ui/use-stable-callback';
import { useLine } from './line-context';
import { marginWidthAt } from './result-lines';

/**
 * One word: its syllable count in the margin, the word, its star, and a button that searches it.
 * Buttons cost far more to draw than text, so a new row shows and acts at once, and their spoken labels follow.
 */
export function ResultCell({ column, scale, actions }) {
  const row = useLine().rows[column];
  const isFavourite = useSelector((state) => selectIsFavourite(state, row.word, row.type));
  const act = useStableCallback((name) => actions[name]?.(row));
  return <Buttons row={useDeferredValue(row)} {...{ column, isFavourite, scale, actions, act }} />;
}

const Buttons = memo(function Buttons({ row, column, isFavourite, scale, actions, act }) {
  const styles = useStyles();

  function openMenuInBrowser(event) {
    event.preventDefault();
    act('openMenu');
  }

  return (
    <>
      <Pressable
        label={actions.describe(row, isFavourite)}
        accessibilityActions={actions.list(isFavourite)}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        onPress={() => act('openDetail')}
        onLongPress={() => act('openMenu')}
        onContextMenu={openMenuInBrowser}
        style={styles.target}
      >
        <Face column={column} scale={scale} />
        {isFavourite && <Icon name="star" size={12} tone="accent" style={styles.star} />}
      </Pressable>
      <IconButton icon="search" size={15} label={actions.describeSearch(row)} onPress={() => act('search')} />
    </>
  );
});

const Face = memo(function Face({ column, scale }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.margin, { width: marginWidthAt(scale) }]}>
        <Text variant="caption" tone="muted">
          <SyllableCount column={column} />
        </Text>
      </View>
      <Text variant="word" style={styles.word}>
        <Word column={column} />
      </Text>
    </>
  );
});

function SyllableCount({ column }) {
  return useLine().rows[column].syllables;
}

function Word({ column }) {
  const { word, isUnchecked } = useLine().rows[column];
  return isUnchecked ? `${word} ?` : word;
}

const useStyles = createStyles(({ colours }) => ({
  margin: {
    ...UNLAYERED,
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
