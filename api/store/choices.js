import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

/** A detail that only helps to show something again. One that cannot be read is dropped, and its record is kept. */
export const detail = (schema) => schema.optional().catch(undefined);

export const shortText = z.string().min(1).max(200);

/** The engine's id for one pronunciation of a query. */
export const readingSchema = detail(z.union([z.int().nonnegative(), shortText]));

/** `record` without its fields that hold nothing, or undefined if that is all of them. */
export function withoutBlanks(record) {
  const filled = pickBy(record, (value) => value !== undefined);
  return isEmpty(filled) ? undefined : filled;
}

// The two filters that are saved settings belong to no one search, and are left out.
const filtersSchema = z.object({
  syllables: detail(z.int().positive()),
  stress: detail(shortText),
  about: detail(shortText),
  kinds: detail(z.array(shortText).min(1).max(20)),
  match: detail(z.int().positive()),
  firstLetter: detail(shortText),
});

/** What the writer chose for one search. Parsing leaves only what was chosen, or undefined. */
export const choicesSchema = detail(
  z
    .object({
      reading: readingSchema,
      sense: detail(shortText),
      filters: detail(filtersSchema.transform(withoutBlanks)),
    })
    .transform(withoutBlanks),
);
