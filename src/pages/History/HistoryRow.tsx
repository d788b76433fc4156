import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import type { HistoryEntry } from '@/api/generated';
import { Card } from '@/components/Card';
import { FilmRow } from '@/components/FilmRow';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/theme';
import { formatDateKey } from '@/utils/dateText';
import { MAX_SPOTLIGHT_SCORE } from '@/utils/spotlight';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { dateKey, themeTitle, winner, spotlightScore } = entry;
  const navigation = useNavigation();
  return (
    <View style={styles.entry}>
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Text variant="label" color="secondaryText" role="heading">
          {formatDateKey(dateKey)}
        </Text>
        {spotlightScore !== null && (
          <Text variant="label" color="rating">
            {`Spotlight ${spotlightScore}/${MAX_SPOTLIGHT_SCORE}`}
          </Text>
        )}
      </View>
      {winner ? (
        <FilmRow
          film={winner}
          note={themeTitle}
          onPress={() => navigation.navigate('FilmDetail', { film: winner, source: 'winner' })}
        />
      ) : (
        <Card>
          <ListRow icon="sleep" label={themeTitle} value="Missed" />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm, paddingTop: spacing.sm },
});
