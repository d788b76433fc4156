import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { colors, radius, sizes, typography } from '@/styles/theme';

interface TimePickerDialogProps {
  children: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function TimePickerDialog({ children, onConfirm, onDismiss }: TimePickerDialogProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title style={typography.heading}>Reminder time</Dialog.Title>
        <Dialog.Content style={styles.content}>{children}</Dialog.Content>
        <Dialog.Actions>
          <Button
            textColor={colors.text}
            contentStyle={styles.button}
            labelStyle={typography.label}
            onPress={onDismiss}
          >
            Cancel
          </Button>
          <Button
            textColor={colors.accentText}
            contentStyle={styles.button}
            labelStyle={typography.label}
            onPress={onConfirm}
          >
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  // The iOS spinner is 320 pt wide, which leaves no room for padding on a small phone.
  content: { alignItems: 'center', paddingHorizontal: 0 },
  button: { minHeight: sizes.touchTarget },
});
