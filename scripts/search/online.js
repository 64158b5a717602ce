import { getDefinition } from '../../api/definitions/get-definition.js';
import { ONLINE_PROVIDERS } from '../../api/providers/index.js';
import { checkBatch, nextBatch } from '../../api/search/check-definitions.js';
import { askProvider, failuresOf, hintsFor } from '../../api/search/gather.js';
import { startSearch } from '../../api/search/results.js';

const REASONS = {
  network: 'no connection',
  timeout: 'timed out',
  status: 'server error',
  shape: 'unreadable reply',
  refused: 'refused',
  rateLimited: 'too many requests',
};

function reportFailures(outcomes, warn) {
  const { failedSources, isOffline } = failuresOf(outcomes);
  const reasons = outcomes
    .filter(({ id }) => failedSources.includes(id))
    .map(({ name, failure }) => `${name} (${REASONS[failure]})`)
    .join(', ');
  if (reasons) warn(`${isOffline ? 'No connection — try again' : 'Some sources unavailable'}: ${reasons}`);
  if (outcomes.some(({ failure }) => failure === 'needsKey'))
    warn('Datamuse needs a key: set EXPO_PUBLIC_DATAMUSE_KEY.');
}

/** A whole search over all six sources, with no cache. Services that fail are named through `warn`. */
export async function searchOnline(engine, query, options, warn) {
  const hints = hintsFor(engine, query);
  const outcomes = await Promise.all(
    ONLINE_PROVIDERS.map(async (provider) => ({ ...provider, ...(await askProvider(provider, query, { hints })) })),
  );
  reportFailures(outcomes, warn);
  const replies = Object.fromEntries(outcomes.filter(({ reply }) => reply).map(({ id, reply }) => [id, reply]));

  let isDefined = new Map();
  for (;;) {
    const groups = startSearch(engine, query, options, isDefined)(replies);
    const batch = nextBatch(groups, isDefined);
    if (batch.length === 0) return groups;
    isDefined = new Map([...isDefined, ...(await checkBatch(batch, getDefinition))]);
  }
}
