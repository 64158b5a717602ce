// A recovery copy is `{ draft, ancestors }`: the open draft as last typed, and the fingerprints of the versions that
// it grew from, one of which storage should hold. A deletion note is `{ deletedId, ancestors }`, and takes the copy's
// place when the draft is to go. Either is kept until storage has the change itself.
import attempt from 'lodash/attempt.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { damagedDrafts } from '../store/damaged-drafts.js';
import { draftSchema, editTimeOf, hasSameWriting } from '../store/draft/draft.js';
import { fingerprintOf, mergeVersions } from '../store/draft/versions.js';
import { drafts } from '../store/drafts.js';
import { FORMAT, migrate } from '../store/persistence/format.js';

const copySchema = z.object({
  format: z.int().min(1),
  draft: z.unknown().optional(),
  deletedId: draftSchema.shape.id.optional(),
  ancestors: z.array(z.int()),
});

export const writeRecoveryCopy = (draft, ancestors) => JSON.stringify({ format: FORMAT, draft, ancestors });

export const writeDeletionNote = (deletedId, ancestors) => JSON.stringify({ format: FORMAT, deletedId, ancestors });

function readCopy(text) {
  const json = attempt(JSON.parse, text);
  // It stays for that release. Each editor writes under a new name, so nothing overwrites it.
  if (json?.format > FORMAT) return { isNewer: true };
  try {
    const { format, draft, deletedId, ancestors } = copySchema.parse(json);
    if (deletedId) return { id: deletedId, ancestors };
    const migrated = draftSchema.parse(migrate(drafts.name, draft, format));
    return { id: migrated.id, draft: migrated, ancestors };
  } catch {
    return { damage: text };
  }
}

function changesFor({ id, draft, ancestors }, stored) {
  const isReplaced = stored && ancestors.includes(fingerprintOf(stored));
  if (!draft) return { remove: isReplaced ? [id] : [] };
  if (!stored) return { put: [draft] };
  if (hasSameWriting(stored, draft)) return {};
  if (isReplaced) return { put: [{ ...draft, pinned: stored.pinned }] };
  const [theirs, ours] = sortBy([stored, draft], editTimeOf);
  return { put: mergeVersions({ ours: { ...ours, pinned: stored.pinned }, theirs }) };
}

/** Finishes whatever was typed or deleted but not yet saved when the app last ended, whatever the plan is now. */
export const recoverDrafts =
  (copies) =>
  async (dispatch, getState, { persistence }) => {
    function apply(name, collection, changes, id) {
      dispatch(collection.changed(changes));
      const ids = [id, ...(changes.put ?? []).map((record) => record.id)];
      Promise.all(ids.map((each) => persistence.whenSaved(collection, each))).then(() => copies.remove(name));
    }

    const found = (await copies.readAll()).map(([name, text]) => ({ name, ...readCopy(text) }));
    // Deletions have no time, and so come last.
    for (const copy of sortBy(found, ({ draft }) => draft && editTimeOf(draft))) {
      const { name, id, damage } = copy;
      if (damage) apply(name, damagedDrafts, { put: [{ id: name, text: damage }] }, name);
      else if (id && (await persistence.loadRecord(drafts, id))) {
        apply(name, drafts, changesFor(copy, drafts.selectById(getState(), id)), id);
      }
    }
  };
