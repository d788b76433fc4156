import { useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectTimeZone } from '@/store/clock/slice';
import type { SearchAccess } from '@/store/moodSearches/selectors';

/** `resetsAt` is midnight unless the phone has changed zone since the search. */
function formatResetTime(resetsAt: string, timeZone: string): string {
  const time = DateTime.fromISO(resetsAt, { zone: timeZone }).toFormat('HH:mm');
  return time === '00:00' ? 'midnight' : time;
}

/** Explains why `access` allows no search, and renders nothing when it allows one. */
export function AccessNotice({ access }: { access: SearchAccess }) {
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  if (access.kind === 'guest') {
    return (
      <Notice icon="account-outline" message="Sign in for one free search a day.">
        <Button variant="link" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </Notice>
    );
  }
  if (access.kind === 'exhausted') {
    return (
      <Notice
        icon="clock-outline"
        message={`Your next free search arrives at ${formatResetTime(access.resetsAt, timeZone)}.`}
      >
        <Button variant="link" label="Get Pro" onPress={() => navigation.navigate('Paywall')} />
      </Notice>
    );
  }
  return null;
}
