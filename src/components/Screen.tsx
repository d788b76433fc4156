import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';

import { useBottomInset } from '@/hooks/useBottomInset';
import { colors, spacing } from '@/styles/theme';

import { AppSnackbar } from './AppSnackbar';

export interface ScreenProps {
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Fixed above the tab bar, the home bar and the keyboard. */
  footer?: ReactNode;
  snackbar?: ReactNode;
  children: ReactNode;
}

/** Without a footer, `children` extend under the tab bar and must add `useBottomInset()`. */
export function Screen({ backdrop, header, footer, snackbar, children }: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <View style={styles.screen}>
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the inset, so the inset is not added to its height.
        keyboardVerticalOffset={-bottomInset}
        style={[tw`flex-1`, { paddingTop: topInset }]}
      >
        {header}
        <View style={tw`flex-1`}>
          {children}
          <View style={[styles.snackbarArea, !footer && { bottom: bottomInset }]}>
            {snackbar}
            <AppSnackbar />
          </View>
        </View>
        {footer && <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  snackbarArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
