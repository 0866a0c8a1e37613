import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { SectionHeading } from '../../components/SectionHeading';
import { AccountRows } from './AccountRows';
import { AppearanceCard } from './AppearanceCard';
import { FollowedWards } from './FollowedWards';
import { NotificationsCard } from './NotificationsCard';

export function SettingsScreen() {
  return (
    <ScrollScreen header={<ScreenHeader icon="settings-outline" title="Settings" />}>
      <SectionHeading title="Followed wards" />
      <FollowedWards />
      <SectionHeading title="Notifications" />
      <NotificationsCard />
      <SectionHeading title="Appearance" />
      <AppearanceCard />
      <SectionHeading title="Account" />
      <AccountRows />
    </ScrollScreen>
  );
}
