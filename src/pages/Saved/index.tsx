import { EmptyState } from '@/components/EmptyState';
import { HelpMePickButton } from '@/components/HelpMePickButton';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Snackbar } from '@/components/Snackbar';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { TabHeader } from '@/components/TabHeader';

import { SavedRow } from './SavedRow';
import { useSavedList } from './useSavedList';

export function SavedPage() {
  const { filmIds, canRunGauntlet, getUnwatchedFilms, deleteRecord, undoPrompt } = useSavedList();
  return (
    <Screen
      header={
        <TabHeader
          title="Saved"
          action={
            canRunGauntlet && <HelpMePickButton getCandidates={getUnwatchedFilms} source="detail" />
          }
        />
      }
      snackbar={undoPrompt && <Snackbar key={undoPrompt.message} {...undoPrompt} />}
    >
      <ScreenList
        data={filmIds}
        keyExtractor={String}
        renderItem={({ item }) => <SavedRow filmId={item} onDelete={deleteRecord} />}
        refreshControl={<SyncRefreshControl />}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title="Films you save appear here."
            message="Tap Save on any film to keep it for another night."
          />
        }
      />
    </Screen>
  );
}
