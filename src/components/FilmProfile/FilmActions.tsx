import { StyleSheet, View } from 'react-native';

import type { FilmSummary } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { useServices } from '@/services/context';
import type { SaveSource } from '@/store/savedFilms/slice';
import { showSnackbar } from '@/store/snackbar/slice';
import { spacing } from '@/styles/theme';
import { formatShareMessage } from '@/utils/filmText';

import { Button } from '../Button';

interface FilmActionsProps {
  film: FilmSummary;
  trailerUrl: string | null;
  source: SaveSource;
}

export function FilmActions({ film, trailerUrl, source }: FilmActionsProps) {
  const dispatch = useAppDispatch();
  const openLink = useLinkOpener();
  const { shareService } = useServices();
  const { isSaved, toggleSaved } = useSaveToggle(film, source);

  function shareFilm(): void {
    shareService
      .shareMessage(formatShareMessage(film))
      .catch(() => dispatch(showSnackbar("Couldn't share this film.")));
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Unsave' : 'Save'}
        onPress={toggleSaved}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon="share-variant"
        label="Share"
        onPress={shareFilm}
        style={styles.action}
      />
      {trailerUrl !== null && (
        <Button
          variant="secondary"
          icon="play"
          label="Trailer"
          onPress={() => openLink(trailerUrl)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '31%', paddingHorizontal: spacing.sm },
});
