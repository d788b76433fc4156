import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  /** Buttons that follow the message. */
  children?: ReactNode;
}

/** A short message among other content. `EmptyState` is its full-screen counterpart. */
export function Notice({ icon, message, children }: NoticeProps) {
  return (
    <Card style={styles.notice}>
      <Icon name={icon} color="accentText" size={20} />
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Under large text the actions wrap below the message instead of narrowing it.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
