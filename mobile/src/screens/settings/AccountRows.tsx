import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirmAction } from '../../components/overlays/confirmAction';
import { Sheet } from '../../components/overlays/Sheet';
import { ErrorBanner } from '../../components/states/Banner';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { SessionContext, useAccount, useSession } from '../../hooks/useSession';
import { useRootNavigation } from '../../navigation/routes';
import { signOut } from '../../services/session/sessionLifecycle';
import { DisplayNameForm } from '../signIn/DisplayNameForm';
import { describeUnsentWork } from './unsentWarning';

export function AccountRows() {
  const services = useServices();
  const session = useSession();
  const navigation = useRootNavigation();
  const { displayName, email } = useAccount();
  const { runTask, error } = useAction();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndSignOut(): Promise<void> {
    const message = `Saved programs and reminders will be removed from this device. ${describeUnsentWork(session)}`;
    if (await confirmAction({ title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true }))
      await signOut(services, session);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="person-outline"
          title={displayName}
          details={[email]}
          trailingIcon="create-outline"
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="information-circle-outline"
          title="About Prelude"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailingIcon={null}
          onPress={() => runTask(confirmAndSignOut)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete Account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <ErrorBanner message={error} />
      {isRenaming && (
        <Sheet title="Change your name" onClose={() => setIsRenaming(false)}>
          <SessionContext value={session}>
            <DisplayNameForm submitLabel="Save" onSaved={() => setIsRenaming(false)} />
          </SessionContext>
        </Sheet>
      )}
    </>
  );
}
