import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pathOf } from '../../api/store/draft/draft.js';
import { createDraft } from '../../api/store/drafts.js';
import { selectIsEntitlementKnown } from '../../api/store/entitlement.js';
import { usePlan } from '../data/use-plan';
import { useRecoveryCopies } from './drafts-provider';

/** Where the "New draft" shortcut leads. It gives way to the editor, or to the Workspace if Pro has ended. */
export function NewDraftScreen() {
  const dispatch = useDispatch();
  const { canEditDrafts } = usePlan();
  const isRecovered = useRecoveryCopies() !== null;
  const isReady = useSelector(selectIsEntitlementKnown) && isRecovered;

  useEffect(() => {
    if (!isReady) return;
    if (canEditDrafts) router.replace(pathOf(dispatch(createDraft())));
    else router.dismissTo('/workspace');
  }, [isReady, canEditDrafts, dispatch]);

  return null;
}
