import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal, Text } from 'react-native-paper';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, radius, sizes, spacing } from '@/styles/theme';

import type { OpenDialog } from './systemUi';

// iOS presents a modal screen above the root view, and therefore above Paper's Portal.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Portal;

export function PromptDialog({ title, message, buttons, onDismiss }: OpenDialog) {
  return (
    <TopLayer>
      <Dialog visible testID="system-dialog" onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <Text
            selectable
            testID="system-dialog-message"
            variant="bodyMedium"
            style={styles.message}
          >
            {message}
          </Text>
          {buttons.map(({ label, onPress }) => (
            <Button
              key={label}
              buttonColor={colors.control}
              textColor={colors.text}
              contentStyle={styles.button}
              onPress={onPress}
            >
              {label}
            </Button>
          ))}
        </Dialog.Content>
      </Dialog>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.card, backgroundColor: colors.card },
  content: { gap: spacing.sm },
  message: { marginBottom: spacing.sm },
  button: { minHeight: sizes.touchTarget },
});
