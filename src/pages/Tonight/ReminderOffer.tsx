import { OfferNotice } from '@/components/OfferNotice';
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
    <OfferNotice
      icon="bell-outline"
      message={`Get a reminder at ${reminderTime} each night?`}
      acceptLabel="Remind me"
      onAccept={() => setReminderOn(true)}
      onDismiss={closeOffer}
    />
  );
}
