import { LIMITS } from '@prelude/domain/limits';
import { formatDistance } from '@prelude/domain/wards/distance';
import { formatMeetingTime } from '@prelude/domain/wards/meetingSchedule';
import { useEffect, useState } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MessageCard } from '../../components/states/MessageCard';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useAdapters } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { FindWardScreenProps } from '../../navigation/routes';
import { fetchNearbyWards } from '../../services/wards/wardSearch';
import { WardPreviewCard } from './WardPreviewCard';

export function NearbyTab({ navigation }: FindWardScreenProps<'Nearby'>) {
  const session = useSession();
  const { locator } = useAdapters();
  const [selectedWardId, setSelectedWardId] = useState<string | null>(null);
  const {
    data: wards,
    error,
    refetch,
  } = useServerQuery(['nearbyWards'], async () => {
    const coordinates = await locator.getCoordinates();
    return coordinates && fetchNearbyWards(session, coordinates);
  });

  const isLocationOff = wards === null;
  useEffect(() => {
    if (isLocationOff) navigation.navigate('EnterCode', { unavailable: 'location' });
  }, [isLocationOff, navigation]);

  if (!wards) return <QueryFallback subject="nearby wards" error={error} onRetry={refetch} />;
  if (wards.length === 0) {
    return (
      <MessageCard
        icon="navigate-outline"
        title={`No wards within ${LIMITS.nearbyRadiusKm} km`}
        message="A ward appears here only if its admin has listed it. Try its code or QR instead."
      />
    );
  }
  return wards.map((ward) =>
    ward.id === selectedWardId ? (
      <WardPreviewCard key={ward.id} ward={ward} request={{ wardId: ward.id }} />
    ) : (
      <ListCard key={ward.id}>
        <ListRow
          icon="home-outline"
          title={ward.name}
          details={[formatMeetingTime(ward), formatDistance(ward.distanceKm ?? 0)]}
          onPress={() => setSelectedWardId(ward.id)}
        />
      </ListCard>
    ),
  );
}
