import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import type { FilmSummary } from '@/api/generated';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServiceLabel } from '@/hooks/useServiceLabel';
import { colors, radius, spacing } from '@/styles/theme';
import { formatFilmLabel, formatRating, formatYearAndRuntime } from '@/utils/filmText';

import { Badge } from './Badge';
import { Poster } from './Poster';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_POSTER_HEIGHT = 72;
/** Large text can leave a screen no free height for the poster to take. */
const LARGE_TEXT_MIN_POSTER_HEIGHT = 230;

interface FilmCardProps {
  film: FilmSummary;
  onPress: () => void;
  isDisabled?: boolean;
  /** By default the poster takes the card's free height. */
  posterHeight?: number;
  titleLineCount?: number;
  /** Shown at the end of the caption. It is outside the card's button, so it can be one itself. */
  accessory?: ReactNode;
}

export function FilmCard({
  film,
  onPress,
  isDisabled,
  posterHeight,
  titleLineCount = 1,
  accessory,
}: FilmCardProps) {
  const serviceLabel = useServiceLabel(film.tmdbId);
  const isLargeText = useIsLargeText();
  const minHeight = isLargeText ? LARGE_TEXT_MIN_POSTER_HEIGHT : MIN_POSTER_HEIGHT;
  const filmLabel = formatFilmLabel(film);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={serviceLabel ? `${filmLabel}, ${serviceLabel.text}` : filmLabel}
        disabled={isDisabled}
        onPress={onPress}
        style={tw`grow`}
      >
        <Poster
          film={film}
          style={posterHeight ? { height: posterHeight } : { flexGrow: 1, minHeight }}
        >
          <View style={styles.badges}>
            <Badge icon="star" color="rating" label={formatRating(film.voteAverage)} />
            {serviceLabel && (
              <Badge
                color={serviceLabel.isOwnService ? 'success' : 'text'}
                label={serviceLabel.text}
                style={tw`shrink`}
              />
            )}
          </View>
        </Poster>
        <View style={[styles.caption, accessory !== undefined && styles.captionWithAccessory]}>
          <Text variant="label" numberOfLines={isLargeText ? undefined : titleLineCount}>
            {film.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatYearAndRuntime(film)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  badges: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: 6,
  },
  caption: { gap: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  captionWithAccessory: { paddingRight: spacing.xl },
  accessory: { position: 'absolute', right: 0, bottom: spacing.xs, pointerEvents: 'box-none' },
});
