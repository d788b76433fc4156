import { useState } from 'react';

import { useListNightlySetsQuery } from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHistoryEntries } from '@/store/history/selectors';

export function useHistory() {
  const storedEntries = useAppSelector(selectHistoryEntries);
  const [cursor, setCursor] = useState<string>();
  const { data: page, isFetching, isError, refetch } = useListNightlySetsQuery({ cursor });
  const nextCursor = isError ? null : (page?.nextCursor ?? null);

  return {
    // Online, the list ends where the last page does, so that scrolling refreshes the older
    // entries and fills any gap before them. Offline, it shows all that the phone has.
    entries: storedEntries.filter(entry => nextCursor === null || entry.dateKey >= nextCursor),
    isFetching,
    isError,
    loadNextPage: () => setCursor(nextCursor ?? cursor),
    retryRequest: () => void refetch(),
  };
}
