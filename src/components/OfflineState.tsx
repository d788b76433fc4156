import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function OfflineState({ message, onRetry }: { message: string; onRetry: () => void }) {
  return (
    <EmptyState icon="wifi-off" title="You're offline" message={message}>
      <Button variant="pill" icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
