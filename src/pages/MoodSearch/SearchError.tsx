import type { ApiError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { OfflineState } from '@/components/OfflineState';
import { formatRetryDelay } from '@/utils/dateText';

export function SearchError({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  if (error.code === 'rate_limited') {
    return (
      <EmptyState
        icon="timer-sand"
        title="That's a lot of searching"
        message={`You've reached this hour's limit. Try again ${formatRetryDelay(error.retryAfterSeconds)}.`}
      />
    );
  }
  return <OfflineState message="Mood Search needs a connection." onRetry={onRetry} />;
}
