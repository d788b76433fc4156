import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ReminderBlockedNotice } from '@/components/ReminderBlockedNotice';
import { useOffer } from '@/hooks/useOffer';
import { useReminder } from '@/hooks/useReminder';

export function ReminderOffer() {
  const { isOpen, closeOffer } = useOffer('reminder');
  const { isActive, isBlocked, reminderTime, setReminderOn } = useReminder();
  if (!isOpen || isActive) {
    return null;
  }
  if (isBlocked) {
    return <ReminderBlockedNotice />;
  }
  return (
    <Notice icon="bell-outline" message={`Get a reminder at ${reminderTime} each night?`}>
      <Button variant="link" label="Remind me" onPress={() => setReminderOn(true)} />
      <IconButton
        icon="close"
        label="No thanks"
        color="secondaryText"
        size={20}
        onPress={closeOffer}
      />
    </Notice>
  );
}
