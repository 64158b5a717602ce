// Outside History itself, these are the places that would still tell what was searched or opened.

export const forgetSearch =
  (query) =>
  (dispatch, getState, { caches }) =>
    Promise.all(Object.values(caches).map((cache) => cache.forget(query)));

export const forgetAllSearches =
  () =>
  (dispatch, getState, { caches, persistence }) =>
    Promise.all([...Object.values(caches).map((cache) => cache.clear()), persistence.dropSetAside('history')]);
