// A recovery copy is `{ draft, ancestors }`: the open draft as last typed, and the fingerprints of the versions that
// it grew from, one of which storage should hold. It is kept until storage has the draft itself.
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { drafts } from '../store/drafts.js';
import { FORMAT, migrate } from '../store/persistence/format.js';
import { draftSchema, editTimeOf, hasSameWriting } from '../store/draft/draft.js';
import { fingerprintOf, mergeVersions } from '../store/draft/versions.js';

const copySchema = z.object({ format: z.int().min(1).max(FORMAT), draft: z.unknown(), ancestors: z.array(z.int()) });

export const writeRecoveryCopy = (draft, ancestors) => JSON.stringify({ format: FORMAT, draft, ancestors });

function readRecoveryCopy([name, text]) {
  try {
    const { format, draft, ancestors } = copySchema.parse(JSON.parse(text));
    return [{ name, draft: draftSchema.parse(migrate(drafts.name, draft, format)), ancestors }];
  } catch {
    // What cannot be read stays where it is. Each editor writes under a new name, so nothing overwrites it.
    return [];
  }
}

function recordsToPut({ draft, ancestors }, stored) {
  if (!stored) return [draft];
  if (hasSameWriting(stored, draft)) return [];
  if (ancestors.includes(fingerprintOf(stored))) return [{ ...draft, pinned: stored.pinned }];
  const [theirs, ours] = sortBy([stored, draft], editTimeOf);
  return mergeVersions({ ours: { ...ours, pinned: stored.pinned }, theirs });
}

/** Brings back whatever was typed but not yet saved when the app last ended, whatever the plan is now. */
export const recoverDrafts =
  (copies) =>
  async (dispatch, getState, { persistence }) => {
    const found = (await copies.readAll()).flatMap(readRecoveryCopy);
    for (const copy of sortBy(found, ({ draft }) => editTimeOf(draft))) {
      const { id } = copy.draft;
      if (!(await persistence.loadRecord(drafts, id))) continue;
      const put = recordsToPut(copy, drafts.selectById(getState(), id));
      dispatch(drafts.changed({ put }));
      const savings = [id, ...put.map((draft) => draft.id)].map((each) => persistence.whenSaved(drafts, each));
      Promise.all(savings).then(() => copies.remove(copy.name));
    }
  };
