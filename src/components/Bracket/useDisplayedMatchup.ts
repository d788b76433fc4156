import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { FilmSummary } from '@/api/generated';
import { TAP_LOCK_MS } from '@/constants/interaction';
import type { Matchup } from '@/utils/bracket';

interface RecentPick {
  matchup: Matchup<FilmSummary>;
  chosenFilmId: number;
}

/** Reports a pick at once, then keeps its matchup on screen and ignores taps while it animates. */
export function useDisplayedMatchup(
  currentMatchup: Matchup<FilmSummary> | undefined,
  onPick: (filmId: number) => void,
) {
  const [recentPick, setRecentPick] = useState<RecentPick | null>(null);

  useEffect(() => {
    if (!recentPick) {
      return;
    }
    const timeout = setTimeout(() => setRecentPick(null), TAP_LOCK_MS);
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
