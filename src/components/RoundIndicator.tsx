import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors } from '@/styles/theme';

import { Text } from './Text';

const SIZE = 60;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 4;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_DEGREES = 22;
const TOP_DEGREES = -90;

/** A ring with one arc per round, filled clockwise up to `round`. */
export function RoundIndicator({ round, roundCount }: { round: number; roundCount: number }) {
  const stepDegrees = 360 / roundCount;
  const arcLength = (CIRCUMFERENCE * (stepDegrees - GAP_DEGREES)) / 360;
  return (
    <View
      accessible
      role="img"
      aria-label={`Round ${round} of ${roundCount}`}
      style={styles.indicator}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {range(roundCount).map(arcIndex => {
          const startDegrees = TOP_DEGREES + GAP_DEGREES / 2 + arcIndex * stepDegrees;
          return (
            <Circle
              key={arcIndex}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={arcIndex < round ? colors.accent : colors.outline}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
              transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <Text variant="numeral" allowFontScaling={false}>{`${round}/${roundCount}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
