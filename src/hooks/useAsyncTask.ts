import { useState } from 'react';

import { type ApiError, toApiError } from '@/api/errors';

/** Tracks a task that the user waits for, such as signing in. */
export function useAsyncTask() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  const clearError = () => setError(null);

  function runTask(task: () => Promise<unknown>): void {
    clearError();
    setIsPending(true);
    task()
      .catch((taskError: unknown) => setError(toApiError(taskError)))
      .finally(() => setIsPending(false));
  }

  return { runTask, isPending, error, clearError };
}
