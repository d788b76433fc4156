import { useState } from 'react';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/ListRow';
import { ReminderBlockedNotice } from '@/components/ReminderBlockedNotice';
import { useReminder } from '@/hooks/useReminder';
import { useServices } from '@/services/context';

import { SwitchRow } from './SwitchRow';

export function ReminderSettings() {
  const { TimePicker } = useServices();
  const { isActive, isBlocked, reminderTime, setReminderOn, setReminderTime } = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: string): void {
    setIsPickerOpen(false);
    setReminderTime(time);
  }

  return (
    <Card>
      <SwitchRow
        icon="bell-outline"
        label="Nightly reminder"
        isOn={isActive}
        onChange={setReminderOn}
      />
      {isBlocked && <ReminderBlockedNotice />}
      <LinkRow
        icon="clock-outline"
        label="Time"
        value={reminderTime}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          time={reminderTime}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
