import { nanoid } from '@reduxjs/toolkit';
import debounce from 'lodash/debounce.js';

import { drafts, stampEdit } from '../store/drafts.js';
import { fitsLimit, isBlank } from '../store/draft/draft.js';
import { withPlainBreaks } from '../store/draft/lines.js';
import { writeRecoveryCopy } from './recovery.js';
import { fingerprintOf, mergeVersions } from '../store/draft/versions.js';

const PAUSE_MS = 1000;
const LONGEST_WAIT_MS = 2000;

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

  function setUnsaved(next) {
    unsaved = next;
    listeners.forEach((listener) => listener());
  }

  async function dropCopyOnceStored() {
    await store.persistence.whenSaved(drafts, id);
    if (unsaved) return;
    ancestors = [];
    copies.remove(copyName);
  }

  function change(changes) {
    saveSoon.cancel();
    store.dispatch(drafts.changed(changes));
    setUnsaved(null);
    dropCopyOnceStored();
  }

  function save() {
    if (!unsaved) return;
    const { base, draft: ours } = unsaved;
    const theirs = stored();
    change({ put: theirs && theirs !== base ? mergeVersions({ base, ours, theirs }) : [ours] });
  }

  /** The draft as the writer sees it, or undefined once it is deleted. */
  const current = () => unsaved?.draft ?? stored();

  const remove = () => change({ remove: [id] });

  return {
    current,
    save,
    remove,

    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },

    /** Sets 'title', 'body' or 'form'. Returns false, and changes nothing, if the text is past its limit. */
    edit(field, typed) {
      const value = withPlainBreaks(typed);
      if (field !== 'form' && !fitsLimit(field, value)) return false;
      const before = current();
      if (!before || before[field] === value) return true;

      if (!unsaved) ancestors.push(fingerprintOf(before));
      const draft = stampEdit({ ...before, [field]: value }, store.getState());
      copies.write(copyName, writeRecoveryCopy(draft, ancestors));
      setUnsaved({ base: unsaved?.base ?? before, draft });
      saveSoon();
      return true;
    },

    /** Pinning is not an edit, so it leaves the order of drafts alone. */
    setPinned(pinned) {
      save();
      store.dispatch(drafts.changed({ put: [{ ...stored(), pinned }] }));
    },

    /** Saves, and leaves no empty draft behind unless it is pinned. */
    close() {
      save();
      const draft = stored();
      if (draft && isBlank(draft) && !draft.pinned) remove();
    },
  };
}
