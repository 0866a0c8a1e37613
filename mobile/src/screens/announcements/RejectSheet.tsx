import { zodResolver } from '@hookform/resolvers/zod';
import { rejectionSchema } from '@prelude/domain/announcements/announcementSchemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Sheet } from '../../components/overlays/Sheet';

export function RejectSheet({
  onReject,
  onClose,
}: {
  onReject: (reason: string) => void;
  onClose: () => void;
}) {
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const submitReason = form.handleSubmit(({ reason }) => {
    onClose();
    onReject(reason);
  });
  return (
    <Sheet
      title="Reject this draft"
      onClose={onClose}
      footer={<Button label="Send it back" variant="danger" onPress={() => void submitReason()} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The author sees this, and can edit and resubmit."
        multiline
        autoFocus
      />
    </Sheet>
  );
}
