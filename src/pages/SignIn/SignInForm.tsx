import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing } from '@/styles/theme';

interface SignInFormProps {
  title: string;
  explanation: string;
  fieldLabel: string;
  fieldProps: TextInputProps;
  errorMessage: string | null;
  submitButton: ReactNode;
  /** Shown below the field. */
  children: ReactNode;
}

/** The layout of both sign-in steps: one field, its error, and a button above the keyboard. */
export function SignInForm({
  title,
  explanation,
  fieldLabel,
  fieldProps,
  errorMessage,
  submitButton,
  children,
}: SignInFormProps) {
  useAnnouncement(errorMessage);
  return (
    <ScrollScreen header={<StackHeader exit="back" />} footer={submitButton}>
      <View>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text color="secondaryText">{explanation}</Text>
      </View>
      <View style={styles.field}>
        <Text variant="label" aria-hidden>
          {fieldLabel}
        </Text>
        <TextInput
          mode="outlined"
          aria-label={fieldLabel}
          autoFocus
          keyboardAppearance="dark"
          submitBehavior="submit"
          error={errorMessage !== null}
          activeOutlineColor={colors.secondaryText}
          selectionColor={colors.accentText}
          outlineStyle={styles.outline}
          {...fieldProps}
        />
        {errorMessage !== null && (
          <Text variant="detail" color="accentText">
            {errorMessage}
          </Text>
        )}
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  outline: { borderRadius: radius.card, backgroundColor: colors.card },
});
