import { useEffect, useState } from 'react';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { usePreference } from '../hooks/useServices';
import { useAccount } from '../hooks/useSession';
import { useSelectedWard, WardContext } from '../hooks/useWard';
import { DeferredNotificationListener } from './deferScreen';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { useRootNavigation } from './routes';
import { screens } from './screens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function JoinLinkOpener() {
  const navigation = useRootNavigation();
  const [code, setCode] = usePreference('pendingJoinCode');
  useEffect(() => {
    if (code === null) return;
    setCode(null);
    navigation.navigate('JoinWard', { code });
  }, [code, setCode, navigation]);
  return null;
}

export function SignedInNavigation() {
  const { displayName } = useAccount();
  const ward = useSelectedWard();
  const [isReady, setIsReady] = useState(false);
  useBackgroundSync();

  if (displayName === '') return <screens.DisplayName />;
  return (
    <WardContext value={ward}>
      <ThemedNavigationContainer linking={linking} onReady={() => setIsReady(true)}>
        <RootStack role={ward?.role} />
        {isReady && <JoinLinkOpener />}
        {isReady && <DeferredNotificationListener />}
      </ThemedNavigationContainer>
    </WardContext>
  );
}
