import { useState } from 'react';

import { useRequestSignInCodeMutation } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { signInWithCode } from '@/store/session/thunks';
import { showSnackbar } from '@/store/snackbar/slice';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/utils/signInInput';

/** Success needs no navigation: the router removes both sign-in screens. */
export function useSignInCode(email: string) {
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestSignInCodeMutation();
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const [code, setCode] = useState('');

  const verifyCode = (enteredCode: string) =>
    runTask(() => dispatch(signInWithCode(email, enteredCode)));

  function changeText(text: string): void {
    const nextCode = extractSignInCode(text);
    setCode(nextCode);
    clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code && !isPending) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    runTask(async () => {
      await requestCode({ body: { email } }).unwrap();
      setCode('');
      dispatch(showSnackbar('A new code is on its way.'));
    });
  }

  return { code, isPending, error, changeText, submitCode: () => verifyCode(code), resendCode };
}
