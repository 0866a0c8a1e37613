import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@prelude/domain/accounts/accountSchemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { NAME_INPUT_PROPS } from '../../components/fields/inputPresets';
import { ErrorBanner } from '../../components/states/Banner';
import { useFormAction } from '../../hooks/useFormAction';
import { useAccount, useSession } from '../../hooks/useSession';
import { renameAccount } from '../../services/session/profile';

export function DisplayNameForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?: () => void }) {
  const session = useSession();
  const { displayName } = useAccount();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const { submitForm, isBusy, error } = useFormAction(form, (values) =>
    renameAccount(session, values.displayName).then(onSaved),
  );
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoFocus={displayName === ''}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={error} />
      <Button label={submitLabel} variant="primary" isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
