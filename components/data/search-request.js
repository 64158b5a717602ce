import { router } from 'expo-router';
import { createContext, useCallback, useContext, useState } from 'react';
import { useDispatch } from 'react-redux';
import { cleanQuery } from '../../api/text/clean-query.js';
import { recordSearch } from '../../api/store/history.js';

const RequestContext = createContext(null);
const SubmitContext = createContext(null);

/** The search on the Search tab: `{ query, runId }`, and `{ text, error }` for what was last submitted. */
export const useSearchRequest = () => useContext(RequestContext);

/** Searches from within the Search tab. */
export const useSubmitSearch = () => useContext(SubmitContext);

/** Searches from anywhere, and goes to the Search tab. */
export function useRunSearch() {
  const submit = useSubmitSearch();
  return useCallback(
    (text) => {
      submit(text);
      router.navigate('/');
    },
    [submit],
  );
}

export function SearchRequestProvider({ children }) {
  const dispatch = useDispatch();
  const [request, setRequest] = useState({ query: null, runId: 0, text: '', error: null });

  const submit = useCallback(
    (text) => {
      const { query, error } = cleanQuery(text);
      setRequest((last) => (error ? { ...last, text, error } : { query, runId: last.runId + 1, text: query }));
      // Saved before any result exists, so that a search is kept even if the app closes at once.
      if (!error) dispatch(recordSearch({ query }));
    },
    [dispatch],
  );

  return (
    <SubmitContext value={submit}>
      <RequestContext value={request}>{children}</RequestContext>
    </SubmitContext>
  );
}
