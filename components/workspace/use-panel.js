import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectStarredByDraft } from '../../api/store/browse.js';
import { recordSearch } from '../../api/store/history.js';

/**
 * What the editor's panel shows: its `view` is 'results' for `lookUp`, 'starred' or null. A draft that has words filed
 * under it opens with those.
 */
export function usePanel(draftId) {
  const dispatch = useDispatch();
  const hasWords = useSelector((state) => selectStarredByDraft(state).has(draftId));
  const [lookUp, setLookUp] = useState(null);
  // Undefined until there is a reason to choose, since the favourites may be read after the draft.
  const [view, setView] = useState(undefined);
  if (view === undefined && hasWords) setView('starred');

  return {
    view: view ?? null,
    lookUp,

    search(query) {
      dispatch(recordSearch({ query }));
      setLookUp({ query, id: uniqueId() });
      setView('results');
    },

    toggleStarred: () => setView(view === 'starred' ? lookUp && 'results' : 'starred'),

    close() {
      setLookUp(null);
      setView(null);
    },
  };
}
