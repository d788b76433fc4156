import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { colors } from '@/styles/theme';

import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './pickerTime';
import type { TimePickerProps } from './types';

export function AndroidTimePicker({ time, onConfirm, onDismiss }: TimePickerProps) {
  // Reopening resets the dialog's selection, so new callback identities must not rerun the effect.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerTime(time),
      timeZoneName: PICKER_TIME_ZONE,
      positiveButton: { textColor: colors.accentText },
      negativeButton: { textColor: colors.text },
      onValueChange: (_event, date) => handleConfirm(formatPickerTime(date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [time]);

  return null;
}
