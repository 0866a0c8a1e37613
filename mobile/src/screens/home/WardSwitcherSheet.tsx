import { formatMeetingTime } from '@prelude/domain/wards/meetingSchedule';
import { DividedList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAccount, useSession } from '../../hooks/useSession';
import { useWard } from '../../hooks/useWard';
import { useRootNavigation } from '../../navigation/routes';
import { selectWard } from '../../services/wards/follows';

export function WardSwitcherSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const navigation = useRootNavigation();
  const { follows } = useAccount();
  const currentWardId = useWard().wardId;

  function switchWard(wardId: string): void {
    onClose();
    void selectWard(session, wardId);
  }

  function openWardSearch(): void {
    onClose();
    navigation.navigate('FindWard');
  }

  return (
    <Sheet title="Your wards" onClose={onClose}>
      <DividedList>
        {follows.map(({ ward }) => (
          <ListRow
            key={ward.id}
            icon="home-outline"
            title={ward.name}
            details={[formatMeetingTime(ward)]}
            badge={ward.id === currentWardId ? { label: 'Showing' } : null}
            trailingIcon={null}
            onPress={() => switchWard(ward.id)}
          />
        ))}
        <ListRow icon="add-circle-outline" title="Follow another ward" onPress={openWardSearch} />
      </DividedList>
    </Sheet>
  );
}
