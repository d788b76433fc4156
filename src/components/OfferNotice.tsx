import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

interface OfferNoticeProps {
  icon: IconName;
  message: string;
  acceptLabel: string;
  onAccept: () => void;
  onDismiss: () => void;
}

export function OfferNotice({ icon, message, acceptLabel, onAccept, onDismiss }: OfferNoticeProps) {
  return (
    <Notice icon={icon} message={message}>
      <Button variant="link" label={acceptLabel} onPress={onAccept} />
      <IconButton
        icon="close"
        label="No thanks"
        color="secondaryText"
        size={20}
        onPress={onDismiss}
      />
    </Notice>
  );
}
