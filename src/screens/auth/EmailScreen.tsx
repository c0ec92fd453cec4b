import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { StepHeading } from '../../components/auth/StepHeading';
import { Button, FormTextField, OfflineNotice, Screen } from '../../components/ui';
import { useRequestEmailCode } from '../../hooks/auth/useSession';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const requestCode = useRequestEmailCode();

  const submitEmail = handleSubmit(values => {
    const email = values.email.trim();
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('EmailCode', { email }) });
  });

  return (
    <Screen
      tint="accent"
      footer={
        <>
          <OfflineNotice action="get a code" />
          <Button label="Send code" requiresNetwork busy={requestCode.isPending} onPress={submitEmail} />
        </>
      }
    >
      <StepHeading
        title="What's your email?"
        message="We'll send you a six-digit code. No password to remember."
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        rule={inputRules.EmailInput.email}
        patternMessage="That doesn't look like an email address."
        error={requestCode.error ? getErrorMessage(requestCode.error) : undefined}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </Screen>
  );
}
