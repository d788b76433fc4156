import { useAppSelector } from '@/hooks/useAppStore';
import { selectCurrentSet } from '@/store/nightlySets/selectors';

import { DecidedSet } from './DecidedSet';
import { MissingSet } from './MissingSet';
import { OpenSet } from './OpenSet';

export function TonightPage() {
  const nightlySet = useAppSelector(selectCurrentSet);
  if (!nightlySet) {
    return <MissingSet />;
  }
  if (nightlySet.winner) {
    return <DecidedSet nightlySet={nightlySet} winner={nightlySet.winner} />;
  }
  return <OpenSet key={nightlySet.dateKey} nightlySet={nightlySet} />;
}
