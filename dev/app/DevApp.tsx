import { ROLES, type Role } from '@prelude/domain/access/roles';
import type { SessionGrant } from '@prelude/domain/accounts/accountSchemas';
import { App } from '@prelude/mobile/src/App';
import { AppText } from '@prelude/mobile/src/components/AppText';
import { Button, ButtonRow } from '@prelude/mobile/src/components/Button';
import { Column } from '@prelude/mobile/src/components/Stack';
import { useAction } from '@prelude/mobile/src/hooks/useAction';
import { sendRequest } from '@prelude/mobile/src/services/api/sendRequest';
import type { AppServices } from '@prelude/mobile/src/services/appServices';
import { startSession } from '@prelude/mobile/src/services/session/sessionLifecycle';
import { PALETTES } from '@prelude/mobile/src/theme/palettes';
import { spacing } from '@prelude/mobile/src/theme/tokens';
import { useSyncExternalStore } from 'react';

const PANEL_STYLE = {
  padding: spacing.md,
  paddingBottom: spacing.xl,
  backgroundColor: PALETTES.light.warningTint,
};

function TestLoginPanel({ services }: { services: AppServices }) {
  const { runTask, error } = useAction();

  async function signInAs(role: Role): Promise<void> {
    const response = await sendRequest<SessionGrant>(services.adapters.api, {
      method: 'POST',
      path: `/dev/sign-in/${role}`,
    });
    await startSession(services, response.body);
  }

  return (
    <Column gap="sm" style={PANEL_STYLE}>
      <AppText variant="label" color={error ? 'danger' : 'warning'} isCentered>
        {error ?? 'Development only: sign in as'}
      </AppText>
      <ButtonRow>
        {ROLES.map((role) => (
          <Button
            key={role}
            label={role}
            accessibleName={`Sign in as ${role}`}
            onPress={() => runTask(() => signInAs(role))}
          />
        ))}
      </ButtonRow>
    </Column>
  );
}

export function DevApp({ services }: { services: AppServices }) {
  const { isStarting, session } = useSyncExternalStore(services.state.subscribe, services.state.getState);
  return (
    <Column gap="none" fills>
      <App services={services} />
      {!isStarting && !session && <TestLoginPanel services={services} />}
    </Column>
  );
}
