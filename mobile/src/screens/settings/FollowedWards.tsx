import { describeAssignment } from '@prelude/domain/access/roles';
import type { Follow } from '@prelude/domain/accounts/accountSchemas';
import { formatMeetingTime } from '@prelude/domain/wards/meetingSchedule';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirmAction';
import { Column } from '../../components/Stack';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useAccount, useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { useGoHome } from '../../navigation/useGoHome';
import { selectWard, unfollowWard } from '../../services/wards/follows';
import { spacing } from '../../theme/tokens';
import { describeUnsentWork } from './unsentWarning';

function FollowedWard({ follow }: { follow: Follow }) {
  const session = useSession();
  const goHome = useGoHome();
  const { runTask, isBusy, error } = useAction();
  const { wardId, ward, role } = follow;
  const isCurrent = useWard().wardId === wardId;

  async function confirmAndUnfollow(): Promise<void> {
    const consequence =
      role === 'member'
        ? 'Its programs and announcements will be removed from your devices.'
        : `You will also lose your role (${describeAssignment(follow)}), and only an admin can give it back.`;
    const message = `${consequence} ${describeUnsentWork(session, wardId)}`;
    if (
      await confirmAction({
        title: `Unfollow ${ward.name}?`,
        message,
        confirmLabel: 'Unfollow',
        isDestructive: true,
      })
    ) {
      await unfollowWard(session, wardId);
    }
  }

  function switchWard(): void {
    void selectWard(session, wardId);
    goHome();
  }

  return (
    <Column gap="xs" style={styles.ward}>
      <ListRow
        caption={isCurrent ? 'Showing now' : undefined}
        title={ward.name}
        details={[formatMeetingTime(ward)]}
        badge={role === 'member' ? null : { label: describeAssignment(follow) }}
      />
      <ErrorBanner message={error} />
      <ButtonRow>
        {!isCurrent && (
          <Button
            label="Switch"
            accessibleName={`Switch to ${ward.name}`}
            variant="primary"
            onPress={switchWard}
          />
        )}
        <Button
          label="Unfollow"
          accessibleName={`Unfollow ${ward.name}`}
          isDisabled={isBusy}
          onPress={() => runTask(confirmAndUnfollow)}
        />
      </ButtonRow>
    </Column>
  );
}

export function FollowedWards() {
  const navigation = useRootNavigation();
  const { follows } = useAccount();
  return (
    <ListCard>
      {follows.map((follow) => (
        <FollowedWard key={follow.wardId} follow={follow} />
      ))}
      <ListRow
        icon="add-circle-outline"
        title="Follow another ward"
        onPress={() => navigation.navigate('FindWard')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ ward: { paddingBottom: spacing.md } });
