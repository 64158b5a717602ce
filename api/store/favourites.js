import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { z } from 'zod';

import { RESULT_TYPES } from '../words/result-types.js';
import { detail, readingSchema, shortText, withoutBlanks } from './choices.js';
import { defineCollection } from './define-collection.js';
import { selectIsEntitlementKnown, selectPlan } from './entitlement.js';
import { listTimeOf, stampAbove, stampFields } from './stamp.js';

/** The most characters that can be typed in a note. One that joins two devices' notes may be longer. */
export const MAX_NOTE_LENGTH = 140;

const NOTE_JOINT = ' / ';

// What Word Detail needs to show the same word again.
const shownAsSchema = z.object({
  display: detail(shortText),
  variant: detail(z.int().nonnegative()),
  reading: readingSchema,
  sense: detail(shortText),
  partOfSpeech: detail(shortText),
  kind: detail(shortText),
});

export const favouriteId = ({ word, type }) => `${type}:${word}`;

/** `favourite` with another note or other drafts. Neither is stored when it is empty. */
export function amend(favourite, changes) {
  const { note, draftIds, ...rest } = { ...favourite, ...changes };
  return { ...rest, ...(note && { note }), ...(draftIds?.length > 0 && { draftIds }) };
}

function joinNotes(ours = '', theirs = '') {
  const lacking = theirs.split(NOTE_JOINT).filter((part) => !ours.includes(part));
  if (lacking.length === 0) return ours;
  return theirs.includes(ours) ? theirs : [ours, ...lacking].join(NOTE_JOINT);
}

/** `kept` with what was changed in `other` since `base`. With no `base`, it holds the notes and drafts of both. */
function mergeFavourites(kept, other, base = {}) {
  const unfiled = without(base.draftIds, ...(other.draftIds ?? []));
  const filed = without(other.draftIds, ...(base.draftIds ?? []));
  const draftIds = union(without(kept.draftIds, ...unfiled), filed);
  const changedNotes = [kept.note, other.note].filter((note) => note !== base.note);
  const note = changedNotes.length > 0 ? joinNotes(...changedNotes) : kept.note;
  const isSame = note === kept.note && String(draftIds) === String(kept.draftIds ?? []);
  return isSame ? kept : amend(kept, { note, draftIds });
}

/** `draftIds` may name a deleted draft, whose words are then back under it if the deletion is undone. */
export const favourites = defineCollection({
  name: 'favourites',
  schema: z.object({
    id: z.string(),
    word: shortText,
    type: z.enum(RESULT_TYPES),
    fromQuery: z.string().max(200),
    ...shownAsSchema.shape,
    draftIds: z.array(shortText).optional(),
    note: z.string().optional(),
    ...stampFields,
  }),
  timeOf: listTimeOf,
  pageCount: 128,
  pack({ id, word, type, createdAt, fromQuery, sortsAt, ...rest }) {
    const details = withoutBlanks(rest);
    return [createdAt, fromQuery, ...(details ? [sortsAt ?? null, details] : sortsAt ? [sortsAt] : [])];
  },
  unpack: (id, [createdAt, fromQuery, sortsAt, details]) => ({
    ...details,
    id,
    word: id.slice(id.indexOf(':') + 1),
    type: id.slice(0, id.indexOf(':')),
    fromQuery,
    createdAt,
    ...(sortsAt && { sortsAt }),
  }),
  // Starring a word that was saved all along leaves its date and its origin as they were.
  resolveConflict: ({ base, ours, theirs }) => [mergeFavourites(theirs, ours, base ?? undefined)],
  backup: {
    clean(favourite) {
      const word = favourite.word.normalize().trim().toLowerCase();
      const fromQuery = favourite.fromQuery.normalize().trim().toLowerCase();
      return word && amend(favourite, { id: favouriteId({ ...favourite, word }), word, fromQuery });
    },
    merge: (imported, existing) => [existing ? mergeFavourites(existing, imported) : imported],
  },
});

export const selectFavourite = (state, row) => favourites.selectById(state, favouriteId(row));

export const selectIsFavourite = (state, word, type) => selectFavourite(state, { word, type }) !== undefined;

export const selectFavouriteCount = (state) => favourites.selectAll(state).length;

// For the moment at launch in which the plan is unknown, a Pro writer must not be refused.
export const selectHasRoomForFavourite = (state) =>
  !selectIsEntitlementKnown(state) || selectFavouriteCount(state) < selectPlan(state).favourites;

const save = (favourite) => favourites.changed({ put: [favourite] });

const SLIP_MS = 10 * 60 * 1000;

const UNSTARRED = 'favourites/unstarred';

/** The removals of the last few minutes, in memory only. Starring one of those words again undoes the slip. */
export const unstarredReducer = (removals = [], { type, payload }) =>
  type === UNSTARRED ? [payload, ...removals.filter(({ at }) => payload.at - at < SLIP_MS)] : removals;

const selectSlip = (state, id) =>
  state.unstarred?.find(({ favourite, at }) => favourite.id === id && Date.now() - at < SLIP_MS);

/** Removes a favourite, and returns what `restoreFavourite` needs to undo that. */
export const removeFavourite = (favourite) => (dispatch, getState) => {
  const removal = { favourite, countBefore: selectFavouriteCount(getState()), at: Date.now() };
  dispatch(favourites.changed({ remove: [favourite.id] }));
  dispatch({ type: UNSTARRED, payload: removal });
  return removal;
};

/** Undoes a removal, even above Free's limit, unless another word has taken the place. Returns 'added' or 'limit'. */
export const restoreFavourite =
  ({ favourite, countBefore }) =>
  (dispatch, getState) => {
    if (favourites.selectById(getState(), favourite.id)) return 'added';
    if (selectFavouriteCount(getState()) >= countBefore && !selectHasRoomForFavourite(getState())) return 'limit';
    dispatch(save(favourite));
    return 'added';
  };

/** Files a starred word under a draft, or takes it out. */
export const fileFavourite = (row, draftId, isFiled) => (dispatch, getState) => {
  const favourite = selectFavourite(getState(), row);
  if (!favourite || Boolean(favourite.draftIds?.includes(draftId)) === isFiled) return;
  const draftIds = isFiled ? union(favourite.draftIds, [draftId]) : without(favourite.draftIds, draftId);
  dispatch(save(amend(favourite, { draftIds })));
};

export const noteFavourite = (row, text) => (dispatch, getState) => {
  const favourite = selectFavourite(getState(), row);
  const note = text.replace(/\s+/g, ' ').trim();
  if (favourite && note !== (favourite.note ?? '')) dispatch(save(amend(favourite, { note })));
};

const createFavourite = (row) => (dispatch, getState) => {
  if (!selectHasRoomForFavourite(getState())) return 'limit';
  const { word, type, fromQuery } = row;
  const shownAs = withoutBlanks(shownAsSchema.parse(row));
  const stamp = stampAbove(favourites.selectAll(getState())[0]);
  dispatch(save({ id: favouriteId(row), word, type, fromQuery: fromQuery ?? '', ...shownAs, ...stamp }));
  return 'added';
};

/**
 * Stars a result row, which has `fromQuery` and may have a `draftId` to be filed under. Returns 'added', or 'limit'
 * when the plan has no room and nothing was saved.
 */
export const addFavourite = (row) => (dispatch, getState) => {
  if (!selectFavourite(getState(), row)) {
    const slip = selectSlip(getState(), favouriteId(row));
    if (dispatch(slip ? restoreFavourite(slip) : createFavourite(row)) === 'limit') return 'limit';
  }
  if (row.draftId) dispatch(fileFavourite(row, row.draftId, true));
  return 'added';
};
