import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilmSummary } from '@/api/generated';
import { colors, POSTER_ASPECT_RATIO, radius, spacing } from '@/styles/theme';
import { formatFilmLabel } from '@/utils/filmText';

import { FilmFacts } from './FilmFacts';
import { Icon } from './Icon';
import { Poster } from './Poster';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const THUMBNAIL_HEIGHT = 90;
const THUMBNAIL_WIDTH = THUMBNAIL_HEIGHT * POSTER_ASPECT_RATIO;
export const FILM_ROW_HEIGHT = THUMBNAIL_HEIGHT + 2 * spacing.sm;

interface FilmRowProps extends TouchableProps {
  film: FilmSummary;
  note: string;
  /** A separate control that replaces the chevron. */
  accessory?: ReactNode;
}

export function FilmRow({ film, note, accessory, ...touchableProps }: FilmRowProps) {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${formatFilmLabel(film)}. ${note}`}
        {...touchableProps}
        style={styles.button}
      >
        <Poster film={film} isThumbnail style={styles.thumbnail} />
        <View style={styles.lines}>
          <Text variant="bodyBold">{film.title}</Text>
          <FilmFacts film={film} variant="caption" color="secondaryText" />
          <Text variant="detail">{note}</Text>
        </View>
        {accessory === undefined && <Icon name="chevron-right" color="secondaryText" />}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, borderRadius: radius.thumbnail },
  lines: { flex: 1, gap: 3 },
});
