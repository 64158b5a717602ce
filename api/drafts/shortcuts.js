import { drafts, selectShortcutDrafts } from '../store/drafts.js';
import { selectIsEntitlementKnown, selectPlan } from '../store/entitlement.js';
import { selectLoadStatus } from '../store/status.js';
import { pathOf, titleOf } from '../store/draft/draft.js';
import { shorten, shortenKeepingEnd } from '../text/shorten.js';

/** Android's advice for a shortcut's long label, and about what iOS fits on a line. */
export const MAX_SHORTCUT_TITLE = 25;

// No draft's id has a colon.
const NEW_DRAFT_ID = ':new';

export const pathOfShortcut = (id) => (id === NEW_DRAFT_ID ? '/new-draft' : pathOf(id));

/**
 * The `{ id, title, subtitle, picture }` shortcuts that the system should show, or null while the plan or the drafts are
 * unknown and it must keep those it has. `words` is `{ untitled, newDraft, nameOfForm(form) }`, in the interface language.
 */
export function deriveShortcuts(state, words) {
  if (!selectIsEntitlementKnown(state)) return null;
  if (selectPlan(state).shortcuts > 0 && selectLoadStatus(state, 'drafts') !== 'loaded') return null;

  const chosen = selectShortcutDrafts(state);
  const titles = chosen.map((draft) => titleOf(draft) || words.untitled);
  const labels = titles.map((title) => shorten(title, MAX_SHORTCUT_TITLE));
  const shortcuts = chosen.map(({ id, form }, index) => {
    const isAmbiguous = labels.some((label, other) => label === labels[index] && titles[other] !== titles[index]);
    const title = isAmbiguous ? shortenKeepingEnd(titles[index], MAX_SHORTCUT_TITLE) : labels[index];
    return { id, title, subtitle: words.nameOfForm(form), picture: form };
  });
  const hasSpareSlot = shortcuts.length < selectPlan(state).shortcuts;
  return hasSpareSlot ? [...shortcuts, { id: NEW_DRAFT_ID, title: words.newDraft, picture: 'new' }] : shortcuts;
}

/** Of the shortcuts `before`, one whose draft is still pinned but was pushed out by another in those `after`. */
export function findDisplaced(state, before, after) {
  if (after.length === 0) return undefined;
  return before.find(({ id }) => drafts.selectById(state, id)?.pinned && !after.some((kept) => kept.id === id));
}
