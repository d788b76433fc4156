import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/styles/theme';

const COLUMN_COUNT = 2;

/** Lays out keyed cards in two columns that share the screen's free height. */
export function FilmGrid({ children }: { children: ReactElement[] }) {
  return chunk(children, COLUMN_COUNT).map((cards, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {cards.map(card => (
        <Animated.View
          key={card.key}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={styles.cell}
        >
          {card}
        </Animated.View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
