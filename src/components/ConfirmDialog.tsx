import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, spacing, typography } from '@/styles/theme';

import { Button } from './Button';
import { useModalRegistration } from './ModalHost';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isPending?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

/** Mounted only while it is open. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isPending = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmDialogProps) {
  useModalRegistration();
  return (
    <Portal>
      <Dialog visible dismissable={!isPending} onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title style={typography.heading}>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Text color="secondaryText">{message}</Text>
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <Button variant="text" label="Cancel" isDisabled={isPending} onPress={onDismiss} />
          <Button variant="link" label={confirmLabel} isLoading={isPending} onPress={onConfirm} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: radius.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
