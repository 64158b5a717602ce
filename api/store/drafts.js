import { createSelector, nanoid } from '@reduxjs/toolkit';

import { draftSchema, editTimeOf } from './draft/draft.js';
import { withPlainBreaks } from './draft/lines.js';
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
    clean: (draft) => ({ ...draft, body: withPlainBreaks(draft.body) }),
    merge: (imported, existing, state) =>
      mergeImported(imported, (id) => (id === imported.id ? existing : drafts.selectById(state, id))),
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
  const draft = stampEdit({ id: nanoid(), title: '', form: 'free', body: '', pinned: false }, getState());
  dispatch(drafts.changed({ put: [{ ...draft, createdAt: draft.updatedAt }] }));
  return draft.id;
};

export const selectPinnedDrafts = createSelector([drafts.selectAll], (all) => all.filter(({ pinned }) => pinned));

/** The drafts that have a home shortcut: the most recently edited pinned ones, as many as the plan allows. */
export const selectShortcutDrafts = createSelector([selectPinnedDrafts, selectPlan], (pinned, plan) =>
  pinned.slice(0, plan.shortcuts),
);

export const selectCopyCount = (state, id) => drafts.selectAll(state).filter(({ copyOf }) => copyOf === id).length;
