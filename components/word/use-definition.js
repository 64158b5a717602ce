import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { composeDefinition } from '../../api/definitions/compose-definition.js';
import { dictionariesOn, getDefinition, getRecording } from '../../api/definitions/get-definition.js';
import { cleanQuery } from '../../api/text/clean-query.js';
import { selectPlan } from '../../api/store/entitlement.js';
import { selectSettings } from '../../api/store/settings.js';
import { useDictionary } from '../data/use-dictionary.js';
import { useEngine } from '../data/use-engine.js';
import { useSourcesOff } from '../data/use-sources-off.js';
import { useCaches } from '../data/store-provider.js';

/** The stored cache remembers answers, so React Query forgets each one as soon as its sheet closes. */
function useLookUp(kind, lookUp, word, sourcesOff) {
  const cache = useCaches().definitions;
  return useQuery({
    queryKey: [kind, word, sourcesOff],
    queryFn: ({ signal }) => lookUp(word, { cache, sourcesOff, signal }),
    enabled: Boolean(word),
    gcTime: 0,
  });
}

/** A word's entry as the plan allows it: the lexicon's at once, completed by the online dictionaries. */
export function useDefinition(text) {
  const word = cleanQuery(text ?? '').query;
  const plan = useSelector(selectPlan);
  const { showExplicit } = useSelector(selectSettings);
  const sourcesOff = useSourcesOff();

  const { engine, retry: retryEngine } = useEngine();
  const { dictionary, isBroken, isLoading, retry: retryDictionary } = useDictionary();
  const online = useLookUp('definition', getDefinition, word, sourcesOff);
  const recording = useLookUp('recording', getRecording, plan.hasDefinitionExtras ? word : undefined, sourcesOff);

  const composed = useMemo(() => {
    const parts = {
      word,
      entry: word && dictionary?.lookUp(word, { showExplicit }),
      spoken: word && engine?.describe(word),
      // Held back until the lexicon has spoken, or its text would be replaced as the writer reads it.
      online: dictionary || isBroken ? online.data : null,
      recording: recording.data,
    };
    return composeDefinition(parts, plan, showExplicit);
  }, [word, dictionary, isBroken, engine, online.data, recording.data, plan, showExplicit]);

  function statusOf() {
    if (composed.definition.meanings.length > 0) return 'found';
    if (isLoading || online.isFetching) return 'loading';
    const isOnlyDictionary = !isBroken && dictionariesOn(sourcesOff).length === 0;
    return !word || online.data?.notFound || isOnlyDictionary ? 'notFound' : 'failed';
  }

  return {
    ...composed,
    status: statusOf(),
    retry() {
      retryEngine();
      retryDictionary();
      for (const lookUp of [online, recording]) if (lookUp.data === null) lookUp.refetch();
    },
  };
}
