// What becomes of two versions of one draft. No rule here drops text that the other version lacks.
import { nanoid } from '@reduxjs/toolkit';

import { hashText } from '../record-set.js';
import { editTimeOf, hasSameWriting } from './draft.js';

const TEXT_FIELDS = ['title', 'body'];

const asCopy = (draft, id) => ({ ...draft, id, pinned: false, copyOf: draft.id });

/** Tells versions of a draft apart without keeping them. */
export const fingerprintOf = ({ title, body, form }) => hashText(`${form}\n${title}\n${body}`);

/**
 * Joins two changes made from `base`, which may be unknown. Each field follows the side that changed it. Where both
 * changed the text, ours stands and theirs follows as a copy, unless ours holds all of it.
 */
export function mergeVersions({ base, ours, theirs }) {
  const { copyOf, ...later } = editTimeOf(theirs) > editTimeOf(ours) ? theirs : ours;
  const merged = { ...later };
  for (const field of [...TEXT_FIELDS, 'form', 'pinned']) {
    merged[field] = ours[field] === base?.[field] ? theirs[field] : ours[field];
  }
  const isLost = (field) => theirs[field] !== base?.[field] && !merged[field].includes(theirs[field]);
  return TEXT_FIELDS.some(isLost) ? [merged, asCopy(theirs, nanoid())] : [merged];
}

/**
 * The records that hold a backup's draft beside those here, which `find(id)` gives. One that differs becomes a copy,
 * whose id comes from its text, so that a second import adds nothing.
 */
export function mergeImported(imported, find) {
  const isHeldBy = (draft) => draft && hasSameWriting(draft, imported);
  if (imported.copyOf && !find(imported.id) && isHeldBy(find(imported.copyOf))) return [];

  let id = imported.id;
  while (find(id) && !isHeldBy(find(id))) id = `${hashText(id).toString(36)}-${fingerprintOf(imported).toString(36)}`;
  return [find(id) ?? (id === imported.id ? imported : asCopy(imported, id))];
}
