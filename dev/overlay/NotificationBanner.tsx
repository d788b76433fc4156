import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Portal, Text } from 'react-native-paper';

import { colors, radius, spacing, typography } from '@/styles/theme';

import type { OpenBanner } from './systemUi';

export function NotificationBanner({ title, body, onPress, onDismiss }: OpenBanner) {
  function handlePress() {
    onDismiss();
    onPress();
  }

  return (
    <Portal>
      <View style={styles.banner}>
        <Pressable
          role="button"
          testID="notification-banner"
          style={styles.content}
          onPress={handlePress}
        >
          <Text style={typography.label}>{title}</Text>
          <Text style={typography.detail}>{body}</Text>
        </Pressable>
        <IconButton icon="close" accessibilityLabel="Dismiss notification" onPress={onDismiss} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.control,
  },
  content: { flex: 1, padding: spacing.lg },
});
