import { StyleSheet, View } from 'react-native';

import type { Film } from '@/api/generated';
import { Button } from '@/components/Button';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { colors, sizes, spacing } from '@/styles/theme';
import type { SpotlightAnswer } from '@/utils/spotlight';

function getMark(filmId: number, answer: SpotlightAnswer | undefined) {
  if (filmId === answer?.targetFilmId) {
    return { icon: 'check', style: styles.correct } as const;
  }
  return filmId === answer?.answerFilmId ? ({ icon: 'close', style: styles.wrong } as const) : null;
}

interface AnswerButtonsProps {
  films: Film[];
  /** Undefined until the round is answered. */
  answer: SpotlightAnswer | undefined;
  isLocked: boolean;
  onAnswer: (filmId: number) => void;
}

export function AnswerButtons({ films, answer, isLocked, onAnswer }: AnswerButtonsProps) {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.list}>
      {films.map(({ tmdbId, title }) => {
        const mark = getMark(tmdbId, answer);
        return (
          <Button
            key={tmdbId}
            variant="secondary"
            label={title}
            icon={mark?.icon}
            isDisabled={isLocked || answer !== undefined}
            onPress={() => onAnswer(tmdbId)}
            style={[styles.button, isCompact && styles.compactButton, mark?.style]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  button: { borderWidth: 2, borderColor: colors.control, paddingVertical: 2 },
  compactButton: { minHeight: sizes.touchTarget },
  correct: { opacity: 1, borderColor: colors.success },
  wrong: { opacity: 1, borderColor: colors.accent },
});
