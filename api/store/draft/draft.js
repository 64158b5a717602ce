import { z } from 'zod';

import { timeSchema } from '../stamp.js';
import { firstFilledLine, openingLine } from './lines.js';
import { shorten } from '../../text/shorten.js';

export const FORMS = ['poem', 'haiku', 'lyrics', 'free'];

/** The most characters in each field of text. */
export const LIMITS = { title: 80, body: 50000 };

/** An emoji takes two of a string's units and counts as one character. */
export function fitsLimit(field, text) {
  const limit = LIMITS[field];
  return text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
}

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const textSchema = (field) => z.string().refine((text) => fitsLimit(field, text));

export const draftSchema = z.object({
  id: idSchema,
  title: textSchema('title'),
  form: z.enum(FORMS),
  body: textSchema('body'),
  pinned: z.boolean(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  // Stands in for `updatedAt` in the order of drafts, after the clock has been set back.
  sortsAt: timeSchema.optional(),
  // The index in `body` at which its last edit ended.
  caret: z.int().nonnegative().optional(),
  // The draft that this is another version of, until this one is edited.
  copyOf: idSchema.optional(),
});

export function makeBlankDraft(id) {
  const now = new Date().toISOString();
  return { id, title: '', form: 'free', body: '', pinned: false, createdAt: now, updatedAt: now };
}

export const isDraftId = (id) => idSchema.safeParse(id).success;

export const pathOf = (id) => `/draft/${id}`;

export const editTimeOf = (draft) => draft.sortsAt ?? draft.updatedAt;

/** The title, or else the opening line. It is empty only for a draft with nothing in it. */
export function titleOf({ title, body }) {
  const line = firstFilledLine(title) || openingLine(body);
  return shorten(line.replace(/[\s\0-\x1F]+/g, ' ').trim(), LIMITS.title);
}

export const isBlank = ({ title, body }) => !firstFilledLine(title) && !firstFilledLine(body);

export const hasSameWriting = (a, b) => a.title === b.title && a.body === b.body && a.form === b.form;

/** The whole draft, as it is copied. */
export const wholeTextOf = ({ title, body }) => [title.trim(), body].filter(Boolean).join('\n\n');
