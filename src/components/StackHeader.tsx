import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';

import { sizes, spacing } from '@/styles/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface StackHeaderProps {
  exit: keyof typeof EXIT_BUTTONS;
  title?: string;
  action?: ReactNode;
}

export function StackHeader({ exit, title, action }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...EXIT_BUTTONS[exit]} onPress={() => navigation.goBack()} />
      </View>
      {title !== undefined && (
        <Text variant="bodyBold" role="heading" isCentered style={tw`shrink`}>
          {title}
        </Text>
      )}
      <View style={[styles.side, tw`items-end`]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: { flex: 1, minWidth: sizes.touchTarget },
});
