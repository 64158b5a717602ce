import { router, useIsFocused } from 'expo-router';
import maxBy from 'lodash/maxBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createDraftFinder, selectListedDrafts } from '../../api/store/browse.js';
import { editTimeOf, pathOf } from '../../api/store/draft/draft.js';
import { createDraft } from '../../api/store/drafts.js';
import { selectIsEntitlementKnown } from '../../api/store/entitlement.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { DamagedDrafts } from '../backup/damaged-drafts';
import { useCalendar } from '../i18n/use-calendar';
import { usePlan } from '../data/use-plan';
import { useStorage } from '../data/store-provider';
import { FindList } from '../saved/find-list';
import { useWhenAdded } from '../saved/use-when-added';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { BackupNote } from './backup-note';
import { DraftRow } from './draft-row';
import { UpgradePanel } from './upgrade-panel';

// Drafts are read in no useful order, so the list waits for all of them and never reshuffles.
const selectLoadedDrafts = (state) =>
  selectIsEntitlementKnown(state) && selectLoadStatus(state, 'drafts') !== 'loading' ? selectListedDrafts(state) : null;

export function WorkspaceScreen() {
  const { t } = useTranslation('workspace');
  const dispatch = useDispatch();
  const { canEditDrafts } = usePlan();
  const isFocused = useIsFocused();
  // The list lies still beneath the editor, where redrawing it at each save would only slow the typing.
  const listed = useSelector(selectLoadedDrafts, (shown, next) => shown === next || (shown !== null && !isFocused));

  const newButton = canEditDrafts && (
    <Button
      kind="primary"
      icon="add"
      title={t('new')}
      label={t('newDraft')}
      onPress={() => router.navigate(pathOf(dispatch(createDraft())))}
      style={styles.new}
    />
  );
  return (
    <Screen title={t('common:tabs.workspace')} actions={newButton}>
      {listed ? <DraftList listed={listed} isReadOnly={!canEditDrafts} /> : <EmptyState title={t('loading')} />}
    </Screen>
  );
}

function DraftList({ listed, isReadOnly }) {
  const { t } = useTranslation('workspace');
  const storage = useStorage();
  const calendar = useCalendar();
  const isIncomplete = useSelector((state) => selectLoadStatus(state, 'drafts') === 'failed');
  const hasDrafts = listed.length > 0;
  const [findText, setFindText] = useState('');
  const find = useMemo(() => createDraftFinder(listed), [listed]);
  const shown = useMemo(() => find(findText), [find, findText]);
  const newest = useMemo(() => maxBy(listed, editTimeOf), [listed]);
  useWhenAdded(newest && editTimeOf(newest), () => shown.includes(newest) || setFindText(''));

  const welcome =
    !isReadOnly && !isIncomplete ? <EmptyState title={t('empty.title')} message={t('empty.message')} /> : null;

  return (
    <>
      <FindList
        testID="drafts"
        findLabel={hasDrafts && t('find')}
        findText={findText}
        onFind={setFindText}
        data={shown}
        renderItem={({ item }) => <DraftRow draft={item} calendar={calendar} />}
        ListHeaderComponent={
          <>
            {isReadOnly && <UpgradePanel isLapsed={hasDrafts} />}
            {(hasDrafts || !isReadOnly) && <BackupNote />}
            <DamagedDrafts />
          </>
        }
        ListEmptyComponent={
          hasDrafts ? <EmptyState title={t('noMatch.title')} message={t('history:noMatch.message')} /> : welcome
        }
      />
      {isIncomplete && (
        <Notice isError message={t('incomplete')} action={{ title: t('common:retry'), onPress: storage.load }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ new: { marginHorizontal: SPACE.sm } });
