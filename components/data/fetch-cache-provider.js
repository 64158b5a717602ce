import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

// A word leaves the device only on the writer's own action, and the lexicon needs no network, so React Query never
// pauses, retries or refetches by itself.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  retryOnMount: false,
  refetchOnMount: false,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
};

export function FetchCacheProvider({ children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
