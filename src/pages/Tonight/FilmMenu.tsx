import type { Film } from '@/api/generated';
import { type Choice, ChoiceSheet } from '@/components/ChoiceSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { selectSeenFilmRecord } from '@/store/seenFilms/slice';
import { setFilmSeen } from '@/store/seenFilms/thunks';

interface FilmMenuProps {
  film: Film;
  onMarkSeen: () => void;
  onOpenDetail: () => void;
  onDismiss: () => void;
}

export function FilmMenu({ film, onMarkSeen, onOpenDetail, onDismiss }: FilmMenuProps) {
  const dispatch = useAppDispatch();
  const { isSaved, toggleSaved } = useSaveToggle(film, 'detail');
  const isSeen = useAppSelector(
    state => selectSeenFilmRecord(state, film.tmdbId)?.deletedAt === null,
  );
  const markUnseen = () => dispatch(setFilmSeen(film.tmdbId, false));

  const choices: Choice[] = [
    isSeen
      ? { icon: 'eye-off-outline', label: "Haven't seen it", onPress: markUnseen }
      : { icon: 'eye-check-outline', label: 'Seen it', onPress: onMarkSeen },
    isSaved
      ? { icon: 'bookmark', label: 'Unsave', onPress: toggleSaved }
      : { icon: 'bookmark-outline', label: 'Save', onPress: toggleSaved },
    { icon: 'information-outline', label: 'Details', onPress: onOpenDetail },
  ];
  return <ChoiceSheet title={film.title} choices={choices} onDismiss={onDismiss} />;
}
