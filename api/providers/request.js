import axios from 'axios';
import { ProviderFailure } from './failure.js';
import { restOf, startRest } from './rests.js';

const MAX_REPLY_BYTES = 4_000_000;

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

  const { status, headers, data } = await axios({
    ...config,
    validateStatus: null,
    withCredentials: false, // React Native would otherwise keep and send the services' cookies.
    maxContentLength: MAX_REPLY_BYTES,
  }).catch(() => {
    throw new ProviderFailure(config.signal?.aborted ? 'cancelled' : 'network');
  });

  const rest = restAfter(status, lacksKey);
  if (rest) {
    startRest(sourceId, rest, headers['retry-after']);
    throw new ProviderFailure(rest);
  }
  if (status === 404 && isNotFoundAnAnswer) return null;
  if (status < 200 || status > 299) throw new ProviderFailure('status');

  const body = schema.safeParse(data);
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

/** Runs at most `limit` tasks at once, the rest in their order of arrival. */
export function createQueue(limit) {
  const waiting = [];
  let running = 0;
  return async (task) => {
    if (running < limit) running += 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await task();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else running -= 1;
    }
  };
}
