import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { LoadingCard, MessageCard } from '../../components/states/MessageCard';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useSession } from '../../hooks/useSession';
import { useWardEntry } from '../../hooks/useWard';

/** Renders `children` once the ward has been downloaded, so that "nothing here" is never shown for "not loaded". */
export function SnapshotGate({
  snapshot,
  children,
}: {
  snapshot: 'content' | 'workspace';
  children: ReactNode;
}) {
  const { stores } = useSession();
  const syncNow = useManualSync();
  const isLoaded = useWardEntry<unknown>(stores[snapshot]) !== undefined;
  const hasFailed = useStore(stores.status, (status) => status.isOffline || status.refreshError !== null);

  if (isLoaded) return children;
  if (!hasFailed) return <LoadingCard label="Getting the latest from your ward…" />;
  return (
    <MessageCard
      icon="cloud-offline-outline"
      title="Not saved on this device yet"
      message="Connect once, and it will be here even with no signal."
    >
      <Button label="Try again" onPress={() => void syncNow()} />
    </MessageCard>
  );
}
