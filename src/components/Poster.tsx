import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { FilmSummary } from '@/api/generated';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useConfig } from '@/services/context';
import { colors, MOTION_DURATION_MS, spacing } from '@/styles/theme';
import { getPosterUrl } from '@/utils/posterUrl';

import { Icon } from './Icon';
import { Text } from './Text';

// A short phone's grid shows only half of each poster, and the upper half holds the faces.
const UPPER_CROP_POSITION = { top: '15%', left: '50%' } as const;

interface PosterProps {
  film: FilmSummary;
  /** A thumbnail is too small for the title, which its row shows anyway. */
  isThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Badges, drawn over the image. */
  children?: ReactNode;
}

/** The image covers a title card, which therefore shows when it is missing, loading or failed. */
export function Poster({ film, isThumbnail = false, style, children }: PosterProps) {
  const { imageBaseUrl } = useConfig();
  const isCompact = useIsCompactScreen();
  return (
    <View style={[styles.poster, style]}>
      <View style={[StyleSheet.absoluteFill, styles.titleCard]} aria-hidden>
        <Icon name="filmstrip" color="secondaryText" />
        {!isThumbnail && (
          <Text
            variant="numeral"
            color="secondaryText"
            isCentered
            numberOfLines={3}
            allowFontScaling={false}
          >
            {film.title}
          </Text>
        )}
      </View>
      {film.posterPath !== null && (
        <Image
          source={getPosterUrl(imageBaseUrl, film.posterPath)}
          cachePolicy="memory-disk"
          contentPosition={isCompact ? UPPER_CROP_POSITION : 'center'}
          transition={MOTION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { overflow: 'hidden', backgroundColor: colors.control },
  titleCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
