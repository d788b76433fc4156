import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import tw from 'twrnc';

import { Button } from '@/components/Button';
import { LinkRow, ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLocalTime } from '@/store/clock/slice';
import { selectEntitlement, selectIsPro } from '@/store/entitlement/slice';
import { formatDay } from '@/utils/dateText';

import { useSubscriptionManager } from './useSubscriptionManager';

function formatRenewal(expiresAt: string, inTrial: boolean, localTime: DateTime): string {
  // Pro outlasts `expiresAt` only during the offline grace period.
  if (Date.parse(expiresAt) < localTime.toMillis()) {
    return 'Connect to confirm your renewal';
  }
  return `${inTrial ? 'Free trial, renews' : 'Renews'} ${formatDay(expiresAt, localTime)}`;
}

export function SubscriptionRow() {
  const navigation = useNavigation();
  const openSubscriptionManager = useSubscriptionManager();
  const localTime = useAppSelector(selectLocalTime);
  const isPro = useAppSelector(selectIsPro);
  const { plan, inTrial, expiresAt } = useAppSelector(selectEntitlement);

  if (!isPro || expiresAt === null) {
    return (
      <LinkRow
        icon="creation"
        label="Get Pro"
        value="Unlimited searches"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <ListRow
      icon="creation"
      label={`Pro · ${plan}`}
      description={formatRenewal(expiresAt, inTrial, localTime)}
      accessory={
        <Button variant="link" label="Manage" onPress={openSubscriptionManager} style={tw`px-0`} />
      }
    />
  );
}
