import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { View } from 'react-native';
import tw from 'twrnc';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineState } from '@/components/OfflineState';
import { Skeleton } from '@/components/Skeleton';
import { BRACKET_SIZE } from '@/utils/bracket';

import { FilmGrid } from './FilmGrid';

export type LoadStatus = 'loading' | 'offline' | 'noMatchingFilms' | 'wrongDate';

export function SetPlaceholder({ status, onRetry }: { status: LoadStatus; onRetry: () => void }) {
  const navigation = useNavigation();
  switch (status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Loading" style={tw`grow gap-3`}>
          <FilmGrid>
            {range(BRACKET_SIZE).map(index => (
              <Skeleton key={index} style={tw`grow`} />
            ))}
          </FilmGrid>
        </View>
      );
    case 'offline':
      return <OfflineState message="Connect to get tonight's four films." onRetry={onRetry} />;
    case 'noMatchingFilms':
      return (
        <EmptyState
          icon="filter-off-outline"
          title="No four films fit your filters"
          message="Allow longer films, or turn off Family-friendly only."
        >
          <Button
            variant="pill"
            label="Change filters"
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        </EmptyState>
      );
    case 'wrongDate':
      return (
        <EmptyState
          icon="calendar-alert"
          title="Check your phone's date"
          message="It looks a few days off. Set it to automatic, then try again."
        >
          <Button variant="pill" icon="refresh" label="Retry" onPress={onRetry} />
        </EmptyState>
      );
  }
}
