import { useNavigation } from '@react-navigation/native';

import { FilmCard } from '@/components/FilmCard';
import { OfflineNotice } from '@/components/OfflineNotice';
import type { NightlySetView } from '@/store/nightlySets/selectors';
import { formatDateKey } from '@/utils/dateText';

import { FilmGrid } from './FilmGrid';
import { TonightHeader } from './TonightHeader';

interface OfflineFallbackProps {
  previousSet: NightlySetView;
  onRetry: () => void;
}

/** The last set that the phone has, read-only, while the current one cannot be loaded. */
export function OfflineFallback({ previousSet, onRetry }: OfflineFallbackProps) {
  const { dateKey, theme, films, winner } = previousSet;
  const navigation = useNavigation();
  return (
    <>
      <TonightHeader
        overline={formatDateKey(dateKey)}
        title={theme.title}
        blurb={winner ? `You picked ${winner.title}.` : 'You missed this night.'}
      />
      <OfflineNotice message="You're offline. Here are your last four." onRetry={onRetry} />
      <FilmGrid>
        {films.map(film => (
          <FilmCard
            key={film.tmdbId}
            film={film}
            onPress={() => navigation.navigate('FilmDetail', { film, source: 'detail' })}
          />
        ))}
      </FilmGrid>
    </>
  );
}
