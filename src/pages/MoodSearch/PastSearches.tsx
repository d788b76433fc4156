import type { MoodSearch } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPastSearches } from '@/store/moodSearches/slice';

import { RowSection } from './RowSection';

export function PastSearches({ onOpen }: { onOpen: (search: MoodSearch) => void }) {
  const searches = useAppSelector(selectPastSearches);
  if (searches.length === 0) {
    return null;
  }
  return (
    <RowSection heading="Past searches">
      {searches.map(search => (
        <ListRow
          key={search.id}
          icon="history"
          label={search.query}
          onPress={() => onOpen(search)}
        />
      ))}
    </RowSection>
  );
}
