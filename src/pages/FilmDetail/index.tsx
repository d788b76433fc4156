import { FilmProfile } from '@/components/FilmProfile';
import { PosterBackdrop } from '@/components/PosterBackdrop';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import type { PageProps } from '@/router/types';

export function FilmDetailPage({ route }: PageProps<'FilmDetail'>) {
  const { film, source, isWinner } = route.params;
  return (
    <ScrollScreen
      backdrop={<PosterBackdrop posterPath={film.posterPath} />}
      header={<StackHeader exit="back" />}
    >
      <FilmProfile
        summary={film}
        source={source}
        winnerLabel={isWinner ? 'Your pick' : undefined}
      />
    </ScrollScreen>
  );
}
