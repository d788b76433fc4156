import { toApiError } from '@/api/errors';
import type { FilmSummary } from '@/api/generated';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFilm } from '@/hooks/useFilm';
import type { SaveSource } from '@/store/savedFilms/slice';

import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { SkeletonList } from '../Skeleton';
import { FilmActions } from './FilmActions';
import { FilmHero } from './FilmHero';
import { Overview } from './Overview';
import { ProviderSection } from './ProviderSection';

function OverviewPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (error === undefined) {
    return <SkeletonList rowCount={3} rowHeight={18} />;
  }
  if (toApiError(error).code === 'film_not_found') {
    return <Notice icon="filmstrip-off" message="There are no more details about this film." />;
  }
  return <OfflineNotice message="You're offline, so some details are missing." onRetry={onRetry} />;
}

interface FilmProfileProps {
  summary: FilmSummary;
  source: SaveSource;
  /** Presents the film as a gauntlet's winner, under this label. */
  winnerLabel?: string;
}

/** The content of Result and Film detail. It shows `summary` at once, and the rest as it loads. */
export function FilmProfile({ summary, source, winnerLabel }: FilmProfileProps) {
  const { film, error, retryRequest } = useFilm(summary.tmdbId);
  useAnnouncement(winnerLabel && `${winnerLabel}: ${summary.title}`);
  return (
    <>
      <FilmHero summary={summary} film={film} winnerLabel={winnerLabel} />
      {film ? (
        <Overview overview={film.overview} />
      ) : (
        <OverviewPlaceholder error={error} onRetry={retryRequest} />
      )}
      <FilmActions film={summary} trailerUrl={film?.trailerUrl ?? null} source={source} />
      <ProviderSection tmdbId={summary.tmdbId} />
    </>
  );
}
