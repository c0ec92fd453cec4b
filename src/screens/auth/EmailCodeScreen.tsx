import { useState } from 'react';
import { inputRules } from '../../api/inputRules';
import { CodeInput } from '../../components/auth/CodeInput';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button, OfflineNotice, Screen } from '../../components/ui';
import { useRequestEmailCode, useVerifyEmailCode } from '../../hooks/auth/useSession';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { getErrorMessage } from '../../utils/errors';

const DIGIT_COUNT = inputRules.EmailCodeInput.code.maxLength;

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyEmailCode();
  const requestCode = useRequestEmailCode();
  const error = verifyCode.error ?? requestCode.error;

  function changeCode(typedCode: string) {
    if (verifyCode.isPending) return;
    setCode(typedCode);
    verifyCode.reset();
    if (typedCode.length === DIGIT_COUNT) verifyCode.mutate({ email, code: typedCode });
  }

  function resendCode() {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => showToast('New code sent') });
  }

  return (
    <Screen
      tint="accent"
      footer={
        <>
          <OfflineNotice action="sign in" />
          <Button
            label="Send a new code"
            variant="plain"
            requiresNetwork
            busy={requestCode.isPending}
            onPress={resendCode}
          />
          <Button
            label="Sign in"
            requiresNetwork
            disabled={code.length < DIGIT_COUNT}
            busy={verifyCode.isPending}
            onPress={() => changeCode(code)}
          />
        </>
      }
    >
      <StepHeading
        title="Check your email"
        message={`Enter the code we sent to ${email}. It's good for 10 minutes.`}
      />
      <CodeInput
        digitCount={DIGIT_COUNT}
        value={code}
        onChange={changeCode}
        error={error ? getErrorMessage(error) : undefined}
      />
    </Screen>
  );
}
