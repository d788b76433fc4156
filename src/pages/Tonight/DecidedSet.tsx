import { useNavigation } from '@react-navigation/native';

import type { Film } from '@/api/generated';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsDaytime } from '@/store/clock/slice';
import type { NightlySetView } from '@/store/nightlySets/selectors';

import { CountdownCard } from './Countdown';
import { ReminderOffer } from './ReminderOffer';
import { TonightHeader } from './TonightHeader';
import { WinnerCard } from './WinnerCard';

/** Tonight once the current set has a winner. */
export function DecidedSet({ nightlySet, winner }: { nightlySet: NightlySetView; winner: Film }) {
  const { dateKey, theme } = nightlySet;
  const navigation = useNavigation();
  const period = useAppSelector(selectIsDaytime) ? 'Last night' : "Tonight's film";
  return (
    <ScrollScreen refreshControl={<SyncRefreshControl />}>
      <TonightHeader overline={`${period} · ${theme.title}`} title="You picked" />
      <WinnerCard winner={winner} onPress={() => navigation.navigate('Result', { dateKey })} />
      <CountdownCard />
      <ReminderOffer />
    </ScrollScreen>
  );
}
