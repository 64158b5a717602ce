import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLoadStatus } from '../../api/store/status.js';
import { useStorage } from '../data/store-provider';
import { SPACE, TARGET } from '../theme/tokens';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { TextField } from '../ui/text-field';

// On the web any scroll counts as a drag, so going back to the top would end the typing.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

/**
 * The body of History and Favourites: a find field over a list, or the reason that there is none. `name` is both the
 * collection's and the namespace of its text. `isEmpty` is about the whole collection, whatever `data` is narrowed to.
 */
export function SavedList({ name, isEmpty, findText, onFind, ...list }) {
  const { t } = useTranslation(name);
  const storage = useStorage();
  const status = useSelector((state) => selectLoadStatus(state, name));
  const listRef = useRef(null);

  function find(text) {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    onFind(text);
  }

  if (status === 'loading') return <EmptyState title={t('loading')} />;
  if (status === 'loaded' && isEmpty) return <EmptyState title={t('empty.title')} message={t('empty.message')} />;

  return (
    <>
      {status === 'failed' && (
        <Notice isError message={t('loadFailed')} action={{ title: t('common:retry'), onPress: storage.load }} />
      )}
      {!isEmpty && (
        <>
          <TextField
            label={t('find')}
            icon="search"
            value={findText}
            onChangeText={find}
            onClear={() => find('')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            style={styles.field}
          />
          <List
            ref={listRef}
            testID={name}
            keyboardDismissMode={DISMISS_KEYBOARD}
            contentContainerStyle={styles.rows}
            ListEmptyComponent={<EmptyState title={t('noMatch.title')} message={t('noMatch.message')} />}
            {...list}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACE.lg, marginBottom: SPACE.xs },
  // Room to scroll the last row clear of the Undo toast.
  rows: { paddingBottom: TARGET + SPACE.xl },
});
