import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { pathOf } from '../../api/store/draft/draft.js';
import { createDraft, drafts } from '../../api/store/drafts.js';
import { selectIsEntitlementKnown } from '../../api/store/entitlement.js';
import { selectLoadStatus } from '../../api/store/status.js';
import { useCalendar } from '../i18n/use-calendar';
import { usePlan } from '../data/use-plan';
import { useStorage } from '../data/store-provider';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { BackupNote } from './backup-note';
import { DraftRow } from './draft-row';
import { UpgradePanel } from './upgrade-panel';

// Drafts are read in no useful order, so the list waits for all of them and never reshuffles.
const selectListedDrafts = (state) =>
  selectIsEntitlementKnown(state) && selectLoadStatus(state, 'drafts') !== 'loading' ? drafts.selectAll(state) : null;

export function WorkspaceScreen() {
  const { t } = useTranslation('workspace');
  const dispatch = useDispatch();
  const { canEditDrafts } = usePlan();
  const listed = useSelector(selectListedDrafts);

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
  const showsWelcome = !isReadOnly && !isIncomplete;

  return (
    <>
      <List
        data={listed}
        renderItem={({ item }) => <DraftRow draft={item} calendar={calendar} />}
        ListHeaderComponent={
          <>
            {isReadOnly && <UpgradePanel isLapsed={hasDrafts} />}
            {(hasDrafts || !isReadOnly) && <BackupNote />}
          </>
        }
        ListEmptyComponent={showsWelcome ? <EmptyState title={t('empty.title')} message={t('empty.message')} /> : null}
      />
      {isIncomplete && (
        <Notice isError message={t('incomplete')} action={{ title: t('common:retry'), onPress: storage.load }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ new: { marginHorizontal: SPACE.sm } });
