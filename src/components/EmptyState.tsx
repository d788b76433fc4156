import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color="accent" size={40} />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.sm },
});
