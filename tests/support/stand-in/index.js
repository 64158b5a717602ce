import { Buffer } from 'node:buffer';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { URL } from 'node:url';
import { SERVICES } from './services.js';

export { ENTRIES, ONLINE_ONLY_WORD, RAIN_EXTRAS } from './words.js';

const SERVICE_PATH = /^\/stand-in\/(\w+)(\/.*)$/;

const BEHAVIOURS = {
  ok: {},
  hang: { until: new Promise(() => {}) },
  offline: { isDropped: true },
  refuse: { status: 403, body: { message: 'Forbidden' } },
  rateLimit: { status: 429, headers: { 'Retry-After': '120' }, body: 'Too many requests' },
  error: { status: 500, body: { title: 'Something Went Wrong' } },
  html: { status: 200, body: '<!doctype html><title>Sign in to this Wi-Fi network</title>' },
  malformed: { hasBadRows: true },
};

/** The variables that point a build at a stand-in. An empty origin gives addresses relative to the page. */
export const standInEnv = (origin) => ({
  EXPO_PUBLIC_DATAMUSE_URL: `${origin}/stand-in/datamuse`,
  EXPO_PUBLIC_RHYMEBRAIN_URL: `${origin}/stand-in/rhymebrain`,
  EXPO_PUBLIC_WIKTIONARY_URL: `${origin}/stand-in/wiktionary`,
  EXPO_PUBLIC_FREEDICTIONARY_URL: `${origin}/stand-in/freedictionary`,
  EXPO_PUBLIC_DICTIONARYAPI_URL: `${origin}/stand-in/dictionaryapi`,
});

function send(response, { status = 200, headers, body }) {
  const isJson = typeof body !== 'string' && !Buffer.isBuffer(body);
  response.writeHead(status, {
    'Content-Type': isJson ? 'application/json' : 'text/html',
    'Cache-Control': 'no-store',
    ...headers,
  });
  response.end(isJson ? JSON.stringify(body) : body);
}

const sendNotFound = (request, response) => send(response, { status: 404, body: '' });

/**
 * One loopback server that plays all five services, each under /stand-in/<id>. Other paths go to `fallback`.
 *
 * `behave(sourceId | 'all', behaviour)` takes a name from BEHAVIOURS, or an object with any of `status`, `headers` and
 * `body` (or `body(url)`) to send instead, and `delayMs` or an `until` promise to wait for first.
 * `requests` holds `{ sourceId, method, url, headers, body, isAborted }` for each one received.
 */
export async function startStandIn({ fallback = sendNotFound } = {}) {
  const requests = [];
  const behaviours = new Map();

  const server = createServer(async (request, response) => {
    const [, sourceId, path] = request.url.match(SERVICE_PATH) ?? [];
    const service = SERVICES.get(sourceId);
    if (!service) return fallback(request, response);

    const { until, delayMs, isDropped, hasBadRows, ...override } = behaviours.get(sourceId) ?? {};
    const record = { sourceId, method: request.method, url: path, headers: request.headers, isAborted: false };
    requests.push(record);
    response.on('close', () => (record.isAborted = !response.writableEnded && !isDropped));
    record.body = await text(request).catch(() => '');

    await until;
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    if (isDropped) return response.destroy();

    const url = new URL(path, origin);
    const answer = 'body' in override ? override : { ...service.answer(url, origin), ...override };
    const body = typeof answer.body === 'function' ? answer.body(url) : answer.body;
    return send(response, { ...answer, body: hasBadRows ? service.spoil(body) : body });
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    origin,
    env: standInEnv(origin),
    requests,
    behave(sourceId, behaviour) {
      const chosen = typeof behaviour === 'string' ? BEHAVIOURS[behaviour] : behaviour;
      if (!chosen || (sourceId !== 'all' && !SERVICES.has(sourceId))) throw new Error('No such source or behaviour');
      for (const id of sourceId === 'all' ? SERVICES.keys() : [sourceId]) behaviours.set(id, chosen);
    },
    reset() {
      behaviours.clear();
      requests.length = 0;
    },
    close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      return closed;
    },
  };
}
