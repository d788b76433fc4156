import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { Film } from '@/api/generated';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useConfig } from '@/services/context';
import { colors, MOTION_DURATION_MS, spacing } from '@/styles/theme';
import { getPosterUrl } from '@/utils/posterUrl';
import type { SpotlightPuzzle } from '@/utils/spotlight';

import { type CropStage, getCropGeometry } from './cropGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TIMING = { duration: MOTION_DURATION_MS };

interface PosterCropProps {
  puzzle: SpotlightPuzzle<Film>;
  stage: CropStage;
  /** The side of the square viewport. */
  size: number;
}

/**
 * An SVG aperture over the poster. The poster is not an SVG `Image`, because that would bypass
 * expo-image's disk cache and fail offline.
 */
export function PosterCrop({ puzzle: { target, cropCenter }, stage, size }: PosterCropProps) {
  const { imageBaseUrl } = useConfig();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const { posterSize, scale, offsetX, offsetY, apertureRadius } = getCropGeometry(
    stage,
    cropCenter,
    size,
  );

  const posterStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(scale, TIMING) },
      { translateX: withTiming(offsetX, TIMING) },
      { translateY: withTiming(offsetY, TIMING) },
    ],
  }));
  const animatedRadius = useDerivedValue(() => withTiming(apertureRadius, TIMING));
  const rimProps = useAnimatedProps(() => ({ r: animatedRadius.get() }));
  // The mask is a ring whose stroke, `size` wide, covers everything outside the aperture.
  const maskProps = useAnimatedProps(() => ({ r: animatedRadius.get() + size / 2 }));
  const ringProps = { cx: size / 2, cy: size / 2, fill: 'none' };

  if (hasLoadFailed) {
    return (
      <View style={[styles.failure, { minHeight: size }]}>
        <OfflineNotice
          message="This poster isn't on your phone yet."
          onRetry={() => setHasLoadFailed(false)}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={
        stage === 'revealed' ? `The poster of ${target.title}` : `A ${stage} crop of a poster`
      }
      style={[styles.viewport, { width: size, height: size }]}
    >
      <Animated.View style={[posterSize, posterStyle]}>
        <Image
          source={target.posterPath && getPosterUrl(imageBaseUrl, target.posterPath)}
          cachePolicy="memory-disk"
          onError={() => setHasLoadFailed(true)}
          style={styles.poster}
        />
      </Animated.View>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <AnimatedCircle
          {...ringProps}
          stroke={colors.background}
          strokeWidth={size}
          animatedProps={maskProps}
        />
        <AnimatedCircle
          {...ringProps}
          stroke={colors.outline}
          strokeWidth={3}
          animatedProps={rimProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  poster: { flex: 1, borderRadius: spacing.xxl, backgroundColor: colors.card },
  failure: { justifyContent: 'center' },
});
