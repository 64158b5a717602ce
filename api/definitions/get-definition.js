import { z } from 'zod';
import { PROVIDER_TIMEOUT_MS, withDeadline } from '../providers/deadline.js';
import { dictionaryApi } from '../providers/dictionary-api.js';
import { freeDictionary } from '../providers/free-dictionary.js';
import { webAddress } from '../providers/schemas.js';
import { wiktionary } from '../providers/wiktionary.js';
import { groupMeanings } from './meanings.js';

const CACHE_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

/** Asked in this order; the second only if the first fails. */
const DICTIONARIES = [freeDictionary, wiktionary];

const credit = z.object({ name: z.string(), url: webAddress, licence: z.string().optional() });

const cachedDefinition = z.object({
  word: z.string(),
  phonetics: z.record(z.string(), z.string().optional()).optional(),
  meanings: z.array(
    z.object({
      partOfSpeech: z.string(),
      definitions: z.array(z.object({ text: z.string(), example: z.string().optional() })),
      synonyms: z.array(z.string()),
      antonyms: z.array(z.string()),
    }),
  ),
  credits: z.array(credit),
  fetchedAt: z.string(),
  notFound: z.boolean(),
});

const cachedRecording = z.object({ audioUrl: webAddress, credit, fetchedAt: z.string() });

/** A cached value under 30 days old; else a new one; else, if `fetchValue` gives null, the old one or null. */
async function throughCache(cache, key, schema, fetchValue) {
  const keep = cache?.writerFor(key);
  const cached = schema.safeParse(await cache?.get(key)).data ?? null;
  const age = Date.now() - Date.parse(cached?.fetchedAt);
  if (age >= 0 && age < CACHE_LIFE_MS) return cached;

  const value = await fetchValue();
  if (!value) return cached;
  const dated = { ...value, fetchedAt: new Date().toISOString() };
  await keep?.(dated);
  return dated;
}

const orNull = (promise) => promise.catch(() => null);

export const dictionariesOn = (sourcesOff) => DICTIONARIES.filter(({ id }) => !sourcesOff.includes(id));

async function askDictionaries(word, dictionaries, signal) {
  for (const dictionary of dictionaries) {
    const ask = (inTime) => dictionary.fetchDefinition(word, inTime);
    const reply = await orNull(withDeadline(PROVIDER_TIMEOUT_MS, signal, ask));
    if (reply) {
      const meanings = groupMeanings(reply.meanings);
      return { ...reply, word, meanings, notFound: meanings.length === 0 };
    }
  }
  return null;
}

/**
 * The online dictionaries' entry for a cleaned word, which may be a "not found", or null if none of them answered.
 * `timeoutMs` limits them all together.
 */
export function getDefinition(word, { cache, sourcesOff = [], signal, timeoutMs } = {}) {
  const ask = (inTime) => askDictionaries(word, dictionariesOn(sourcesOff), inTime);
  return throughCache(cache, `text:${word}`, cachedDefinition, () =>
    timeoutMs ? orNull(withDeadline(timeoutMs, signal, ask)) : ask(signal),
  );
}

/** `{ audioUrl, credit }` or null. Having none is never cached, since the service also denies words that it has. */
export async function getRecording(word, { cache, sourcesOff = [], signal, accent = 'us' } = {}) {
  // Playing a recording tells the service the word, so a cached one is no use while the service is off.
  if (sourcesOff.includes(dictionaryApi.id)) return null;
  return throughCache(cache, `audio-${accent}:${word}`, cachedRecording, () =>
    orNull(withDeadline(PROVIDER_TIMEOUT_MS, signal, (inTime) => dictionaryApi.fetchRecording(word, inTime, accent))),
  );
}
