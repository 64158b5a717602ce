import { useQuery } from '@tanstack/react-query';
import { entitlements } from '../../api/billing/index.js';

export const PRODUCTS_KEY = ['products'];

/** Never kept between visits, since a price or the right to a trial can change. */
export const useProducts = () =>
  useQuery({
    queryKey: PRODUCTS_KEY,
    queryFn: () => entitlements.getProducts(),
    staleTime: 0,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
  });
