import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/types';
import { selectNightlySet } from '@/store/nightlySets/selectors';

import { SpotlightGame } from './SpotlightGame';

export function SpotlightPage({ route }: PageProps<'Spotlight'>) {
  const nightlySet = useAppSelector(state => selectNightlySet(state, route.params.dateKey));
  const [gameIndex, setGameIndex] = useState(0);
  return (
    nightlySet && (
      <SpotlightGame
        key={gameIndex}
        nightlySet={nightlySet}
        onPlayAgain={() => setGameIndex(gameIndex + 1)}
      />
    )
  );
}
