import { type CSSProperties, useState } from 'react';

import { TimePickerDialog } from '@/services/TimePickerDialog';
import type { TimePickerProps } from '@/services/types';
import { colors, fonts, radius, spacing } from '@/styles/theme';

export function BrowserTimePicker({ time, onConfirm, onDismiss }: TimePickerProps) {
  const [selectedTime, setSelectedTime] = useState(time);

  return (
    // An incomplete time input has the value '', which keeps the initial time.
    <TimePickerDialog onConfirm={() => onConfirm(selectedTime || time)} onDismiss={onDismiss}>
      <input
        type="time"
        aria-label="Hour and minute"
        value={selectedTime}
        onChange={event => setSelectedTime(event.target.value)}
        style={inputStyle}
      />
    </TimePickerDialog>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.md,
  border: 'none',
  borderRadius: radius.card,
  backgroundColor: colors.control,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 28,
};
