import attempt from 'lodash/attempt.js';
import { download } from './download.js';
import { ProviderFailure } from './failure.js';
import { restOf, startRest } from './rests.js';

function restAfter(status, lacksKey) {
  if (status === 429) return 'rateLimited';
  if (status === 401 || status === 403) return lacksKey ? 'needsKey' : 'refused';
  return null;
}

/**
 * One GET to a service, with no retry. Resolves to the body as `schema` reads it, or to null for a 404 where
 * `isNotFoundAnAnswer`. Rejects only with a ProviderFailure.
 */
export async function request(sourceId, { schema, isNotFoundAnAnswer = false, lacksKey = false, ...config }) {
  const resting = restOf(sourceId);
  if (resting) throw new ProviderFailure(resting);

  const { status, headers, data } = await download(config).catch(() => {
    throw new ProviderFailure(config.signal?.aborted ? 'cancelled' : 'network');
  });

  const rest = restAfter(status, lacksKey);
  if (rest) {
    startRest(sourceId, rest, headers['retry-after']);
    throw new ProviderFailure(rest);
  }
  if (status === 404 && isNotFoundAnAnswer) return null;
  if (status < 200 || status > 299) throw new ProviderFailure('status');

  const body = schema.safeParse(attempt(JSON.parse, data));
  if (!body.success) throw new ProviderFailure('shape');
  return body.data;
}

/** Lets the types of one search, which share a signal, share one request as well. */
export function oncePerSearch(fetchReply) {
  const searches = new WeakMap();
  return (query, signal) => {
    if (!signal) return fetchReply(query, signal);
    if (searches.get(signal)?.query !== query) searches.set(signal, { query, reply: fetchReply(query, signal) });
    return searches.get(signal).reply;
  };
}
