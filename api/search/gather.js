import { z } from 'zod';
import { PROVIDER_TIMEOUT_MS, withDeadline } from '../providers/deadline.js';
import { ProviderFailure } from '../providers/failure.js';
import { GROUP_LIMIT } from '../words/result-types.js';

const cachedReply = z.record(
  z.string(),
  z.array(
    z.object({
      word: z.string(),
      syllables: z.number().optional(),
      frequency: z.number().optional(),
      isName: z.boolean().optional(),
      partOfSpeech: z.string().optional(),
      senseNumber: z.int().optional(),
    }),
  ),
);

const FEWEST_SYNONYMS = 6;

const cacheKey = (provider, query) => `${provider.id}:${query}`;

async function fetchEveryType(provider, query, signal, hints) {
  const lists = await Promise.all(provider.types.map((type) => provider.fetchType(query, type, signal, hints)));
  // A row's place says all that its score does, and the cache holds more searches without it.
  const kept = lists.map((rows) => rows.slice(0, GROUP_LIMIT).map(({ score, ...row }) => row));
  return Object.fromEntries(provider.types.map((type, index) => [type, kept[index]]));
}

/** What the lexicon knows of a query that changes how a service is best asked. */
export const hintsFor = (engine, query) => ({
  isThesaurusThin: engine.find(query, 'synonym', { limit: FEWEST_SYNONYMS }).length < FEWEST_SYNONYMS,
});

/** One provider's whole search: `{ reply: { [type]: rows } }`, which is also cached, or `{ failure: kind }`. */
export async function askProvider(provider, query, { signal, cache, hints = {} } = {}) {
  const keep = cache?.writerFor(cacheKey(provider, query));
  try {
    const reply = await withDeadline(PROVIDER_TIMEOUT_MS, signal, (inTime) =>
      fetchEveryType(provider, query, inTime, hints),
    );
    const isDoubtful = provider.deniesKnownWords && Object.values(reply).every((rows) => rows.length === 0);
    if (isDoubtful) return { reply: (cache && (await readCachedReply(provider, query, cache))) ?? reply };
    keep?.(reply);
    return { reply };
  } catch (error) {
    return { failure: error instanceof ProviderFailure ? error.kind : 'shape' };
  }
}

/** The reply that a provider last gave to a query, or null. */
export const readCachedReply = async (provider, query, cache) =>
  cachedReply.safeParse(await cache.get(cacheKey(provider, query))).data ?? null;

/** What the notices say, from `{ id, failure? }` for each source asked. A source that wants a key counts as off. */
export function failuresOf(outcomes) {
  const counted = outcomes.filter(({ failure }) => failure !== 'needsKey');
  const failedSources = counted.filter(({ failure }) => failure).map(({ id }) => id);
  return { failedSources, isOffline: counted.length > 0 && failedSources.length === counted.length };
}
