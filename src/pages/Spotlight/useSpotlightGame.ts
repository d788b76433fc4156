import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsTapLocked } from '@/hooks/useIsTapLocked';
import type { NightlySetView } from '@/store/nightlySets/selectors';
import { recordSpotlightGame } from '@/store/nightlySets/thunks';
import {
  createSpotlightPuzzles,
  SPOTLIGHT_ROUND_COUNT,
  type SpotlightAnswer,
} from '@/utils/spotlight';

/** One game. Remounting the caller starts another, with new targets and crops. */
export function useSpotlightGame({ dateKey, films }: NightlySetView) {
  const dispatch = useAppDispatch();
  const [puzzles] = useState(() => createSpotlightPuzzles(films));
  const [answers, setAnswers] = useState<SpotlightAnswer[]>([]);
  const [roundIndex, setRoundIndex] = useState(0);
  const [isWidened, setIsWidened] = useState(false);
  const isLocked = useIsTapLocked(roundIndex);

  function submitAnswer(targetFilmId: number, answerFilmId: number): void {
    const nextAnswers = [...answers, { targetFilmId, answerFilmId, widened: isWidened }];
    setAnswers(nextAnswers);
    if (nextAnswers.length === SPOTLIGHT_ROUND_COUNT) {
      dispatch(recordSpotlightGame(dateKey, nextAnswers));
    }
    void notificationAsync(
      answerFilmId === targetFilmId
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
  }

  function advanceRound(): void {
    setRoundIndex(roundIndex + 1);
    setIsWidened(false);
  }

  return {
    puzzles,
    answers,
    roundIndex,
    isWidened,
    isLocked,
    widenCrop: () => setIsWidened(true),
    submitAnswer,
    advanceRound,
  };
}
