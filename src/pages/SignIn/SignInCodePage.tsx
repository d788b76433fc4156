import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import type { PageProps } from '@/router/types';
import { fonts, spacing } from '@/styles/theme';
import { SIGN_IN_CODE_LENGTH } from '@/utils/signInInput';

import { getSignInErrorMessage } from './errorMessages';
import { SignInForm } from './SignInForm';
import { useSignInCode } from './useSignInCode';

export function SignInCodePage({ route }: PageProps<'SignInCode'>) {
  const { email } = route.params;
  const { code, isPending, error, changeText, submitCode, resendCode } = useSignInCode(email);
  return (
    <SignInForm
      title="Check your e-mail"
      explanation={`We sent a code to ${email}. It works for 10 minutes.`}
      fieldLabel="6-digit code"
      // No `maxLength`: it would cut a pasted sentence before its digits are extracted.
      fieldProps={{
        value: code,
        onChangeText: changeText,
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        contentStyle: styles.code,
      }}
      errorMessage={error && getSignInErrorMessage(error)}
      submitButton={
        <Button
          label="Sign in"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <Button variant="link" label="Send a new code" isDisabled={isPending} onPress={resendCode} />
    </SignInForm>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: spacing.sm, textAlign: 'center' },
});
