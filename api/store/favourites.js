import { z } from 'zod';

import { RESULT_TYPES } from '../words/result-types.js';
import { defineCollection } from './define-collection.js';
import { selectIsEntitlementKnown, selectPlan } from './entitlement.js';
import { listTimeOf, stampAbove, stampFields } from './stamp.js';

const favouriteId = (word, type) => `${type}:${word}`;

export const favourites = defineCollection({
  name: 'favourites',
  schema: z.object({
    id: z.string(),
    word: z.string().min(1).max(200),
    type: z.enum(RESULT_TYPES),
    fromQuery: z.string().max(200),
    ...stampFields,
  }),
  timeOf: listTimeOf,
  pageCount: 128,
  pack: ({ createdAt, fromQuery, sortsAt }) => [createdAt, fromQuery, ...(sortsAt ? [sortsAt] : [])],
  unpack: (id, [createdAt, fromQuery, sortsAt]) => ({
    id,
    word: id.slice(id.indexOf(':') + 1),
    type: id.slice(0, id.indexOf(':')),
    fromQuery,
    createdAt,
    ...(sortsAt && { sortsAt }),
  }),
  // Starring a word that was saved all along changes nothing about it.
  resolveConflict: ({ theirs }) => [theirs],
  backup: {
    clean(favourite) {
      const word = favourite.word.normalize().trim().toLowerCase();
      const fromQuery = favourite.fromQuery.normalize().trim().toLowerCase();
      return word && { ...favourite, id: favouriteId(word, favourite.type), word, fromQuery };
    },
    merge: (imported, existing) => [existing ?? imported],
  },
});

export const selectIsFavourite = (state, word, type) =>
  favourites.selectById(state, favouriteId(word, type)) !== undefined;

export const selectFavouriteCount = (state) => favourites.selectAll(state).length;

// For the moment at launch in which the plan is unknown, a Pro writer must not be refused.
const hasRoom = (state) =>
  !selectIsEntitlementKnown(state) || selectFavouriteCount(state) < selectPlan(state).favourites;

/** Removes a favourite, and returns what `restoreFavourite` needs to undo that. */
export const removeFavourite = (favourite) => (dispatch, getState) => {
  const countBefore = selectFavouriteCount(getState());
  dispatch(favourites.changed({ remove: [favourite.id] }));
  return { favourite, countBefore };
};

/** Undoes a removal, even above Free's limit, unless another word has taken the place. Returns 'added' or 'limit'. */
export const restoreFavourite =
  ({ favourite, countBefore }) =>
  (dispatch, getState) => {
    if (favourites.selectById(getState(), favourite.id)) return 'added';
    if (selectFavouriteCount(getState()) >= countBefore && !hasRoom(getState())) return 'limit';
    dispatch(favourites.changed({ put: [favourite] }));
    return 'added';
  };

/** Returns 'added', 'removed', or 'limit' when the plan has no room and nothing was saved. */
export const toggleFavourite =
  ({ word, type, fromQuery }) =>
  (dispatch, getState) => {
    const id = favouriteId(word, type);
    const existing = favourites.selectById(getState(), id);
    if (existing) {
      dispatch(removeFavourite(existing));
      return 'removed';
    }
    if (!hasRoom(getState())) return 'limit';
    const stamp = stampAbove(favourites.selectAll(getState())[0]);
    dispatch(favourites.changed({ put: [{ id, word, type, fromQuery: fromQuery ?? '', ...stamp }] }));
    return 'added';
  };
