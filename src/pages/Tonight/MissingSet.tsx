import type { ApiErrorCode } from '@/api/errors';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectDateKey } from '@/store/clock/slice';
import { selectPreviousSet } from '@/store/nightlySets/selectors';
import { requestRefresh, selectRefreshErrorCode } from '@/store/sync/slice';
import { formatDateKey } from '@/utils/dateText';

import { OfflineFallback } from './OfflineFallback';
import { type LoadStatus, SetPlaceholder } from './SetPlaceholder';
import { TonightHeader } from './TonightHeader';

function getLoadStatus(errorCode: ApiErrorCode | null): LoadStatus {
  switch (errorCode) {
    // After a session error, a new session is already requesting the set.
    case 'unauthorized':
    case 'session_ended':
    case null:
      return 'loading';
    case 'no_matching_films':
      return 'noMatchingFilms';
    case 'date_key_out_of_range':
      return 'wrongDate';
    default:
      return 'offline';
  }
}

/** Tonight while the phone has no set for the current `dateKey`. */
export function MissingSet() {
  const dispatch = useAppDispatch();
  const dateKey = useAppSelector(selectDateKey);
  const previousSet = useAppSelector(selectPreviousSet);
  const status = getLoadStatus(useAppSelector(selectRefreshErrorCode));
  const retryLoad = () => dispatch(requestRefresh());

  return (
    <ScrollScreen refreshControl={<SyncRefreshControl />}>
      {status === 'offline' && previousSet ? (
        <OfflineFallback previousSet={previousSet} onRetry={retryLoad} />
      ) : (
        <>
          <TonightHeader overline={formatDateKey(dateKey)} title="Tonight" />
          <SetPlaceholder status={status} onRetry={retryLoad} />
        </>
      )}
    </ScrollScreen>
  );
}
