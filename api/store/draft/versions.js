// What becomes of two versions of one draft. No rule here drops text that the other version lacks.
import { nanoid } from '@reduxjs/toolkit';

import { hashText } from '../record-set.js';
import { editTimeOf, hasSameWriting } from './draft.js';
import { filledLines } from './lines.js';

const TEXT_FIELDS = ['title', 'body'];

const asCopy = (draft, id) => ({ ...draft, id, pinned: false, copyOf: draft.id });

/** Tells versions of a draft apart without keeping them. */
export const fingerprintOf = ({ title, body, form }) => hashText(`${form}\n${title}\n${body}`);

const wordsOf = (line) => line.trim().split(/\s+/);

// A word may have grown, or gained its punctuation.
function hasInOrder(words, wanted) {
  let found = 0;
  for (const word of words) if (found < wanted.length && word.startsWith(wanted[found])) found++;
  return found === wanted.length;
}

/** Whether every line of `other` is somewhere in `text`, perhaps with words added. */
function holdsText(text, other) {
  const lines = new Set(filledLines(text));
  const changedLines = new Set(filledLines(other).filter((line) => !lines.has(line)));
  const wordsByLine = [...lines].map(wordsOf);
  return [...changedLines].map(wordsOf).every((wanted) => wordsByLine.some((words) => hasInOrder(words, wanted)));
}

const holdsWriting = (draft, other) => TEXT_FIELDS.every((field) => holdsText(draft[field], other[field]));

/**
 * Joins two changes made from `base`, which may be unknown. Each field follows the side that changed it. Where both
 * changed the text, ours stands and theirs follows as a copy, unless ours holds all of it.
 */
export function mergeVersions({ base, ours, theirs }) {
  const { copyOf, ...later } = editTimeOf(theirs) > editTimeOf(ours) ? theirs : ours;
  const sideOf = (field) => (ours[field] === base?.[field] ? theirs : ours);
  const merged = { ...later, caret: sideOf('body').caret };
  for (const field of [...TEXT_FIELDS, 'form', 'pinned']) merged[field] = sideOf(field)[field];
  const isLost = (field) => theirs[field] !== base?.[field] && !holdsText(merged[field], theirs[field]);
  return TEXT_FIELDS.some(isLost) ? [merged, asCopy(theirs, nanoid())] : [merged];
}

// The id comes from the text, so a second import adds nothing, and two devices make the same copy.
function copyOnce(draft, find) {
  let { id } = draft;
  do id = `${hashText(id).toString(36)}-${fingerprintOf(draft).toString(36)}`;
  while (find(id) && !holdsWriting(find(id), draft));
  return find(id) ?? asCopy(draft, id);
}

/**
 * The records that hold a backup's draft among those here, which `find(id)` gives. The newer text takes the draft's id
 * and pin. The older follows as a copy, unless the newer holds all of it.
 */
export function mergeImported(imported, find) {
  const here = find(imported.id);
  if (!here) {
    const original = imported.copyOf && find(imported.copyOf);
    return original && hasSameWriting(original, imported) ? [] : [imported];
  }
  if (hasSameWriting(here, imported)) return [here];

  const isNewer = editTimeOf(imported) > editTimeOf(here);
  const [newer, older] = isNewer ? [{ ...imported, pinned: here.pinned || imported.pinned }, here] : [here, imported];
  return holdsWriting(newer, older) ? [newer] : [newer, copyOnce(older, find)];
}
