import type { FollowRequest } from '@prelude/domain/accounts/accountSchemas';
import { formatDistance } from '@prelude/domain/wards/distance';
import { formatMeetingTime, formatTimeZone } from '@prelude/domain/wards/meetingSchedule';
import type { WardPreview } from '@prelude/domain/wards/wardSchemas';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { ErrorBanner } from '../../components/states/Banner';
import { MessageCard } from '../../components/states/MessageCard';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useAction } from '../../hooks/useAction';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useAccount, useSession } from '../../hooks/useSession';
import { useGoHome } from '../../navigation/useGoHome';
import { followWard } from '../../services/wards/follows';
import { fetchWardByCode } from '../../services/wards/wardSearch';

export function WardPreviewCard({ ward, request }: { ward: WardPreview; request: FollowRequest }) {
  const session = useSession();
  const goHome = useGoHome();
  const { runTask, isBusy, error } = useAction();
  const isFollowed = useAccount().follows.some(({ wardId }) => wardId === ward.id);
  // On a small phone, the keyboard would cover the Follow button.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Card>
      <AppText variant="serifTitle" role="heading">
        {ward.name}
      </AppText>
      <IconLine icon="time-outline" text={`${formatMeetingTime(ward)}, ${formatTimeZone(ward.timeZone)}`} />
      {ward.distanceKm !== undefined && (
        <IconLine icon="navigate-outline" text={formatDistance(ward.distanceKm)} />
      )}
      <ErrorBanner message={error} />
      <Button
        label={isFollowed ? 'Open this ward' : 'Follow'}
        variant="primary"
        isBusy={isBusy}
        onPress={() => runTask(() => followWard(session, request).then(goHome))}
      />
    </Card>
  );
}

export function WardPreviewByCode({ code }: { code: string }) {
  const session = useSession();
  const {
    data: ward,
    error,
    refetch,
  } = useServerQuery(['wardByCode', code], () => fetchWardByCode(session, code));

  if (ward === undefined) return <QueryFallback subject="the ward" error={error} onRetry={refetch} />;
  if (ward === null) {
    return (
      <MessageCard
        icon="search-outline"
        title="No ward has that code"
        message="It may have been replaced. Ask a ward leader for the current one."
      />
    );
  }
  return <WardPreviewCard ward={ward} request={{ code }} />;
}
