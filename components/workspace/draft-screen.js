import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isDraftId } from '../../api/store/draft/draft.js';
import { selectIsEntitlementKnown } from '../../api/store/entitlement.js';
import { usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { goBack, Screen } from '../ui/screen';
import { useToast } from '../ui/toast';
import { useRecoveryCopies } from './drafts-provider';
import { Editor } from './editor';
import { ReadOnlyDraft } from './read-only-draft';
import { useArrival } from './use-arrival';
import { useOpenDraft } from './use-open-draft';

/** Where the Workspace's rows, the home shortcuts and the drafts' links all lead. */
export function DraftScreen() {
  const { id } = useLocalSearchParams();
  const copies = useRecoveryCopies();
  if (!isDraftId(id)) return <MalformedLink />;
  return copies ? <Draft key={id} id={id} copies={copies} /> : <BlankPage />;
}

/** Leaves the writer where they were. */
export function MalformedLink() {
  useEffect(() => {
    goBack();
  }, []);
  return <BlankPage />;
}

function Draft({ id, copies }) {
  const { t } = useTranslation('workspace');
  const showToast = useToast();
  const { canEditDrafts } = usePlan();
  const isPlanKnown = useSelector(selectIsEntitlementKnown);
  const arrival = useArrival();
  const { opened, status, retry } = useOpenDraft(id, copies);

  useEffect(() => {
    if (status !== 'deleted') return;
    router.dismissTo('/workspace');
    showToast({ message: t('deleted'), icon: 'trash-outline' });
  }, [status, showToast, t]);

  if (status === 'failed') {
    return (
      <BlankPage>
        <EmptyState title={t('unreadable.title')} message={t('unreadable.message')}>
          <Button title={t('common:retry')} onPress={retry} />
        </EmptyState>
      </BlankPage>
    );
  }
  if (status !== 'open' || !isPlanKnown) return <BlankPage />;
  // Each arrival starts the editor afresh: no sheet or panel, and the caret at the end.
  return canEditDrafts ? <Editor key={arrival} opened={opened} /> : <ReadOnlyDraft opened={opened} />;
}

function BlankPage({ children }) {
  const { t } = useTranslation('workspace');
  return (
    <Screen title={t('draft')} isTitleHidden onBack={goBack}>
      {children}
    </Screen>
  );
}
