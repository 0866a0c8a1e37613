import type { RoleAssignment, TeamMember } from '@prelude/domain/access/accessSchemas';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/overlays/confirmAction';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toasts';
import { Banner, ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { assignRole, removeFollower } from '../../services/wards/team';
import { RoleFields } from './RoleFields';

export function TeamMemberSheet({ member, onClose }: { member: TeamMember; onClose: () => void }) {
  const session = useSession();
  const { runTask, isBusy, error } = useAction();
  const [assignment, setAssignment] = useState<RoleAssignment>({
    role: member.role,
    auxGroup: member.auxGroup,
  });
  const name = member.displayName || member.email;
  const isSelf = member.userId === session.userId;
  const isChanged = assignment.role !== member.role || assignment.auxGroup !== member.auxGroup;

  async function saveRole(): Promise<void> {
    await assignRole(session, member, assignment);
    onClose();
    showToast({ title: 'Role changed' });
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'They lose access at once, and can’t follow the ward again until an admin lets them back in.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeFollower(session, member);
    onClose();
    showToast({ title: `${name} was removed` });
  }

  return (
    <Sheet
      title={name}
      subtitle={member.email}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={error} />
          <Button
            label="Save role"
            variant="primary"
            isBusy={isBusy}
            isDisabled={!isChanged}
            onPress={() => runTask(saveRole)}
          />
        </>
      }
    >
      <RoleFields value={assignment} onChange={setAssignment} />
      {isSelf && assignment.role !== 'admin' && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="Only another admin can make you an admin again."
        />
      )}
      {!isSelf && (
        <Button label="Remove from ward" variant="danger" onPress={() => runTask(confirmAndRemove)} />
      )}
    </Sheet>
  );
}
