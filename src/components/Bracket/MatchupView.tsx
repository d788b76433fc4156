import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import tw from 'twrnc';

import type { FilmSummary } from '@/api/generated';
import { useFilm } from '@/hooks/useFilm';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, MOTION_DURATION_MS, POSTER_ASPECT_RATIO, radius, spacing } from '@/styles/theme';
import type { Matchup } from '@/utils/bracket';

import { Text } from '../Text';
import { Entrant } from './Entrant';

const DIVIDER_SIZE = 44;

function Synopsis({ tmdbId }: { tmdbId: number }) {
  const { film } = useFilm(tmdbId);
  const lineCount = useIsCompactScreen() ? 4 : 6;
  const lineLimit = useIsLargeText() ? undefined : lineCount;
  return (
    <Text variant="detail" color="secondaryText" numberOfLines={lineLimit} style={tw`flex-1 px-1`}>
      {film?.overview}
    </Text>
  );
}

interface MatchupViewProps {
  matchup: Matchup<FilmSummary>;
  chosenFilmId: number | undefined;
  isDisabled: boolean;
  onChoose: (filmId: number) => void;
}

export function MatchupView({ matchup, chosenFilmId, isDisabled, onChoose }: MatchupViewProps) {
  const cardWidth = (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2;
  const posterHeight = cardWidth / POSTER_ASPECT_RATIO;
  const films = [matchup.left, matchup.right];
  return (
    <Animated.View entering={FadeInRight.duration(MOTION_DURATION_MS)} style={styles.matchup}>
      <View style={styles.row}>
        {films.map(film => (
          <Entrant
            key={film.tmdbId}
            film={film}
            chosenFilmId={chosenFilmId}
            posterHeight={posterHeight}
            isDisabled={isDisabled}
            onPress={() => onChoose(film.tmdbId)}
          />
        ))}
        <View style={[styles.divider, { top: (posterHeight - DIVIDER_SIZE) / 2 }]} aria-hidden>
          <Text variant="numeral" allowFontScaling={false}>
            or
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        {films.map(film => (
          <Synopsis key={film.tmdbId} tmdbId={film.tmdbId} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  matchup: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  divider: {
    position: 'absolute',
    width: DIVIDER_SIZE,
    height: DIVIDER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
