import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isDraftId } from '../../api/store/draft/draft.js';
import { restoreDraft } from '../../api/store/drafts.js';
import { selectIsEntitlementKnown } from '../../api/store/entitlement.js';
import { usePlan } from '../data/use-plan';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { goBack, Screen } from '../ui/screen';
import { useToast, useUndo } from '../ui/toast';
import { useStableCallback } from '../ui/use-stable-callback';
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
  const dispatch = useDispatch();
  const showToast = useToast();
  const { offer } = useUndo();
  const { canEditDrafts } = usePlan();
  const isPlanKnown = useSelector(selectIsEntitlementKnown);
  const arrival = useArrival();
  const deletedHere = useRef(undefined);

  const offerUndo = useStableCallback((draft, message = t('emptied')) =>
    offer({ key: `draft ${id}`, message, undo: () => dispatch(restoreDraft(draft)) }),
  );
  const { opened, status, retry } = useOpenDraft(id, copies, offerUndo);

  useEffect(() => {
    if (status !== 'deleted') return;
    router.dismissTo('/workspace');
    if (deletedHere.current) offerUndo(deletedHere.current, t('deleted'));
    else showToast({ message: t('deleted'), icon: 'trash-outline' });
  }, [status, offerUndo, showToast, t]);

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
  if (!canEditDrafts) return <ReadOnlyDraft opened={opened} />;
  // Each arrival starts the editor afresh, at the line last edited.
  return <Editor key={arrival} id={id} opened={opened} onDelete={() => (deletedHere.current = opened.remove())} />;
}

function BlankPage({ children }) {
  const { t } = useTranslation('workspace');
  return (
    <Screen title={t('draft')} isTitleHidden onBack={goBack}>
      {children}
    </Screen>
  );
}
