import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { SNACKBAR_DURATION_MS } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, sizes, spacing, typography } from '@/styles/theme';

interface SnackbarProps {
  message: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

/** Mounted only while it is shown. A new `key` restarts its 5 seconds. */
export function Snackbar({ message, onUndo, onDismiss }: SnackbarProps) {
  const isMotionReduced = useReducedMotion();
  useAnnouncement(message);
  return (
    <PaperSnackbar
      visible
      duration={SNACKBAR_DURATION_MS}
      onDismiss={onDismiss}
      action={
        onUndo && {
          label: 'Undo',
          onPress: onUndo,
          labelStyle: typography.label,
          contentStyle: styles.action,
        }
      }
      // Paper ignores Reduce Motion when its provider has a custom theme.
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  // `Screen` already places the snackbar above the bottom inset.
  wrapper: { paddingBottom: 0 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.card },
  action: { minHeight: sizes.touchTarget },
});
