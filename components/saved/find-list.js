import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SPACE, TARGET } from '../theme/tokens';
import { List } from '../ui/list';
import { FindField } from './find-field';

// On the web any scroll counts as a drag, so going back to the top would end the typing.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

// When a record moves to the top, the list then keeps the heights that it measured, and so its place. A keystroke of
// find also refills the mounted rows, which is far quicker than mounting others.
const keyOfPlace = (_item, index) => String(index);

// A browser reports a list that another screen has just covered as empty and scrolled to its top.
const renderScroller = ({ onScroll, ...props }) => (
  <ScrollView {...props} onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)} />
);

/** A find field over a list, which goes back to its top as the text changes. With no `findLabel` there is no field. */
export function FindList({ findLabel, findText, onFind, ...list }) {
  const listRef = useRef(null);

  function find(text) {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    onFind(text);
  }

  return (
    <>
      {findLabel && <FindField label={findLabel} value={findText} onChange={find} style={styles.field} />}
      <List
        ref={listRef}
        keyExtractor={keyOfPlace}
        renderScrollComponent={renderScroller}
        keyboardDismissMode={DISMISS_KEYBOARD}
        contentContainerStyle={styles.rows}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs },
  // Room to scroll the last row clear of the Undo toast.
  rows: { paddingBottom: TARGET + SPACE.xl },
});
