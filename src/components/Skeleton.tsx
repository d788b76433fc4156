import range from 'lodash/range';
import { useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius, spacing } from '@/styles/theme';

const PULSE_DURATION_MS = 800;
const REPEAT_FOREVER = -1;

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

export function SkeletonList({ rowCount, rowHeight }: { rowCount: number; rowHeight: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {range(rowCount).map(rowIndex => (
        <Skeleton key={rowIndex} style={{ height: rowHeight }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colors.card },
  list: { gap: spacing.sm },
});
