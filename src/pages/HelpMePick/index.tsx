import { useState } from 'react';

import { Bracket } from '@/components/Bracket';
import type { PageProps } from '@/router/types';

/** A gauntlet on saved films or mood results. Its picks are not stored. */
export function HelpMePickPage({ navigation, route }: PageProps<'HelpMePick'>) {
  const { films, source } = route.params;
  const [chosenFilmIds, setChosenFilmIds] = useState<number[]>([]);
  return (
    <Bracket
      title="Help me pick"
      films={films}
      chosenFilmIds={chosenFilmIds}
      onPick={filmId => setChosenFilmIds([...chosenFilmIds, filmId])}
      onUndo={() => setChosenFilmIds(chosenFilmIds.slice(0, -1))}
      onDecided={film => navigation.replace('FilmDetail', { film, source, isWinner: true })}
    />
  );
}
