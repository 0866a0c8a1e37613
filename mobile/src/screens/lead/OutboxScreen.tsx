import { includesRole } from '@prelude/domain/access/roles';
import { joinDetails } from '@prelude/domain/text/wording';
import { formatTimestamp } from '@prelude/domain/time/dateLabels';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { Row } from '../../components/Stack';
import { Banner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { useAction } from '../../hooks/useAction';
import { useManualSync } from '../../hooks/useBackgroundSync';
import { useAccount, useQueuedWrites, useSession } from '../../hooks/useSession';
import type { QueuedWrite } from '../../stores/queuedWrite';
import { NoticeBanners } from '../status/StatusBanners';
import { ParkedWriteActions } from './ParkedWriteActions';

const LABEL_BY_ACTION: Record<QueuedWrite['action'], string> = {
  save: 'Save',
  delete: 'Delete',
  publish: 'Publish',
  unpublish: 'Unpublish',
  submit: 'Submit',
  reject: 'Reject',
  import: 'Add to the ward list',
};

function RecordWritesCard({
  firstWrite,
  recordWrites,
}: {
  firstWrite: QueuedWrite;
  recordWrites: QueuedWrite[];
}) {
  const follow = useAccount().follows.find(({ wardId }) => wardId === firstWrite.wardId);
  const { label, savedAt } = recordWrites.at(-1) ?? firstWrite;
  const actionLabels = [...new Set(recordWrites.map(({ action }) => LABEL_BY_ACTION[action]))];
  const canEdit =
    follow !== undefined &&
    includesRole(follow.role, firstWrite.kind === 'announcement' ? 'auxiliary' : 'editor');
  return (
    <Card title={label}>
      <AppText variant="detail" color="soft">
        {joinDetails([
          actionLabels.join(', then '),
          follow?.ward.name,
          follow && formatTimestamp(savedAt, follow.ward.timeZone),
        ])}
      </AppText>
      {firstWrite.refusal ? (
        <ParkedWriteActions
          write={firstWrite}
          hasSave={recordWrites.some(({ action }) => action === 'save')}
          canEdit={canEdit}
        />
      ) : (
        <Row>
          <Badge label="Waiting to send" tone="warning" />
        </Row>
      )}
    </Card>
  );
}

export function OutboxScreen() {
  const writes = useQueuedWrites();
  const isOffline = useStore(useSession().stores.status, (status) => status.isOffline);
  const syncNow = useManualSync();
  const { runTask, isBusy } = useAction();
  const firstWrites = writes.filter(
    (write) => writes.find(({ recordId }) => recordId === write.recordId) === write,
  );
  const isAnyWaiting = firstWrites.some((write) => !write.refusal);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Unsent changes" subtitle="Kept on this device until they’re sent" />}
      footer={
        isAnyWaiting && (
          <Button label="Send now" variant="primary" isBusy={isBusy} onPress={() => runTask(syncNow)} />
        )
      }
    >
      {isOffline && isAnyWaiting && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="No connection right now"
          message="Prelude sends these when it’s open and back online."
        />
      )}
      <NoticeBanners />
      {writes.length === 0 && (
        <MessageCard
          icon="checkmark-circle-outline"
          title="Everything is sent"
          message="Changes that you make offline wait here until you’re back online."
        />
      )}
      {firstWrites.map((firstWrite) => (
        <RecordWritesCard
          key={firstWrite.recordId}
          firstWrite={firstWrite}
          recordWrites={writes.filter(({ recordId }) => recordId === firstWrite.recordId)}
        />
      ))}
    </ScrollScreen>
  );
}
