import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@prelude/domain/accounts/accountSchemas';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { EMAIL_INPUT_PROPS } from '../../components/fields/inputPresets';
import { Banner, ErrorBanner } from '../../components/states/Banner';
import { useFormAction } from '../../hooks/useFormAction';
import { usePreference, useServices } from '../../hooks/useServices';
import type { SignInScreenProps } from '../../navigation/routes';
import { requestSignInCode } from '../../services/session/sessionLifecycle';
import { SignInLayout } from './SignInLayout';

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>) {
  const services = useServices();
  const expiredEmail = useStore(services.state, (state) => state.expiredEmail);
  const [pendingJoinCode] = usePreference('pendingJoinCode');
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const { submitForm, isBusy, error } = useFormAction(form, async ({ email }) => {
    await requestSignInCode(services, email);
    navigation.navigate('CodeEntry', { email });
  });
  const openCodeEntry = form.handleSubmit(({ email }) => navigation.navigate('CodeEntry', { email }));

  return (
    <SignInLayout title="Sign in with your email" message="We’ll send a six-digit code. No password needed.">
      {expiredEmail !== null && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="Please sign in again"
          message="Any unsent changes are kept, and will be sent when you do."
        />
      )}
      {pendingJoinCode !== null && (
        <Banner tone="success" icon="home-outline" title="Sign in, and your ward comes next." />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email address"
        isLabelHidden
        icon="mail-outline"
        placeholder="you@example.com"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={error} />
      <Button label="Send code" variant="primary" isBusy={isBusy} onPress={submitForm} />
      {error !== null && (
        <Button label="I already have a code" variant="plain" onPress={() => void openCodeEntry()} />
      )}
      <AppText variant="caption" color="soft" isCentered>
        No ads. No tracking. Not an official Church app.
      </AppText>
      <Button label="Privacy" variant="plain" onPress={() => navigation.navigate('Privacy')} />
    </SignInLayout>
  );
}
