import { skipToken } from '@reduxjs/toolkit/query/react';

import { useListProvidersQuery } from '@/api/generated';
import { selectCountry } from '@/store/preferences/slice';
import { selectProviders } from '@/store/providers/slice';

import { useAppSelector } from './useAppStore';

/** Returns the streaming services of the user's country, most popular first. */
export function useProviders() {
  const country = useAppSelector(selectCountry);
  const providers = useAppSelector(state => selectProviders(state, country));
  const { isError, refetch } = useListProvidersQuery(country === null ? skipToken : { country });
  return { providers, isError, retryRequest: () => void refetch() };
}
