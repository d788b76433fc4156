import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { useCountryName } from '@/hooks/useCountryName';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import { useProviderList } from '@/hooks/useProviderList';
import { sizes, spacing } from '@/styles/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { OfflineNotice } from '../OfflineNotice';
import { SkeletonList } from '../Skeleton';
import { Text } from '../Text';
import { ProviderGroup } from './ProviderGroup';

function ProviderCard({ tmdbId }: { tmdbId: number }) {
  const openLink = useLinkOpener();
  const { providerList, ownServiceNames, otherServiceNames, isError, retryRequest } =
    useProviderList(tmdbId);
  if (!providerList) {
    return isError ? (
      <OfflineNotice onRetry={retryRequest} />
    ) : (
      <SkeletonList rowCount={1} rowHeight={140} />
    );
  }

  const { stream, rent, buy, link } = providerList;
  const hasOffers = stream.length + rent.length + buy.length > 0;
  const openWatchPage = () => openLink(link);
  return (
    <Card style={styles.card}>
      {!hasOffers && (
        <Text style={styles.emptyMessage}>Not streaming in your country right now.</Text>
      )}
      <ProviderGroup
        label="Stream"
        ownNames={ownServiceNames}
        names={otherServiceNames}
        onPress={openWatchPage}
      />
      <ProviderGroup label="Rent" names={rent} onPress={openWatchPage} />
      <ProviderGroup label="Buy" names={buy} onPress={openWatchPage} />
      <View style={styles.credit}>
        <Text variant="caption" color="secondaryText" style={tw`flex-1`}>
          Streaming data by JustWatch
        </Text>
        {hasOffers && <Button variant="link" label="Watch options" onPress={openWatchPage} />}
      </View>
    </Card>
  );
}

export function ProviderSection({ tmdbId }: { tmdbId: number }) {
  const countryName = useCountryName();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          Where to stream
        </Text>
        <Text variant="detail" color="secondaryText">
          {countryName}
        </Text>
      </View>
      <ProviderCard tmdbId={tmdbId} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  card: { paddingTop: spacing.xs, paddingLeft: spacing.md },
  emptyMessage: { paddingTop: spacing.md, paddingRight: spacing.md },
  credit: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
});
