import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { ONLINE_PROVIDERS } from '../../api/providers/index.js';
import { askProvider, failuresOf, readCachedReply } from '../../api/search/gather.js';
import { useCaches } from '../data/store-provider.js';
import { useAfterPaint } from '../ui/use-after-paint.js';
import { ALL_SOURCES, useSourcesOff } from '../data/use-sources-off.js';

const REPLIES = 'replies';
const NOT_YET_ASKED = { replies: {}, isWaiting: true, failedSources: [], isOffline: false };

/** The providers that a run may ask. One switched on meanwhile waits for the next search. */
function useProvidersFor(run) {
  const sourcesOff = useSourcesOff();
  const [seen, setSeen] = useState({ run, off: [] });
  const earlier = seen.run === run ? seen.off : [];
  const newlyOff = sourcesOff === ALL_SOURCES ? [] : sourcesOff.filter((id) => !earlier.includes(id));
  if (newlyOff.length > 0) setSeen({ run, off: [...earlier, ...newlyOff] });
  else if (seen.run !== run && seen.off.length > 0) setSeen({ run, off: [] });
  return ONLINE_PROVIDERS.filter(({ id }) => !sourcesOff.includes(id) && !earlier.includes(id));
}

async function readCachedReplies(query, cache) {
  const read = async (provider) => [provider.id, await readCachedReply(provider, query, cache)];
  return Object.fromEntries(await Promise.all(ONLINE_PROVIDERS.map(read)));
}

/**
 * Asks each online source that is on, once per run. `replies` holds each one's answer so far, its cached reply standing
 * in until a new one comes. Stopping the last run and starting this one wait until the on-device rows are painted.
 */
export function useReplies(query, runId) {
  const wanted = useMemo(() => ({ query, runId }), [query, runId]);
  const started = useAfterPaint(wanted, wanted);
  const online = useRun(started);
  return started === wanted ? online : { ...online, ...NOT_YET_ASKED };
}

function useRun({ query, runId }) {
  const client = useQueryClient();
  const cache = useCaches().replies;
  const run = `${runId}:${query}`;
  const allowed = useProvidersFor(run);
  const providers = query ? allowed : [];

  const cached = useQuery({
    queryKey: [REPLIES, run, 'cached'],
    queryFn: () => readCachedReplies(query, cache),
    enabled: Boolean(query),
  }).data;

  // A query that loses its last observer has its signal aborted, so a new search stops the one before.
  const outcomes = useQueries({
    queries: providers.map((provider) => ({
      queryKey: [REPLIES, run, provider.id],
      queryFn: ({ signal }) => askProvider(provider, query, { signal, cache }),
    })),
    combine: (results) =>
      results.map(({ data, isFetching }, index) => ({ id: providers[index].id, ...(!isFetching && data) })),
  });

  useEffect(() => {
    if (query) client.removeQueries({ queryKey: [REPLIES], predicate: (old) => old.getObserversCount() === 0 });
  }, [client, query, run]);

  const replies = useMemo(() => {
    const answered = outcomes.map(({ id, reply }) => [id, reply ?? cached?.[id]]).filter(([, reply]) => reply);
    return answered.length > 0 ? Object.fromEntries(answered) : NOT_YET_ASKED.replies;
  }, [outcomes, cached]);

  const isWaiting = outcomes.some(({ reply, failure }) => !reply && !failure) || (outcomes.length > 0 && !cached);
  // Until one source has answered or all have failed, it is not known which of the two notices is true.
  const isNoticeKnown = !isWaiting || outcomes.some(({ reply }) => reply);

  return {
    replies,
    isWaiting,
    ...failuresOf(isNoticeKnown ? outcomes : []),
    // Only the active ones, since a source that failed may have been switched off since.
    retry: () =>
      client.refetchQueries({
        queryKey: [REPLIES, run],
        type: 'active',
        predicate: ({ state }) => state.data?.failure,
      }),
  };
}
