import { Platform } from 'react-native';

import { useLinkOpener } from '@/hooks/useLinkOpener';

const MANAGE_SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** Returns a function that opens the store's own subscription settings. */
export function useSubscriptionManager(): () => void {
  const openLink = useLinkOpener();
  return () => openLink(MANAGE_SUBSCRIPTIONS_URL);
}
