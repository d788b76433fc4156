import { skipToken } from '@reduxjs/toolkit/query/react';
import partition from 'lodash/partition';

import { useGetProviderListQuery } from '@/api/generated';
import { selectCountry, selectPreferences } from '@/store/preferences/slice';
import { selectIsProviderListFresh } from '@/store/providers/selectors';
import { selectProviderList } from '@/store/providers/slice';

import { useAppSelector } from './useAppStore';

/** Returns the cached list for the user's country, and refetches it if it is over 24 hours old. */
export function useProviderList(tmdbId: number) {
  const country = useAppSelector(selectCountry);
  const { subscribedProviderIds } = useAppSelector(selectPreferences);
  const providerList = useAppSelector(state => selectProviderList(state, tmdbId, country));
  const isFresh = useAppSelector(state => selectIsProviderListFresh(state, tmdbId, country));
  const { isError, refetch } = useGetProviderListQuery(
    isFresh || country === null ? skipToken : { tmdbId, country },
  );

  const [ownServiceNames, otherServiceNames] = partition(providerList?.stream, name => {
    const providerId = providerList?.streamProviderIds[providerList.stream.indexOf(name)];
    return providerId !== undefined && subscribedProviderIds.includes(providerId);
  });

  return {
    providerList,
    ownServiceNames,
    otherServiceNames,
    isError,
    retryRequest: () => void refetch(),
  };
}
