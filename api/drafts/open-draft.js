import { nanoid } from '@reduxjs/toolkit';
import debounce from 'lodash/debounce.js';

import { fitsLimit, isBlank } from '../store/draft/draft.js';
import { endOfChange, firstFilledLine, withPlainBreaks } from '../store/draft/lines.js';
import { fingerprintOf, mergeVersions } from '../store/draft/versions.js';
import { drafts, stampEdit } from '../store/drafts.js';
import { trackLargestCut } from './largest-cut.js';
import { writeDeletionNote, writeRecoveryCopy } from './recovery.js';

const PAUSE_MS = 1000;
const LONGEST_WAIT_MS = 2000;

const isDisposable = (draft) => Boolean(draft) && isBlank(draft) && !draft.pinned;

/**
 * One editor's hold on a draft. Typing changes only this and a recovery copy in `copies`; the store follows after a
 * pause. While nothing is waiting to be saved, it shows whatever the store has, which may come from another tab.
 */
export function openDraft(store, id, copies) {
  const copyName = nanoid();
  const listeners = new Set();
  const stored = () => drafts.selectById(store.getState(), id);
  const saveSoon = debounce(save, PAUSE_MS, { maxWait: LONGEST_WAIT_MS });
  // `{ base, draft }` from the first key until the next save.
  let unsaved = null;
  let ancestors = [];
  let largestCut = trackLargestCut();

  /** The draft as the writer sees it, or undefined once it is deleted. */
  const current = () => unsaved?.draft ?? stored();

  const beforeEmptied = () => largestCut.versionBefore() && { ...largestCut.versionBefore(), pinned: false };

  function setUnsaved(next) {
    unsaved = next;
    listeners.forEach((listener) => listener());
  }

  // A kill leaves no empty draft, and gives no chance of an Undo: one that was emptied returns, and any other goes.
  function writeCopy(draft) {
    if (!isDisposable(draft)) return copies.write(copyName, writeRecoveryCopy(draft, ancestors));
    const replaced = [...ancestors, fingerprintOf(draft)];
    const emptied = beforeEmptied();
    copies.write(copyName, emptied ? writeRecoveryCopy(emptied, replaced) : writeDeletionNote(id, replaced));
  }

  async function dropCopyOnceStored() {
    await store.persistence.whenSaved(drafts, id);
    if (unsaved) return;
    ancestors = [];
    if (isDisposable(stored())) writeCopy(stored());
    else copies.remove(copyName);
  }

  function change(changes) {
    saveSoon.cancel();
    store.dispatch(drafts.changed(changes));
    setUnsaved(null);
    return dropCopyOnceStored();
  }

  function save() {
    if (!unsaved) return;
    const { base, draft: ours } = unsaved;
    const theirs = stored();
    change({ put: theirs && theirs !== base ? mergeVersions({ base, ours, theirs }) : [ours] });
  }

  function remove() {
    const draft = current();
    if (!draft) return undefined;
    ancestors.push(fingerprintOf(stored() ?? draft));
    copies.write(copyName, writeDeletionNote(id, ancestors));
    const deletion = change({ remove: [id] });
    // An Undo can come before storage has the deletion, and the note must not outlive it.
    const stopWatching = store.subscribe(() => stored() && writeCopy(stored()));
    deletion.then(stopWatching);
    return draft;
  }

  if (isDisposable(stored())) writeCopy(stored());

  return {
    current,
    save,

    /** Deletes the draft, and returns it for `restoreDraft`. */
    remove,

    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },

    /**
     * Sets 'title', 'body' or 'form'. Returns false, and changes nothing, if the text is past its limit. `caret` is where
     * an edit of the body left the caret, which is otherwise taken to be the end of what changed.
     */
    edit(field, typed, caret) {
      const value = withPlainBreaks(typed);
      if (field !== 'form' && !fitsLimit(field, value)) return false;
      const before = current();
      if (!before || before[field] === value) return true;

      if (!unsaved) ancestors.push(fingerprintOf(before));
      const draft = stampEdit({ ...before, [field]: value }, store.getState());
      if (field === 'body') draft.caret = Math.min(caret ?? endOfChange(before.body, value), value.length);
      largestCut.edited(before, draft);
      writeCopy(draft);
      setUnsaved({ base: unsaved?.base ?? before, draft });
      saveSoon();
      return true;
    },

    /** Pinning is not an edit, so it leaves the order of drafts alone. */
    setPinned(pinned) {
      save();
      const draft = { ...stored(), pinned };
      if (isBlank(draft)) writeCopy(draft);
      change({ put: [draft] });
    },

    /**
     * Saves, and leaves no empty draft behind unless it is pinned. If the writer emptied the draft or its body, returns
     * it as it was before, for `restoreDraft`.
     */
    close() {
      save();
      const [draft, earlier] = [stored(), beforeEmptied()];
      largestCut = trackLargestCut();
      if (isDisposable(draft)) remove();
      else if (!draft || firstFilledLine(draft.body) || !firstFilledLine(earlier?.body ?? '')) return undefined;
      return earlier;
    },
  };
}
