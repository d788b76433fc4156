import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface OfflineNoticeProps {
  message?: string;
  onRetry: () => void;
}

export function OfflineNotice({ message = "You're offline", onRetry }: OfflineNoticeProps) {
  return (
    <ErrorNotice icon="wifi-off" message={message}>
      <Button variant="link" label="Retry" onPress={onRetry} />
    </ErrorNotice>
  );
}
