import { Chip } from '@/components/Chip';
import { FILM_ROW_HEIGHT } from '@/components/FilmRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SkeletonList } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import type { SearchAccess } from '@/store/moodSearches/selectors';

import { AccessNotice } from './AccessNotice';
import { ExampleMoods } from './ExampleMoods';
import { PastSearches } from './PastSearches';
import { QueryField } from './QueryField';
import { SearchError } from './SearchError';
import { SearchResults } from './SearchResults';
import { useMoodSearch } from './useMoodSearch';

const QUOTA_LABELS: Record<SearchAccess['kind'], string> = {
  guest: '1 free a day',
  available: '1 left today',
  exhausted: '0 left today',
  unlimited: 'Unlimited',
};

export function MoodSearchPage() {
  const { access, text, shownSearch, isPending, error, changeText, submitQuery, openPastSearch } =
    useMoodSearch();

  function renderOutcome() {
    if (isPending) {
      return <SkeletonList rowCount={4} rowHeight={FILM_ROW_HEIGHT} />;
    }
    if (error) {
      return <SearchError error={error} onRetry={submitQuery} />;
    }
    return shownSearch ? (
      <SearchResults search={shownSearch} />
    ) : (
      <ExampleMoods onChoose={changeText} />
    );
  }

  return (
    <ScrollScreen
      contentKey={shownSearch?.id}
      header={
        <>
          <TabHeader title="Mood Search" action={<Chip label={QUOTA_LABELS[access.kind]} />} />
          <QueryField
            text={text}
            isLocked={access.kind === 'exhausted'}
            isPending={isPending}
            onChangeText={changeText}
            onSubmit={submitQuery}
          />
        </>
      }
    >
      <AccessNotice access={access} />
      {renderOutcome()}
      <PastSearches onOpen={openPastSearch} />
    </ScrollScreen>
  );
}
