import type { Invite, RemovedFollower } from '@prelude/domain/access/accessSchemas';
import { describeAssignment } from '@prelude/domain/access/roles';
import { joinDetails } from '@prelude/domain/text/wording';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirmAction';
import { showToast } from '../../components/overlays/toasts';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { liftRemoval, revokeInvite, sendInvite } from '../../services/wards/team';
import { spacing } from '../../theme/tokens';

interface TeamEntry {
  key: string;
  title: string;
  detail: string;
  actions: { label: string; perform: () => Promise<void> }[];
}

interface TeamListProps {
  onChanged: () => Promise<unknown>;
}

function TeamEntryRow({ entry, onChanged }: TeamListProps & { entry: TeamEntry }) {
  const { runTask, isBusy, error } = useAction();
  return (
    <Column gap="xs" style={styles.entry}>
      <ListRow title={entry.title} details={[entry.detail]} />
      <ErrorBanner message={error} />
      <ButtonRow>
        {entry.actions.map(({ label, perform }) => (
          <Button
            key={label}
            label={label}
            accessibleName={`${label}: ${entry.title}`}
            isDisabled={isBusy}
            onPress={() => runTask(() => perform().finally(onChanged))}
          />
        ))}
      </ButtonRow>
    </Column>
  );
}

function TeamSection({ title, entries, onChanged }: TeamListProps & { title: string; entries: TeamEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListCard>
        {entries.map((entry) => (
          <TeamEntryRow key={entry.key} entry={entry} onChanged={onChanged} />
        ))}
      </ListCard>
    </>
  );
}

export function PendingInvites({ invites, onChanged }: TeamListProps & { invites: Invite[] }) {
  const session = useSession();
  const { ward, today } = useWard();

  async function confirmAndRevoke({ id, email }: Invite): Promise<void> {
    const confirmation = {
      title: 'Revoke this invitation?',
      message: `${email} will no longer be able to accept it.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) await revokeInvite(session, id);
  }

  const entries = invites.map((invite) => {
    const expiryDate = getWardDate(Date.parse(invite.expiresAt), ward.timeZone);
    return {
      key: invite.email,
      title: invite.email,
      detail: joinDetails([
        describeAssignment(invite),
        `${expiryDate < today ? 'Expired' : 'Expires'} ${formatDate(expiryDate, 'monthDay')}`,
      ]),
      actions: [
        {
          label: 'Resend',
          perform: () =>
            sendInvite(session, ward.id, invite).then(() => showToast({ title: 'Invitation sent again' })),
        },
        { label: 'Revoke', perform: () => confirmAndRevoke(invite) },
      ],
    };
  });
  return <TeamSection title="Pending invitations" entries={entries} onChanged={onChanged} />;
}

export function RemovedFollowers({ followers, onChanged }: TeamListProps & { followers: RemovedFollower[] }) {
  const session = useSession();
  const { wardId } = useWard();
  const entries = followers.map(({ userId, displayName, email }) => ({
    key: userId,
    title: displayName || email,
    detail: email,
    actions: [
      {
        label: 'Let back in',
        perform: () =>
          liftRemoval(session, wardId, userId).then(() =>
            showToast({ title: 'They can follow the ward again' }),
          ),
      },
    ],
  }));
  return <TeamSection title="Removed" entries={entries} onChanged={onChanged} />;
}

const styles = StyleSheet.create({ entry: { paddingBottom: spacing.md } });
