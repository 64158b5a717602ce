import { createContext, useContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createRecoveryCopies } from '../../api/device/recovery-copies';
import { recoverDrafts } from '../../api/drafts/recovery.js';
import { useShortcuts } from './use-shortcuts';

const RecoveryContext = createContext(null);

/** Where an editor keeps its recovery copy. It is null until those left by the last run have been applied. */
export const useRecoveryCopies = () => useContext(RecoveryContext);

/** The work on drafts that goes on whichever screen is open: recovery at launch, and the home shortcuts. */
export function DraftsProvider({ children }) {
  const dispatch = useDispatch();
  const [copies, setCopies] = useState(null);
  useShortcuts();

  useEffect(() => {
    const found = createRecoveryCopies();
    dispatch(recoverDrafts(found)).then(() => setCopies(found));
  }, [dispatch]);

  return <RecoveryContext value={copies}>{children}</RecoveryContext>;
}
