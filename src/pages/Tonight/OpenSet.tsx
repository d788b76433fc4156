import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import tw from 'twrnc';

import type { Film } from '@/api/generated';
import { Button } from '@/components/Button';
import { FilmCard } from '@/components/FilmCard';
import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Snackbar } from '@/components/Snackbar';
import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsDaytime } from '@/store/clock/slice';
import type { NightlySetView } from '@/store/nightlySets/selectors';
import { formatDateKey } from '@/utils/dateText';

import { InlineCountdown } from './Countdown';
import { FilmGrid } from './FilmGrid';
import { FilmMenu } from './FilmMenu';
import { MissedNotice } from './MissedNotice';
import { PendingPreferencesNotice } from './PendingPreferencesNotice';
import { TonightHeader } from './TonightHeader';
import { useSeenFilmUndo } from './useSeenFilmUndo';

/** Tonight while the current set is undecided. */
export function OpenSet({ nightlySet }: { nightlySet: NightlySetView }) {
  const { dateKey, theme, films, state } = nightlySet;
  const navigation = useNavigation();
  const isDaytime = useAppSelector(selectIsDaytime);
  const [menuFilm, setMenuFilm] = useState<Film | null>(null);
  const { undoPrompt, markFilmSeen } = useSeenFilmUndo(dateKey);

  const openDetail = (film: Film) => navigation.navigate('FilmDetail', { film, source: 'detail' });
  const openGauntlet = () => navigation.navigate('Gauntlet', { dateKey });
  const overline = isDaytime ? (
    <>
      Still open · new four in <InlineCountdown />
    </>
  ) : (
    `Tonight · ${formatDateKey(dateKey)}`
  );

  return (
    <ScrollScreen
      refreshControl={<SyncRefreshControl />}
      snackbar={undoPrompt && <Snackbar key={undoPrompt.message} {...undoPrompt} />}
      footer={<Button label={state === 'pending' ? 'Start' : 'Continue'} onPress={openGauntlet} />}
    >
      <TonightHeader overline={overline} title={theme.title} blurb={theme.blurb} />
      {state === 'pending' && <MissedNotice dateKey={dateKey} />}
      {state === 'pending' && <PendingPreferencesNotice />}
      <FilmGrid>
        {films.map(film => (
          <FilmCard
            key={film.tmdbId}
            film={film}
            onPress={() => openDetail(film)}
            accessory={
              <IconButton
                icon="dots-vertical"
                label={`Options for ${film.title}`}
                color="secondaryText"
                size={22}
                onPress={() => setMenuFilm(film)}
                style={tw`items-end pr-1`}
              />
            }
          />
        ))}
      </FilmGrid>
      {menuFilm && (
        <FilmMenu
          key={menuFilm.tmdbId}
          film={menuFilm}
          onMarkSeen={() => markFilmSeen(menuFilm)}
          onOpenDetail={() => openDetail(menuFilm)}
          onDismiss={() => setMenuFilm(openFilm => (openFilm === menuFilm ? null : openFilm))}
        />
      )}
    </ScrollScreen>
  );
}
