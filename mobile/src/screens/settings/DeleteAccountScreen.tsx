import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { TypedConfirmation } from '../../components/fields/TypedConfirmation';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { Banner } from '../../components/states/Banner';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { useAccount, useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/routes';
import { fetchSoleAdminWards } from '../../services/session/profile';
import { deleteAccount } from '../../services/session/sessionLifecycle';
import { selectWard } from '../../services/wards/follows';
import { DeleteWardSheet } from '../ward/DeleteWardSheet';
import { describeUnsentWork } from './unsentWarning';

function BlockingWardCard({ ward }: { ward: WardPreview }) {
  const session = useSession();
  const navigation = useRootNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function openTeam(): Promise<void> {
    // The Team route exists only once the current ward is one that the user administers.
    await selectWard(session, ward.id);
    navigation.navigate('Team');
  }

  return (
    <Card title={ward.name}>
      <ButtonRow>
        <Button
          label="Hand over"
          accessibleName={`Hand over ${ward.name}`}
          variant="primary"
          onPress={() => void openTeam()}
        />
        <Button
          label="Delete ward"
          accessibleName={`Delete ward ${ward.name}`}
          variant="danger"
          onPress={() => setIsDeleting(true)}
        />
      </ButtonRow>
      {isDeleting && <DeleteWardSheet ward={ward} onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const services = useServices();
  const session = useSession();
  const followCount = useAccount().follows.length;
  const { runTask, isBusy, error } = useAction();
  // It loads again after a ward is deleted, and on returning from Team.
  const query = useServerQuery(
    ['soleAdminWards', followCount],
    () => fetchSoleAdminWards(session),
    useIsFocused(),
  );
  const blockingWards = query.data;

  return (
    <ScrollScreen header={<ScreenHeader title="Delete Account" />}>
      {!blockingWards && <QueryFallback subject="your account" error={query.error} onRetry={query.refetch} />}
      {Boolean(blockingWards?.length) && (
        <Banner
          tone="warning"
          icon="shield-checkmark-outline"
          title="You are the only admin"
          message="A ward must keep an admin. For each one below, make someone else an admin or delete the ward first."
        />
      )}
      {blockingWards?.map((ward) => (
        <BlockingWardCard key={ward.id} ward={ward} />
      ))}
      {blockingWards?.length === 0 && (
        <Card title="This can’t be undone">
          <AppText color="soft">
            Your account, follows, roles, devices and drafts will be deleted. What you published stays with
            the ward, shown as from “Former member”. {describeUnsentWork(session)}
          </AppText>
          <TypedConfirmation
            phrase="DELETE"
            buttonLabel="Delete my account"
            isBusy={isBusy}
            error={error}
            onConfirm={() => runTask(() => deleteAccount(services, session))}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
