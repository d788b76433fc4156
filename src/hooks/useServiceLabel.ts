import { selectPreferences } from '@/store/preferences/slice';

import { useAppSelector } from './useAppStore';
import { useProviderList } from './useProviderList';

/** Says whether a film is on the user's services. Null without services or a provider list. */
export function useServiceLabel(tmdbId: number): { text: string; isOwnService: boolean } | null {
  const { subscribedProviderIds } = useAppSelector(selectPreferences);
  const { providerList, ownServiceNames } = useProviderList(tmdbId);
  if (subscribedProviderIds.length === 0 || !providerList) {
    return null;
  }
  const [serviceName] = ownServiceNames;
  return { text: serviceName ?? 'Not on your services', isOwnService: serviceName !== undefined };
}
