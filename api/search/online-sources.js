import { ONLINE_PROVIDERS } from '../providers/index.js';
import { restOf } from '../providers/rests.js';
import { askProvider, failuresOf, readCachedReply } from './gather.js';

/** One search's dealings with the online services. `onChange` is called whenever one of them has news. */
export function openSources(query, onChange) {
  const off = new Set();
  const cached = new Map();
  const outcomes = new Map();
  const requests = new Map();

  const sourcesOn = () => ONLINE_PROVIDERS.filter(({ id }) => !off.has(id));

  function abort(id) {
    requests.get(id)?.abort();
    requests.delete(id);
  }

  async function ask(provider, { cache, hints }) {
    const request = new AbortController();
    requests.set(provider.id, request);
    const reading = readCachedReply(provider, query, cache).then((reply) => {
      if (!reply || request.signal.aborted) return;
      cached.set(provider.id, reply);
      onChange();
    });
    const outcome = await askProvider(provider, query, { signal: request.signal, cache, hints });
    // A failure is told together with the cached rows that stand in for it.
    if (outcome.failure) await reading;
    if (request.signal.aborted) return;
    abort(provider.id);
    outcomes.set(provider.id, outcome);
    onChange();
  }

  function askEach(isWanted, options) {
    const wanted = sourcesOn().filter(({ id }) => !requests.has(id) && isWanted(outcomes.get(id)));
    return Promise.all(wanted.map((provider) => ask(provider, options)));
  }

  return {
    askUnasked: (options) => askEach((outcome) => !outcome, options),
    askFailed: (options) => askEach((outcome) => outcome?.failure, options),
    stop: () => [...requests.keys()].forEach(abort),

    /** For good: a source that is switched on again waits for the next search. */
    switchOff(ids) {
      for (const id of ids) {
        off.add(id);
        abort(id);
      }
    },

    idsOff: () => [...off],

    /** Each source's answer so far, its cached reply standing in until a new one comes. */
    replies: () =>
      Object.fromEntries(
        sourcesOn()
          .map(({ id }) => [id, outcomes.get(id)?.reply ?? cached.get(id)])
          .filter(([, reply]) => reply),
      ),

    status() {
      const asked = sourcesOn().map(({ id }) => ({ id, ...outcomes.get(id) }));
      const isWaiting = asked.some(({ id }) => !outcomes.has(id));
      // Until one source has answered or all have failed, it is not known which of the two notices is true.
      const failures = failuresOf(!isWaiting || asked.some(({ reply }) => reply) ? asked : []);
      return { isWaiting, ...failures, restingSources: failures.failedSources.filter(restOf) };
    },
  };
}
