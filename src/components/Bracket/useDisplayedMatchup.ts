import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { FilmSummary } from '@/api/generated';
import type { Matchup } from '@/utils/bracket';

/** Taps are ignored for this long after a pick, so that a double tap cannot decide two rounds. */
const PICK_LOCK_MS = 300;

interface RecentPick {
  matchup: Matchup<FilmSummary>;
  chosenFilmId: number;
}

/** Reports a pick at once, and keeps its matchup on screen while the pick animates. */
export function useDisplayedMatchup(
  currentMatchup: Matchup<FilmSummary> | undefined,
  onPick: (filmId: number) => void,
) {
  const [recentPick, setRecentPick] = useState<RecentPick | null>(null);

  useEffect(() => {
    if (!recentPick) {
      return;
    }
    const timeout = setTimeout(() => setRecentPick(null), PICK_LOCK_MS);
    return () => clearTimeout(timeout);
  }, [recentPick]);

  function chooseFilm(chosenFilmId: number): void {
    if (recentPick || !currentMatchup) {
      return;
    }
    setRecentPick({ matchup: currentMatchup, chosenFilmId });
    onPick(chosenFilmId);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  return {
    matchup: recentPick?.matchup ?? currentMatchup,
    chosenFilmId: recentPick?.chosenFilmId,
    chooseFilm,
  };
}
