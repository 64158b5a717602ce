import { useQuery } from '@tanstack/react-query';
import zipObject from 'lodash/zipObject';

import { readLexiconFile } from '../../api/lexicon/read-lexicon-file';

/**
 * Reads a part of the lexicon once its first user has been drawn, and keeps `open(...bytes)` until that part is asked
 * for from other `files`.
 */
export function useLexiconFile(name, open, { files = [name], isNeeded = true } = {}) {
  const part = ['lexicon', name];
  const { data, isFetching, refetch } = useQuery({
    queryKey: [...part, files],
    enabled: isNeeded,
    async queryFn({ client }) {
      // The accents share their largest file, so a switch reads only the other one.
      const held = Object.assign({}, ...client.getQueriesData({ queryKey: part }).map(([, each]) => each?.bytesOf));
      try {
        const bytes = await Promise.all(files.map((file) => held[file] ?? readLexiconFile(file)));
        return { opened: open(...bytes), bytesOf: zipObject(files, bytes) };
      } catch {
        return null;
      } finally {
        client.removeQueries({ queryKey: part, type: 'inactive', fetchStatus: 'idle' });
      }
    },
  });
  const isBroken = data === null;
  return { opened: data?.opened ?? null, isBroken, isLoading: isFetching, retry: () => isBroken && refetch() };
}
