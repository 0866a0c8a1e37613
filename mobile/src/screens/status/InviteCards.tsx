import { describeAssignment, ROLE_DESCRIPTIONS } from '@prelude/domain/access/roles';
import type { Account } from '@prelude/domain/accounts/accountSchemas';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useAccount, useSession } from '../../hooks/useSession';
import { useGoHome } from '../../navigation/useGoHome';
import { acceptInvite, declineInvite } from '../../services/wards/follows';

function InviteCard({ invite }: { invite: Account['invites'][number] }) {
  const session = useSession();
  const goHome = useGoHome();
  const { runTask, isBusy, error } = useAction();
  return (
    <Card title={`You’re invited to ${invite.wardName}`}>
      <Row>
        <Badge label={describeAssignment(invite)} />
      </Row>
      <AppText color="soft">{ROLE_DESCRIPTIONS[invite.role]}</AppText>
      <ErrorBanner message={error} />
      <ButtonRow>
        <Button
          label="Decline"
          isDisabled={isBusy}
          onPress={() => runTask(() => declineInvite(session, invite.id))}
        />
        <Button
          label="Accept"
          variant="primary"
          isBusy={isBusy}
          onPress={() => runTask(() => acceptInvite(session, invite.id).then(goHome))}
        />
      </ButtonRow>
    </Card>
  );
}

export function InviteCards() {
  return useAccount().invites.map((invite) => <InviteCard key={invite.id} invite={invite} />);
}
