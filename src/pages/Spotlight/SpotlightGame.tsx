import { StyleSheet, useWindowDimensions, View } from 'react-native';
import tw from 'twrnc';

import { Button } from '@/components/Button';
import { RoundIndicator } from '@/components/RoundIndicator';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { NightlySetView } from '@/store/nightlySets/selectors';
import { sizes, spacing } from '@/styles/theme';
import {
  getAnswerPoints,
  getSpotlightScore,
  SPOTLIGHT_ROUND_COUNT,
  type SpotlightAnswer,
} from '@/utils/spotlight';

import { AnswerButtons } from './AnswerButtons';
import { PosterCrop } from './PosterCrop';
import { SpotlightSummary } from './SpotlightSummary';
import { useSpotlightGame } from './useSpotlightGame';

function getPrompt(answer: SpotlightAnswer | undefined): string {
  if (!answer) {
    return 'Whose poster is this?';
  }
  const points = getAnswerPoints(answer);
  return points > 0 ? `Correct! +${points}` : 'Not this time';
}

interface SpotlightGameProps {
  nightlySet: NightlySetView;
  onPlayAgain: () => void;
}

export function SpotlightGame({ nightlySet, onPlayAgain }: SpotlightGameProps) {
  const {
    puzzles,
    answers,
    roundIndex,
    isWidened,
    isLocked,
    widenCrop,
    submitAnswer,
    advanceRound,
  } = useSpotlightGame(nightlySet);
  const cropSize = Math.round(useWindowDimensions().height * (useIsCompactScreen() ? 0.25 : 0.31));
  const puzzle = puzzles[roundIndex];
  const answer = answers[roundIndex];
  const round = roundIndex + 1;
  const prompt = getPrompt(answer);
  useAnnouncement(puzzle && `Round ${round}. ${prompt}`);

  if (!puzzle) {
    return <SpotlightSummary nightlySet={nightlySet} answers={answers} onPlayAgain={onPlayAgain} />;
  }

  const unansweredStage = isWidened ? 'wide' : 'tight';
  const score = getSpotlightScore(answers);
  const scoreText = (
    <Text variant="label" color="rating" style={tw`px-3`}>
      {`${score} ${score === 1 ? 'pt' : 'pts'}`}
    </Text>
  );
  return (
    <ScrollScreen header={<StackHeader exit="close" title="Spotlight" action={scoreText} />}>
      <View style={styles.puzzle}>
        <RoundIndicator round={round} roundCount={SPOTLIGHT_ROUND_COUNT} />
        <PosterCrop
          key={round}
          puzzle={puzzle}
          stage={answer ? 'revealed' : unansweredStage}
          size={cropSize}
        />
        {answer ? (
          <Button
            label={round < SPOTLIGHT_ROUND_COUNT ? 'Next poster' : 'See your score'}
            onPress={advanceRound}
            style={styles.nextButton}
          />
        ) : (
          <Button
            variant="text"
            icon="arrow-expand-all"
            label={isWidened ? 'Widened: 1 point' : 'Widen (1 point instead of 3)'}
            isDisabled={isWidened || isLocked}
            onPress={widenCrop}
          />
        )}
        <Text variant="prompt" role="heading" isCentered>
          {prompt}
        </Text>
      </View>
      <AnswerButtons
        films={nightlySet.films}
        answer={answer}
        isLocked={isLocked}
        onAnswer={filmId => submitAnswer(puzzle.target.tmdbId, filmId)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  puzzle: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  nextButton: { alignSelf: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.xxl },
});
