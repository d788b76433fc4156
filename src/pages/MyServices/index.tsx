import { ScrollView, StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { Button } from '@/components/Button';
import { OfflineState } from '@/components/OfflineState';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useProviders } from '@/hooks/useProviders';
import type { PageProps } from '@/router/types';
import { changePreferences, selectPreferences } from '@/store/preferences/slice';
import { sizes, spacing } from '@/styles/theme';

import { ServiceList } from './ServiceList';

export function MyServicesPage({ navigation }: PageProps<'MyServices'>) {
  const dispatch = useAppDispatch();
  const { subscribedProviderIds } = useAppSelector(selectPreferences);
  const { providers, isError, retryRequest } = useProviders();

  // Also the only way to remove a service that the current country does not list.
  const clearButton = subscribedProviderIds.length > 0 && (
    <Button
      variant="text"
      label="Clear all"
      onPress={() => dispatch(changePreferences({ subscribedProviderIds: [] }))}
    />
  );

  return (
    <Screen
      header={<StackHeader exit="close" title="My services" action={clearButton} />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Text color="secondaryText" style={styles.section}>
        Your nightly four come from these first.
      </Text>
      {providers && <ServiceList providers={providers} />}
      {!providers && isError && (
        <ScrollView contentContainerStyle={tw`grow`}>
          <OfflineState
            message="Connect to see the services in your country."
            onRetry={retryRequest}
          />
        </ScrollView>
      )}
      {!providers && !isError && (
        <View style={styles.section}>
          <SkeletonList rowCount={6} rowHeight={sizes.control} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
