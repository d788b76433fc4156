import { useEffect, useState } from 'react';

import { TAP_LOCK_MS } from '@/constants/interaction';

/**
 * True for `TAP_LOCK_MS` after mounting and after each change of `stepIndex`, when new controls
 * can receive the second tap of a double tap.
 */
export function useIsTapLocked(stepIndex = 0): boolean {
  const [unlockedStepIndex, setUnlockedStepIndex] = useState<number>();

  useEffect(() => {
    const timeout = setTimeout(() => setUnlockedStepIndex(stepIndex), TAP_LOCK_MS);
    return () => clearTimeout(timeout);
  }, [stepIndex]);

  return unlockedStepIndex !== stepIndex;
}
