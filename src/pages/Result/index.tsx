import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { FilmProfile } from '@/components/FilmProfile';
import { PosterBackdrop } from '@/components/PosterBackdrop';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import type { PageProps } from '@/router/types';

import { ReplayButton } from './ReplayButton';
import { ServicesOffer } from './ServicesOffer';
import { useResult } from './useResult';

export function ResultPage({ navigation, route }: PageProps<'Result'>) {
  const { dateKey } = route.params;
  const { winner, winnerLabel, canReplay } = useResult(dateKey);
  const isFocused = useIsFocused();

  // A replay, on this phone or another, removes the winner.
  useEffect(() => {
    if (!winner && isFocused) {
      navigation.replace('Gauntlet', { dateKey });
    }
  }, [dateKey, isFocused, navigation, winner]);

  return (
    winner && (
      <ScrollScreen
        backdrop={<PosterBackdrop posterPath={winner.posterPath} />}
        header={
          <StackHeader exit="close" action={canReplay && <ReplayButton dateKey={dateKey} />} />
        }
        footer={
          <Button
            icon="spotlight-beam"
            label="Play Spotlight"
            onPress={() => navigation.navigate('Spotlight', { dateKey })}
          />
        }
      >
        <FilmProfile summary={winner} source="winner" winnerLabel={winnerLabel} />
        <ServicesOffer />
      </ScrollScreen>
    )
  );
}
