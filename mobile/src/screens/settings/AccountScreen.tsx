import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ScrollScreen } from '../../components/layouts/ScrollScreen';
import { AccountRows } from './AccountRows';
import { AppearanceCard } from './AppearanceCard';

/** The settings of an account that follows no ward, and so has no Settings tab. */
export function AccountScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Account" />}>
      <AccountRows />
      <AppearanceCard />
    </ScrollScreen>
  );
}
