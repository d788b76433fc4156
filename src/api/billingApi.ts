import pTimeout from 'p-timeout';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Product } from '@/services/types';

import { baseApi } from './baseApi';
import type { ApiDependencies } from './baseQuery';

/** The store's products as a query, so that they load, fail and refetch as server data does. */
export const { useGetProductsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getProducts: build.query<Product[], undefined>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as ApiDependencies).services;
        try {
          const options = { milliseconds: REQUEST_TIMEOUT_MS };
          const products = await pTimeout(billing.getProducts(), options);
          return { data: products };
        } catch {
          return { error: { code: 'offline', status: null } };
        }
      },
    }),
  }),
});
