import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { MessageCard } from '../../components/states/MessageCard';
import { useWard } from '../../hooks/useWard';
import { SnapshotGate } from './SnapshotGate';
import { ConnectionBanners } from './StatusBanners';

export function MissingRecordScreen({ title }: { title: string }) {
  const { isEditor } = useWard();
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <ConnectionBanners />
      <SnapshotGate snapshot={isEditor ? 'workspace' : 'content'}>
        <MessageCard
          icon="search-outline"
          title={`This ${title.toLowerCase()} isn’t here`}
          message="It may have been removed, or it may belong to another ward. Go back to see what’s current."
        />
      </SnapshotGate>
    </ScrollScreen>
  );
}
