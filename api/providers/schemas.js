import { z } from 'zod';

const isPresent = (row) => row !== undefined;

/** A field that may be missing or wrong without spoiling its row. */
export const optional = (schema) => schema.optional().catch(undefined);

/** A list that drops its bad rows. If it has rows and none can be read, the format has changed, and it fails. */
export const listOf = (row) =>
  z
    .array(optional(row))
    .refine((rows) => rows.length === 0 || rows.some(isPresent))
    .transform((rows) => rows.filter(isPresent));

/** The same, for a list that may itself be missing or wrong. */
export const optionalListOf = (row) => listOf(row).catch([]);

export const text = z.string().trim().min(1);

/** Some services send their numbers as strings. */
export const number = z.union([z.number(), text.transform(Number).pipe(z.number())]);

export const syllableCount = number.pipe(z.number().int().min(1).max(40));

/** An address that the app may open or play. Some arrive with raw spaces. */
export const webAddress = text.regex(/^https?:\/\/[^\s/]/i).transform((url) => url.replace(/\s/g, encodeURIComponent));

export const licence = z.object({ name: text });
