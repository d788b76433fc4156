import { StyleSheet, View } from 'react-native';

import type { FilmSummary } from '@/api/generated';
import { formatRating, formatYearAndRuntime } from '@/utils/filmText';

import { Icon } from './Icon';
import { Text } from './Text';

interface FilmFactsProps {
  film: FilmSummary;
  variant: 'caption' | 'detail';
  color: 'text' | 'secondaryText';
}

/** Year, runtime and rating on one line. */
export function FilmFacts({ film, variant, color }: FilmFactsProps) {
  const yearAndRuntime = formatYearAndRuntime(film);
  return (
    <View style={styles.line}>
      {yearAndRuntime !== '' && (
        <Text variant={variant} color={color}>{`${yearAndRuntime} ·`}</Text>
      )}
      <Icon name="star" color="rating" size={14} />
      <Text variant={variant} color="rating">
        {formatRating(film.voteAverage)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
});
