import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNightlySet } from '@/store/nightlySets/selectors';
import { getPreviousDateKey } from '@/utils/dateKey';

/** Says that the set before `dateKey` was left unfinished, if it was. */
export function MissedNotice({ dateKey }: { dateKey: string }) {
  const previousDateKey = getPreviousDateKey(dateKey);
  const previousSet = useAppSelector(state => selectNightlySet(state, previousDateKey));
  if (!previousSet || previousSet.state === 'decided') {
    return null;
  }
  return (
    <Notice
      icon="clock-alert-outline"
      message={`Missed: “${previousSet.theme.title}” closed at 17:00.`}
    />
  );
}
