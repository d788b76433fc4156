import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilmSummary } from '@/api/generated';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsTapLocked } from '@/hooks/useIsTapLocked';
import { spacing } from '@/styles/theme';
import { getBracketState, getCurrentMatchup, getWinner, ROUND_COUNT } from '@/utils/bracket';

import { Button } from '../Button';
import { RoundIndicator } from '../RoundIndicator';
import { ScrollScreen } from '../ScrollScreen';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';
import { MatchupView } from './MatchupView';
import { useDisplayedMatchup } from './useDisplayedMatchup';

interface BracketProps {
  title: string;
  films: FilmSummary[];
  chosenFilmIds: number[];
  onPick: (filmId: number) => void;
  onUndo: () => void;
  /** Called after the last pick has animated. */
  onDecided: (winner: FilmSummary) => void;
}

/** The gauntlet screen for any four films. The caller stores the picks. */
export function Bracket({ title, films, chosenFilmIds, onPick, onUndo, onDecided }: BracketProps) {
  const isCompact = useIsCompactScreen();
  const isTapLocked = useIsTapLocked();
  const currentMatchup = getCurrentMatchup(films, chosenFilmIds);
  const { matchup, chosenFilmId, chooseFilm } = useDisplayedMatchup(currentMatchup, onPick);
  const winner = matchup ? undefined : getWinner(films, chosenFilmIds);
  const canUndo = getBracketState(chosenFilmIds) === 'inProgress';

  const reportWinner = useEffectEvent(onDecided);
  useEffect(() => {
    if (winner) {
      reportWinner(winner);
    }
  }, [winner]);

  useAnnouncement(
    matchup &&
      `Round ${matchup.round} of ${ROUND_COUNT}: ${matchup.left.title} or ${matchup.right.title}`,
  );

  return (
    <ScrollScreen
      header={<StackHeader exit="close" title={title} />}
      footer={
        <Button
          variant="text"
          icon="undo"
          label="Undo last pick"
          isDisabled={!canUndo}
          onPress={onUndo}
        />
      }
    >
      {matchup && (
        <>
          <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
            <RoundIndicator round={matchup.round} roundCount={ROUND_COUNT} />
            <Text variant={isCompact ? 'prompt' : 'screenTitle'} role="heading" isCentered>
              {matchup.round === ROUND_COUNT ? 'The final pick' : 'Which one tonight?'}
            </Text>
          </View>
          <MatchupView
            key={matchup.round}
            matchup={matchup}
            chosenFilmId={chosenFilmId}
            isDisabled={isTapLocked}
            onChoose={chooseFilm}
          />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  compactPrompt: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: 0 },
});
