import { createSelector, nanoid } from '@reduxjs/toolkit';
import pick from 'lodash/pick.js';

import { draftSchema, editTimeOf, makeBlankDraft } from './draft/draft.js';
import { firstFilledLine, withPlainBreaks } from './draft/lines.js';
import { mergeImported, mergeVersions } from './draft/versions.js';
import { defineCollection } from './define-collection.js';
import { selectPlan } from './entitlement.js';
import { stampAbove } from './stamp.js';

/** Listed by last edit. Each has a stored value of its own, so saving one never rewrites another. */
export const drafts = defineCollection({
  name: 'drafts',
  schema: draftSchema,
  timeOf: editTimeOf,
  resolveConflict: mergeVersions,
  backup: {
    clean({ caret, ...draft }) {
      const body = withPlainBreaks(draft.body);
      return { ...draft, body, ...(caret <= body.length && { caret: caret ?? undefined }) };
    },
    merge: (imported, existing, find) => mergeImported(imported, find),
  },
});

/** `draft` as just edited: first in the list, and no longer a mere copy. */
export function stampEdit({ sortsAt, copyOf, ...draft }, state) {
  const [newest] = drafts.selectAll(state);
  const { createdAt: updatedAt, ...order } = stampAbove(newest && { createdAt: editTimeOf(newest) });
  return { ...draft, updatedAt, ...order };
}

/** Adds an empty draft and returns its id. */
export const createDraft = () => (dispatch, getState) => {
  const draft = stampEdit(makeBlankDraft(nanoid()), getState());
  dispatch(drafts.changed({ put: [draft] }));
  return draft.id;
};

/** Undoes a deletion, with the draft's id, pin and place, or the emptying of its body. No newer text is dropped. */
export const restoreDraft = (draft) => (dispatch, getState) => {
  const find = (id) => drafts.selectById(getState(), id);
  const here = find(draft.id);
  let put = [draft];
  if (here && firstFilledLine(here.body)) put = mergeImported(draft, find);
  else if (here)
    put = [stampEdit({ ...here, title: here.title || draft.title, ...pick(draft, 'body', 'caret') }, getState())];
  dispatch(drafts.changed({ put }));
};

export const selectPinnedDrafts = createSelector([drafts.selectAll], (all) => all.filter(({ pinned }) => pinned));

/** The drafts that have a home shortcut: the most recently edited pinned ones, as many as the plan allows. */
export const selectShortcutDrafts = createSelector([selectPinnedDrafts, selectPlan], (pinned, plan) =>
  pinned.slice(0, plan.shortcuts),
);

export const selectCopyCount = (state, id) => drafts.selectAll(state).filter(({ copyOf }) => copyOf === id).length;
