import { useQuery } from '@tanstack/react-query';

import { readLexiconFile } from '../../api/lexicon/read-lexicon-file';

/** Reads a lexicon file once its first user has been drawn, and keeps `open(bytes)` for the life of the app. */
export function useLexiconFile(name, open, { isNeeded = true } = {}) {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['lexicon', name],
    enabled: isNeeded,
    queryFn: () =>
      readLexiconFile(name)
        .then(open)
        .catch(() => null),
  });
  const isBroken = data === null;
  return { opened: data ?? null, isBroken, isLoading: isFetching, retry: () => isBroken && refetch() };
}
