import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Poster } from '@/components/Poster';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { NightlySetView } from '@/store/nightlySets/selectors';
import { MOTION_DURATION_MS, POSTER_ASPECT_RATIO, radius, spacing } from '@/styles/theme';
import {
  getAnswerPoints,
  getSpotlightScore,
  MAX_SPOTLIGHT_SCORE,
  type SpotlightAnswer,
} from '@/utils/spotlight';

function getHeadline(score: number): string {
  if (score === MAX_SPOTLIGHT_SCORE) {
    return 'A perfect eye';
  }
  return score > MAX_SPOTLIGHT_SCORE / 2 ? 'Well spotted' : 'Tricky posters';
}

interface SpotlightSummaryProps {
  nightlySet: NightlySetView;
  answers: SpotlightAnswer[];
  onPlayAgain: () => void;
}

export function SpotlightSummary({ nightlySet, answers, onPlayAgain }: SpotlightSummaryProps) {
  const navigation = useNavigation();
  const score = getSpotlightScore(answers);
  const scoreLabel = `You scored ${score} out of ${MAX_SPOTLIGHT_SCORE}`;
  useAnnouncement(scoreLabel);

  return (
    <ScrollScreen
      header={<StackHeader exit="close" title="Spotlight" />}
      footer={
        <>
          <Button label="Back to your film" onPress={() => navigation.goBack()} />
          <Button variant="secondary" label="Play again" onPress={onPlayAgain} />
        </>
      }
    >
      <View style={styles.summary}>
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
          <Text variant="prompt" role="heading" isCentered>
            {getHeadline(score)}
          </Text>
          <Text variant="hero" color="rating" aria-label={scoreLabel} isCentered>
            {`${score} / ${MAX_SPOTLIGHT_SCORE}`}
          </Text>
        </Animated.View>
        <View style={styles.posters}>
          {answers.map(answer => {
            const film = nightlySet.films.find(({ tmdbId }) => tmdbId === answer.targetFilmId);
            const points = getAnswerPoints(answer);
            return (
              film && (
                <Poster key={film.tmdbId} film={film} style={styles.poster}>
                  <Badge
                    label={`+${points}`}
                    color={points > 0 ? 'success' : 'text'}
                    style={styles.points}
                  />
                </Poster>
              )
            );
          })}
        </View>
        <Chip label={`Best score: ${nightlySet.spotlightScore ?? score}`} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  posters: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.md },
  points: { alignSelf: 'flex-end', margin: spacing.sm },
  poster: {
    flex: 1,
    aspectRatio: POSTER_ASPECT_RATIO,
    borderRadius: radius.card,
  },
});
