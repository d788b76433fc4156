import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './pickerTime';
import { TimePickerDialog } from './TimePickerDialog';
import type { TimePickerProps } from './types';

export function IosTimePicker({ time, onConfirm, onDismiss }: TimePickerProps) {
  const [selectedTime, setSelectedTime] = useState(time);

  return (
    <TimePickerDialog onConfirm={() => onConfirm(selectedTime)} onDismiss={onDismiss}>
      <DateTimePicker
        testID="time-spinner"
        mode="time"
        display="spinner"
        themeVariant="dark"
        value={parsePickerTime(selectedTime)}
        timeZoneName={PICKER_TIME_ZONE}
        onValueChange={(_event, date) => setSelectedTime(formatPickerTime(date))}
      />
    </TimePickerDialog>
  );
}
