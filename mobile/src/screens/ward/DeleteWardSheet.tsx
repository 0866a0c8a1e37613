import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { AppText } from '../../components/AppText';
import { TypedConfirmation } from '../../components/fields/TypedConfirmation';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toasts';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { forgetWard } from '../../services/wards/follows';
import { deleteWard } from '../../services/wards/wardSettings';

interface DeleteWardSheetProps {
  ward: WardPreview;
  onClose: () => void;
}

export function DeleteWardSheet({ ward, onClose }: DeleteWardSheetProps) {
  const session = useSession();
  const { runTask, isBusy, error } = useAction();

  async function performDeletion(): Promise<void> {
    await deleteWard(session, ward.id);
    await forgetWard(session, ward.id);
    showToast({ title: `${ward.name} was deleted` });
  }

  return (
    <Sheet title="Delete this ward?" onClose={onClose}>
      <AppText color="soft">
        Every program, announcement, missionary and name in it will be deleted, for everyone. This can’t be
        undone.
      </AppText>
      <TypedConfirmation
        phrase={ward.name}
        buttonLabel="Delete the ward"
        isBusy={isBusy}
        error={error}
        onConfirm={() => runTask(performDeletion)}
      />
    </Sheet>
  );
}
