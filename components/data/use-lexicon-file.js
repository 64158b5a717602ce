import { useQuery } from '@tanstack/react-query';

import { readLexiconFile } from '../../api/lexicon/read-lexicon-file';

/**
 * Reads a part of the lexicon once its first user has been drawn, and keeps `open(...bytes)` until that part is asked
 * for from other `files`.
 */
export function useLexiconFile(name, open, { files = [name], isNeeded = true } = {}) {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['lexicon', name, files],
    enabled: isNeeded,
    async queryFn({ client }) {
      try {
        return open(...(await Promise.all(files.map((file) => readLexiconFile(file)))));
      } catch {
        return null;
      } finally {
        client.removeQueries({ queryKey: ['lexicon', name], type: 'inactive', fetchStatus: 'idle' });
      }
    },
  });
  const isBroken = data === null;
  return { opened: data ?? null, isBroken, isLoading: isFetching, retry: () => isBroken && refetch() };
}
