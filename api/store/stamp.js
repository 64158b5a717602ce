import { z } from 'zod';

/** A UTC time exactly as `toISOString` writes it, so that times compare as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

export const stampFields = { createdAt: timeSchema, sortsAt: timeSchema.optional() };

export const listTimeOf = (record) => record.sortsAt ?? record.createdAt;

/** The time fields of a record that must list above `newest`, even when the clock has been set back. */
export function stampAbove(newest) {
  const createdAt = new Date().toISOString();
  if (!newest || listTimeOf(newest) < createdAt) return { createdAt };
  const sortsAt = new Date(Date.parse(listTimeOf(newest)) + 1).toISOString();
  // Nothing lists above the last moment of 9999: the next has a longer year, which could not be read back.
  return timeSchema.safeParse(sortsAt).success ? { createdAt, sortsAt } : { createdAt };
}
