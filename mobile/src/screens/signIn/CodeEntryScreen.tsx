import { useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/fields/CodeField';
import { showToast } from '../../components/overlays/toasts';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { SignInScreenProps } from '../../navigation/routes';
import { requestSignInCode, verifySignInCode } from '../../services/session/sessionLifecycle';
import { SignInLayout } from './SignInLayout';

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function CodeEntryScreen({ navigation, route }: SignInScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const services = useServices();
  const [code, setCode] = useState('');
  const { runTask, isBusy, error } = useAction();
  const verifyCode = (digits: string) => runTask(() => verifySignInCode(services, { email, code: digits }));

  function handleChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) verifyCode(newCode);
  }

  function resendCode(): void {
    runTask(async () => {
      await requestSignInCode(services, email);
      setCode('');
      showToast({ title: 'A new code is on its way' });
    });
  }

  return (
    <SignInLayout
      title="Check your email"
      message={`Enter the code we sent to ${email}. It works for ten minutes.`}
    >
      <CodeField
        label="Six-digit code"
        value={code}
        error={error}
        parseText={extractDigits}
        onChangeText={handleChange}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
      />
      <Button
        label="Sign in"
        variant="primary"
        isBusy={isBusy}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <ButtonRow>
        <Button label="Resend code" variant="plain" onPress={resendCode} />
        <Button label="Change address" variant="plain" onPress={() => navigation.goBack()} />
      </ButtonRow>
    </SignInLayout>
  );
}
