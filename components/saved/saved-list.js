import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLoadStatus } from '../../api/store/status.js';
import { useStorage } from '../data/store-provider';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { FindList } from './find-list';

/**
 * The body of History and Favourites: a find field over a list, or the reason that there is none. `name` is both the
 * collection's and the namespace of its text. `isEmpty` is about the whole collection, whatever `data` is narrowed to.
 */
export function SavedList({ name, isEmpty, ...list }) {
  const { t } = useTranslation(name);
  const storage = useStorage();
  const status = useSelector((state) => selectLoadStatus(state, name));

  if (status === 'loading') return <EmptyState title={t('loading')} />;
  if (status === 'loaded' && isEmpty) return <EmptyState title={t('empty.title')} message={t('empty.message')} />;

  return (
    <>
      {status === 'failed' && (
        <Notice isError message={t('loadFailed')} action={{ title: t('common:retry'), onPress: storage.load }} />
      )}
      {!isEmpty && (
        <FindList
          testID={name}
          findLabel={t('find')}
          ListEmptyComponent={<EmptyState title={t('noMatch.title')} message={t('noMatch.message')} />}
          {...list}
        />
      )}
    </>
  );
}
