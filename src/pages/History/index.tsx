import { View } from 'react-native';
import tw from 'twrnc';

import { EmptyState } from '@/components/EmptyState';
import { FILM_ROW_HEIGHT } from '@/components/FilmRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonList } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';

import { HistoryRow } from './HistoryRow';
import { useHistory } from './useHistory';

export function HistoryPage() {
  const { entries, isFetching, isError, loadNextPage, retryRequest } = useHistory();
  return (
    <Screen header={<StackHeader exit="back" title="History" />}>
      <ScreenList
        data={entries}
        keyExtractor={({ dateKey }) => dateKey}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        onEndReached={loadNextPage}
        ListEmptyComponent={
          isFetching || isError ? null : (
            <EmptyState
              icon="history"
              title="No past nights yet"
              message="Pick tonight's film and it appears here."
            />
          )
        }
        ListFooterComponent={
          <View style={tw`pt-4`}>
            {isFetching && (
              <SkeletonList rowCount={entries.length === 0 ? 4 : 1} rowHeight={FILM_ROW_HEIGHT} />
            )}
            {isError && (
              <OfflineNotice
                message="You're offline, so some nights may be missing."
                onRetry={retryRequest}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
