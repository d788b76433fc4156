import { useState } from 'react';

import type { Film } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppStore';
import { replaceSeenFilm, undoSeenFilmReplacement } from '@/store/seenFilms/thunks';

interface UndoPrompt {
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

export function useSeenFilmUndo(dateKey: string) {
  const dispatch = useAppDispatch();
  const [undoPrompt, setUndoPrompt] = useState<UndoPrompt | null>(null);

  function markFilmSeen({ tmdbId, title }: Film): void {
    const replacement = dispatch(replaceSeenFilm(dateKey, tmdbId));
    setUndoPrompt({
      message:
        replacement.alternateFilmId === undefined
          ? `Marked ${title} as seen`
          : `Swapped out ${title}`,
      onUndo: () => dispatch(undoSeenFilmReplacement(replacement)),
      onDismiss: () => setUndoPrompt(null),
    });
  }

  return { undoPrompt, markFilmSeen };
}
