import { expect } from '@playwright/test';
import { makeDraft, storedValuesOf } from '../../support/drafts.js';
import { seedStorage } from './storage.js';

export const bodyOf = (page) => page.getByRole('textbox', { name: 'Text', exact: true });

export const caretOf = (field) => field.evaluate(({ selectionStart }) => selectionStart);

export const seedDrafts = (page, ...drafts) => seedStorage(page, Object.fromEntries(storedValuesOf(drafts)));

/** Opens a draft with the id 'song' from its link, and waits until it is ready for typing. */
export async function openSong(page, fields) {
  const draft = makeDraft('song', fields);
  await seedDrafts(page, draft);
  await page.goto('/draft/song');
  await expect(bodyOf(page)).toBeFocused();
  await expect.poll(() => caretOf(bodyOf(page))).toBe(draft.caret ?? draft.body.length);
}
