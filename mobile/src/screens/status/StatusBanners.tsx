import { formatCount } from '@prelude/domain/text/wording';
import { formatTimestamp } from '@prelude/domain/time/dateLabels';
import { useStore } from 'zustand';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Banner, ErrorBanner } from '../../components/states/Banner';
import { useQueuedWrites, useSession } from '../../hooks/useSession';
import { useWard, useWardEntry } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';

export function ConnectionBanners() {
  const { stores } = useSession();
  const { timeZone } = useWard().ward;
  const { isOffline, refreshError, hasStorageFailure } = useStore(stores.status);
  const refreshedAt = useWardEntry(stores.wardViews)?.refreshedAt;
  const hasSavedCopy = useWardEntry(stores.content) !== undefined;
  return (
    <>
      {isOffline && hasSavedCopy && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Offline – showing saved copy"
          message={refreshedAt === undefined ? undefined : `Saved ${formatTimestamp(refreshedAt, timeZone)}`}
        />
      )}
      {!isOffline && <ErrorBanner message={refreshError} />}
      {hasStorageFailure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="This device’s storage is full"
          message="What you see now may not be here after you close Prelude."
          onDismiss={() => stores.status.setState({ hasStorageFailure: false })}
        />
      )}
    </>
  );
}

/** With `recordId`, only the notices about that record. */
export function NoticeBanners({ recordId }: { recordId?: string }) {
  const { notices } = useSession().stores;
  return Object.entries(useStore(notices))
    .filter(([key]) => recordId === undefined || key.startsWith(recordId))
    .map(([key, notice]) => (
      <Banner
        key={key}
        tone="warning"
        icon="information-circle-outline"
        {...notice}
        onDismiss={() => void notices.set(key, undefined)}
      />
    ));
}

export function OutboxLink() {
  const navigation = useRootNavigation();
  const writes = useQueuedWrites();
  if (writes.length === 0) return null;

  const refusedCount = writes.filter((write) => write.refusal).length;
  const recordCount = new Set(writes.map((write) => write.recordId)).size;
  const openOutbox = () => navigation.navigate('Outbox');
  return (
    <ListCard>
      {refusedCount > 0 ? (
        <ListRow
          icon="alert-circle-outline"
          title={`${formatCount(refusedCount, 'change')} couldn’t be sent`}
          titleColor="danger"
          onPress={openOutbox}
        />
      ) : (
        <ListRow
          icon="cloud-upload-outline"
          title={`${formatCount(recordCount, 'change')} waiting to send`}
          onPress={openOutbox}
        />
      )}
    </ListCard>
  );
}

/** The state of the connection and the queue, shown above a tab's content. */
export function StatusBanners() {
  return (
    <>
      <ConnectionBanners />
      <NoticeBanners />
      <OutboxLink />
    </>
  );
}
