import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/styles/theme';

import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  /** A new value returns the content to the top. */
  contentKey?: string;
}

/** A screen whose content fills the free height, and scrolls only when it needs more. */
export function ScrollScreen({
  refreshControl,
  contentKey,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const paddingBottom = screenProps.footer ? 0 : bottomInset + spacing.lg;
  return (
    <Screen {...screenProps}>
      <ScrollView
        key={contentKey}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
