import { zodResolver } from '@hookform/resolvers/zod';
import type { RoleAssignment } from '@prelude/domain/access/accessSchemas';
import { emailSchema } from '@prelude/domain/fields/fieldSchemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { EMAIL_INPUT_PROPS } from '../../components/fields/inputPresets';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toasts';
import { ErrorBanner } from '../../components/states/Banner';
import { useFormAction } from '../../hooks/useFormAction';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { sendInvite } from '../../services/wards/team';
import { RoleFields } from './RoleFields';

const recipientSchema = z.object({ email: emailSchema });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { wardId } = useWard();
  const [assignment, setAssignment] = useState<RoleAssignment>({ role: 'editor', auxGroup: null });
  const form = useForm({ resolver: zodResolver(recipientSchema), defaultValues: { email: '' } });
  const { submitForm, isBusy, error } = useFormAction(form, async ({ email }) => {
    await sendInvite(session, wardId, { email, ...assignment });
    onClose();
    showToast({ title: 'Invitation sent' });
  });

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={error} />
          <Button label="Send invitation" variant="primary" isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email address"
        hint="They sign in with this address to accept."
        autoFocus
      />
      <RoleFields value={assignment} onChange={setAssignment} />
    </Sheet>
  );
}
