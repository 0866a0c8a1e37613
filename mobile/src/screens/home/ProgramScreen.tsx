import { useEffect, useEffectEvent } from 'react';
import { AfterFirstPaint } from '../../components/AfterFirstPaint';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { useManualSync } from '../../hooks/useBackgroundSync';
import type { TabScreenProps } from '../../navigation/routes';
import { InviteCards } from '../status/InviteCards';
import { SnapshotGate } from '../status/SnapshotGate';
import { StatusBanners } from '../status/StatusBanners';
import { ComingAnnouncements } from './ComingAnnouncements';
import { HomeHeader } from './HomeHeader';
import { MissionaryHighlights } from './MissionaryHighlights';
import { NotificationOffer } from './NotificationOffer';
import { useWeekSelection } from './useWeekSelection';
import { WeekPage } from './WeekPage';

export function ProgramScreen({ route, navigation }: TabScreenProps<'Program'>) {
  const syncNow = useManualSync();
  const selection = useWeekSelection();

  const showRequestedWeek = useEffectEvent(() => {
    selection.showWeek(route.params?.programId);
    navigation.setParams({ programId: undefined, openedAt: undefined });
  });
  const openedAt = route.params?.openedAt;
  useEffect(() => {
    if (openedAt) showRequestedWeek();
  }, [openedAt]);

  return (
    <ScrollScreen header={<HomeHeader programId={selection.program?.id} />} onRefresh={syncNow}>
      <StatusBanners />
      <InviteCards />
      <SnapshotGate snapshot="content">
        <WeekPage selection={selection} />
        <AfterFirstPaint>
          <NotificationOffer />
          <ComingAnnouncements />
          <MissionaryHighlights />
        </AfterFirstPaint>
      </SnapshotGate>
    </ScrollScreen>
  );
}
