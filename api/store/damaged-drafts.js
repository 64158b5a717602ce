import chunk from 'lodash/chunk.js';
import { z } from 'zod';

import { LIMITS, makeBlankDraft } from './draft/draft.js';
import { salvageText } from './draft/salvage.js';
import { defineCollection } from './define-collection.js';
import { drafts, stampEdit } from './drafts.js';
import { setAsidePrefixOf } from './persistence/pages.js';
import { hashText } from './record-set.js';

/** What storage held for drafts that could not be read, exactly as it was set aside, until the writer deals with it. */
export const damagedDrafts = defineCollection({
  name: 'damagedDrafts',
  schema: z.object({ id: z.string().min(1).max(300), text: z.string().min(1) }),
  timeOf: () => '',
  rawPrefix: setAsidePrefixOf(drafts.name),
  backup: { merge: (imported, existing) => [existing ?? imported] },
});

export const discardDamagedDraft = (id) => damagedDrafts.changed({ remove: [id] });

export const restoreDamagedDraft = (record) => damagedDrafts.changed({ put: [record] });

/** Makes a draft of what can be read, or several if it is too long for one. The damaged text goes once they are stored. */
export const keepDamagedDraft =
  ({ id, text }) =>
  async (dispatch, getState, { persistence }) => {
    const salvaged = salvageText(text);
    const bodies = chunk([...salvaged.body], LIMITS.body).map((characters) => characters.join(''));
    // The ids come from the text, so keeping it twice makes nothing twice.
    const made = (bodies.length > 0 ? bodies : ['']).map((body, index) =>
      stampEdit({ ...makeBlankDraft(`${hashText(text).toString(36)}-${index}`), ...salvaged, body }, getState()),
    );
    dispatch(drafts.changed({ put: made.filter((draft) => !drafts.selectById(getState(), draft.id)) }));
    await Promise.all(made.map((draft) => persistence.whenSaved(drafts, draft.id)));
    dispatch(discardDamagedDraft(id));
  };
