import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import tw from 'twrnc';

import type { Film, FilmSummary } from '@/api/generated';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MOTION_DURATION_MS, POSTER_ASPECT_RATIO, radius, spacing } from '@/styles/theme';
import { getGenreNames, joinFacts } from '@/utils/filmText';
import { getLanguageName } from '@/utils/languages';

import { Chip } from '../Chip';
import { FilmFacts } from '../FilmFacts';
import { Poster } from '../Poster';
import { Text } from '../Text';

const MAX_GENRE_COUNT = 3;
const LONG_TITLE_LENGTH = 32;

function formatCertification(certification: string): string {
  return certification === 'NR' ? 'Not rated' : `Rated ${certification}`;
}

interface FilmHeroProps {
  summary: FilmSummary;
  /** Undefined until the full film has loaded. */
  film: Film | undefined;
  winnerLabel: string | undefined;
}

export function FilmHero({ summary, film, winnerLabel }: FilmHeroProps) {
  const isLargeText = useIsLargeText();
  const entrance = winnerLabel === undefined ? FadeIn : ZoomIn;
  return (
    <View style={[styles.hero, !isLargeText && styles.sideBySide]}>
      <Animated.View entering={entrance.duration(MOTION_DURATION_MS)} style={styles.posterColumn}>
        <Poster film={summary} style={styles.poster} />
      </Animated.View>
      <View style={[styles.lines, !isLargeText && tw`flex-1`]}>
        {winnerLabel !== undefined && <Text variant="label">{winnerLabel}</Text>}
        <Text
          variant={summary.title.length > LONG_TITLE_LENGTH ? 'heading' : 'filmTitle'}
          role="heading"
        >
          {summary.title}
        </Text>
        <FilmFacts film={summary} variant="detail" color="text" />
        {film && (
          <>
            <Text variant="detail">
              {joinFacts([
                film.certification && formatCertification(film.certification),
                getLanguageName(film.originalLanguage),
              ])}
            </Text>
            <View style={styles.genres}>
              {getGenreNames(film.genreIds)
                .slice(0, MAX_GENRE_COUNT)
                .map(genreName => (
                  <Chip key={genreName} label={genreName} />
                ))}
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  posterColumn: { width: '40%' },
  poster: { aspectRatio: POSTER_ASPECT_RATIO, borderRadius: radius.card },
  lines: { gap: spacing.xs },
  genres: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
