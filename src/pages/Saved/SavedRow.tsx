import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FilmRow } from '@/components/FilmRow';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectLocalTime } from '@/store/clock/slice';
import { type SavedFilmRecord, selectSavedFilmRecord } from '@/store/savedFilms/slice';
import { setFilmWatched } from '@/store/savedFilms/thunks';
import { colors, radius, spacing } from '@/styles/theme';
import { formatDay } from '@/utils/dateText';

const DELETE_SWIPE_DISTANCE = 96;

/** As wide as the row, so that a completed swipe carries the row off screen. */
function renderDeleteBackground() {
  return (
    <View style={styles.deleteBackground}>
      <Icon name="trash-can" size={26} />
    </View>
  );
}

interface SavedRowProps {
  filmId: number;
  onDelete: (record: SavedFilmRecord) => void;
}

/** Selects its own record, so that a change to one film renders one row. */
export const SavedRow = memo(function SavedRow({ filmId, onDelete }: SavedRowProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const localTime = useAppSelector(selectLocalTime);
  const record = useAppSelector(state => selectSavedFilmRecord(state, filmId));
  if (!record) {
    return null;
  }

  const { film, watched, savedAt } = record;
  return (
    <ReanimatedSwipeable
      testID={`saved-row-${filmId}`}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      onSwipeableOpen={() => onDelete(record)}
      containerStyle={styles.swipeable}
    >
      <FilmRow
        film={film}
        note={watched ? 'Watched' : `Saved ${formatDay(savedAt, localTime)}`}
        onPress={() => navigation.navigate('FilmDetail', { film, source: 'detail' })}
        accessibilityActions={[{ name: 'delete', label: 'Remove from Saved' }]}
        onAccessibilityAction={() => onDelete(record)}
        accessory={
          <IconButton
            role="checkbox"
            aria-checked={watched}
            label={`Watched ${film.title}`}
            icon={watched ? 'check-circle' : 'check-circle-outline'}
            color={watched ? 'success' : 'secondaryText'}
            onPress={() => dispatch(setFilmWatched(filmId, !watched))}
          />
        }
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { borderRadius: radius.card },
  deleteBackground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.accent,
  },
});
