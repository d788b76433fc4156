import { MAX_REPLAY_COUNT } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectDateKey, selectIsDaytime } from '@/store/clock/slice';
import { selectNightlySet } from '@/store/nightlySets/selectors';

export function useResult(dateKey: string) {
  const nightlySet = useAppSelector(state => selectNightlySet(state, dateKey));
  const isCurrentSet = useAppSelector(selectDateKey) === dateKey;
  const isDaytime = useAppSelector(selectIsDaytime);
  return {
    winner: nightlySet?.winner ?? null,
    winnerLabel: isCurrentSet && !isDaytime ? "Tonight's film" : 'Your pick',
    canReplay:
      isCurrentSet && nightlySet !== undefined && nightlySet.replayCount < MAX_REPLAY_COUNT,
  };
}
