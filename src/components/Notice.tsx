import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: 10 },
});
