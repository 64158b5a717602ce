import { createContext, memo, useContext, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsFavourite } from '../../api/store/favourites.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { useStableCallback } from '../ui/use-stable-callback';
import { marginWidthAt } from './result-lines';

const RowContext = createContext(null);

const useIsFavourite = ({ word, type }) => useSelector((state) => selectIsFavourite(state, word, type));

/**
 * One word: its syllable count in the margin, the word, its star, and a button that searches it.
 * Buttons cost far more to draw than text, so a new row shows and acts at once, and their spoken labels follow.
 */
export function ResultCell({ row, scale, actions }) {
  const act = useStableCallback((name) => actions[name]?.(row));
  return (
    <RowContext value={row}>
      <Buttons row={useDeferredValue(row)} scale={scale} actions={actions} act={act} />
    </RowContext>
  );
}

const Buttons = memo(function Buttons({ row, scale, actions, act }) {
  const styles = useStyles();
  const isFavourite = useIsFavourite(row);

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
        <Margin scale={scale} />
        <Word />
      </Pressable>
      <IconButton icon="search" size={15} label={actions.describeSearch(row)} onPress={() => act('search')} />
    </>
  );
});

const Margin = memo(function Margin({ scale }) {
  const styles = useStyles();
  return (
    <View style={[styles.margin, { width: marginWidthAt(scale) }]}>
      <SyllableCount />
    </View>
  );
});

function SyllableCount() {
  return (
    <Text variant="caption" tone="muted">
      {useContext(RowContext).syllables}
    </Text>
  );
}

function Word() {
  const styles = useStyles();
  const row = useContext(RowContext);
  return (
    <>
      <Text variant="word" style={styles.word}>
        {row.isUnchecked ? `${row.word} ?` : row.word}
      </Text>
      {useIsFavourite(row) && <Icon name="star" size={12} tone="accent" style={styles.star} />}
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
