import { Linking } from 'react-native';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

export function ReminderBlockedNotice() {
  return (
    <ErrorNotice
      icon="bell-off-outline"
      message="To get reminders, allow notifications for Duskpick in your phone's settings."
    >
      <Button variant="link" label="Open settings" onPress={() => void Linking.openSettings()} />
    </ErrorNotice>
  );
}
