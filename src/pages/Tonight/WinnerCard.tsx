import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Film } from '@/api/generated';
import { FilmCard } from '@/components/FilmCard';
import { Icon } from '@/components/Icon';
import { POSTER_ASPECT_RATIO, spacing } from '@/styles/theme';

const CAPTION_HEIGHT = 52;

/** Takes the screen's free height, and the width at which the poster keeps its proportions. */
export function WinnerCard({ winner, onPress }: { winner: Film; onPress: () => void }) {
  const [height, setHeight] = useState(0);
  const width = Math.max(0, height - CAPTION_HEIGHT) * POSTER_ASPECT_RATIO;
  return (
    <View style={styles.area} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={[styles.card, { width }]}>
        <FilmCard
          film={winner}
          titleLineCount={2}
          onPress={onPress}
          accessory={
            <View style={styles.chevron}>
              <Icon name="chevron-right" />
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 280, alignItems: 'center' },
  card: { flexGrow: 1, minWidth: '52%', maxWidth: '100%' },
  chevron: { paddingVertical: spacing.md, paddingRight: spacing.xs, pointerEvents: 'none' },
});
