import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { FilmSummary } from '@/api/generated';
import { MOTION_DURATION_MS } from '@/styles/theme';

import { FilmCard } from '../FilmCard';

const APPEARANCES = {
  undecided: { opacity: 1, scale: 1 },
  chosen: { opacity: 1, scale: 1.05 },
  eliminated: { opacity: 0.2, scale: 0.92 },
};

function getAppearance(filmId: number, chosenFilmId: number | undefined) {
  if (chosenFilmId === undefined) {
    return APPEARANCES.undecided;
  }
  return chosenFilmId === filmId ? APPEARANCES.chosen : APPEARANCES.eliminated;
}

interface EntrantProps {
  film: FilmSummary;
  chosenFilmId: number | undefined;
  posterHeight: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function Entrant({ film, chosenFilmId, posterHeight, isDisabled, onPress }: EntrantProps) {
  const { opacity, scale } = getAppearance(film.tmdbId, chosenFilmId);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: MOTION_DURATION_MS }),
    transform: [{ scale: withTiming(scale, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Animated.View needsOffscreenAlphaCompositing style={[styles.entrant, animatedStyle]}>
      <FilmCard
        film={film}
        posterHeight={posterHeight}
        titleLineCount={3}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  entrant: { flex: 1 },
});
