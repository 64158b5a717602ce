import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { composeDefinition } from '../../api/definitions/compose-definition.js';
import { deviceEntryOf } from '../../api/definitions/device-entry.js';
import { dictionariesOn, getDefinition, getRecording } from '../../api/definitions/get-definition.js';
import { cleanQuery } from '../../api/text/clean-query.js';
import { selectPlan } from '../../api/store/entitlement.js';
import { selectSettings } from '../../api/store/settings.js';
import { useAccent } from '../data/use-accent.js';
import { useDictionary } from '../data/use-dictionary.js';
import { useEngine } from '../data/use-engine.js';
import { useSourcesOff } from '../data/use-sources-off.js';
import { useCaches } from '../data/store-provider.js';

/** The stored cache remembers answers, so React Query forgets each one as soon as its sheet closes. */
function useLookUp(kind, lookUp, word, options) {
  const cache = useCaches().definitions;
  return useQuery({
    queryKey: [kind, word, options],
    queryFn: ({ signal }) => lookUp(word, { ...options, cache, signal }),
    enabled: Boolean(word),
    gcTime: 0,
  });
}

/** A row's entry as the plan allows it: the lexicon's at once, completed by the online dictionaries. */
export function useDefinition(row) {
  const word = cleanQuery(row.word).query;
  const [accent] = useAccent();
  const plan = useSelector(selectPlan);
  const { showExplicit } = useSelector(selectSettings);
  const sourcesOff = useSourcesOff();

  const { engine, isBroken: isEngineBroken, retry: retryEngine } = useEngine();
  const { dictionary, isBroken, isLoading, retry: retryDictionary } = useDictionary();
  const online = useLookUp('definition', getDefinition, word, { sourcesOff });
  const recording = useLookUp('recording', getRecording, plan.hasDefinitionExtras ? word : undefined, {
    sourcesOff,
    accent,
  });

  // Until both files have been read, what is shown would be replaced as the writer reads it.
  const hasLexiconSpoken = Boolean((dictionary || isBroken) && (engine || isEngineBroken));

  const onDevice = useMemo(() => {
    if (!word) return {};
    const entry = hasLexiconSpoken && dictionary ? deviceEntryOf({ dictionary, engine }, { ...row, word }) : undefined;
    const { variant = row.variant } = entry ?? {};
    const query = row.kind && row.fromQuery;
    return { entry, spoken: engine?.describe(word, { variant, query, reading: row.reading }) };
  }, [row, word, hasLexiconSpoken, dictionary, engine]);

  const composed = composeDefinition(
    { word, accent, ...onDevice, online: hasLexiconSpoken ? online.data : null, recording: recording.data },
    plan,
    showExplicit,
  );

  function statusOf() {
    if (composed.definition.meanings.length > 0) return 'found';
    if (!hasLexiconSpoken || isLoading || online.isFetching) return 'loading';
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
