import { useEffect } from 'react';

import { Bracket } from '@/components/Bracket';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/types';
import { selectDateKey } from '@/store/clock/slice';
import { selectNightlySet } from '@/store/nightlySets/selectors';
import { pickFilm, undoLastPick } from '@/store/nightlySets/thunks';

export function GauntletPage({ navigation, route }: PageProps<'Gauntlet'>) {
  const { dateKey } = route.params;
  const dispatch = useAppDispatch();
  const nightlySet = useAppSelector(state => selectNightlySet(state, dateKey));
  const isPlayable = useAppSelector(selectDateKey) === nightlySet?.dateKey;

  // When 17:00 passes, Tonight shows the new set and says that this one was missed.
  useEffect(() => {
    if (!isPlayable) {
      navigation.popToTop();
    }
  }, [isPlayable, navigation]);

  return (
    nightlySet && (
      <Bracket
        title={nightlySet.theme.title}
        films={nightlySet.films}
        chosenFilmIds={nightlySet.chosenFilmIds}
        onPick={filmId => dispatch(pickFilm(dateKey, filmId))}
        onUndo={() => dispatch(undoLastPick(dateKey))}
        onDecided={() => navigation.replace('Result', { dateKey })}
      />
    )
  );
}
