import { zodResolver } from '@hookform/resolvers/zod';
import { rejectionSchema } from '@prelude/domain/announcements/announcementSchemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Sheet } from '../../components/overlays/Sheet';

interface RejectSheetProps {
  isOpen: boolean;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** Stays mounted while closed, so that a typed reason is kept. */
export function RejectSheet({ isOpen, onReject, onClose }: RejectSheetProps) {
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const submitReason = form.handleSubmit(({ reason }) => {
    onClose();
    onReject(reason);
  });
  if (!isOpen) return null;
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
