import { useState } from 'react';

import { useRequestSignInCodeMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import type { PageProps } from '@/router/types';
import { parseEmail } from '@/utils/signInInput';

import { getSignInErrorMessage, INVALID_EMAIL_MESSAGE } from './errorMessages';
import { SignInForm } from './SignInForm';

export function SignInPage({ navigation }: PageProps<'SignIn'>) {
  const [requestCode] = useRequestSignInCodeMutation();
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const [text, setText] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setValidationMessage(null);
    clearError();
  }

  function submitEmail(): void {
    const email = parseEmail(text);
    if (email === undefined) {
      setValidationMessage(INVALID_EMAIL_MESSAGE);
    } else if (!isPending) {
      runTask(async () => {
        await requestCode({ body: { email } }).unwrap();
        navigation.navigate('SignInCode', { email });
      });
    }
  }

  return (
    <SignInForm
      title="Sign in"
      explanation="Keep your films on every phone, and try Mood Search. We'll e-mail you a code, so there's no password."
      fieldLabel="E-mail"
      fieldProps={{
        value: text,
        onChangeText: changeText,
        onSubmitEditing: submitEmail,
        placeholder: 'you@example.com',
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'send',
      }}
      errorMessage={error ? getSignInErrorMessage(error) : validationMessage}
      submitButton={<Button label="Send code" isLoading={isPending} onPress={submitEmail} />}
    >
      <LegalLinks />
    </SignInForm>
  );
}
