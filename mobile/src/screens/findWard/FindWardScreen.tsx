import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { ListCard } from '../../components/Card';
import { toOptions } from '../../components/choice';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame, useContentStyle } from '../../components/layouts/ScreenFrame';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { WardContext } from '../../hooks/useWard';
import { useRootNavigation, type FindWardRoutes } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';
import { InviteCards } from '../status/InviteCards';
import { NoticeBanners, OutboxLink } from '../status/StatusBanners';
import { EnterCodeTab } from './EnterCodeTab';
import { NearbyTab } from './NearbyTab';
import { ScanQrTab } from './ScanQrTab';

const Tabs = createBottomTabNavigator<FindWardRoutes>();

const TAB_OPTIONS = toOptions<keyof FindWardRoutes>({
  ScanQr: 'Scan QR',
  EnterCode: 'Enter Code',
  Nearby: 'Nearby',
});

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const activeTab = state.routeNames[state.index] as keyof FindWardRoutes;
  return (
    <View style={styles.tabBar}>
      <SegmentedControl
        role="tab"
        label="How to find your ward"
        options={TAB_OPTIONS}
        value={activeTab}
        onChange={(tab) => navigation.navigate(tab)}
      />
    </View>
  );
}

/** An unfocused tab is unmounted, which releases the camera and makes the next visit ask for permission afresh. */
function TabLayout({ contentStyle, children }: { contentStyle: ViewStyle; children: ReactNode }) {
  const navigation = useRootNavigation();
  if (!useIsFocused()) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      <Column>
        <NoticeBanners />
        <OutboxLink />
        <InviteCards />
        {children}
        <ListCard>
          <ListRow
            icon="add-circle-outline"
            title="Create a ward"
            details={['You become its admin']}
            onPress={() => navigation.navigate('CreateWard')}
          />
        </ListCard>
      </Column>
    </ScrollView>
  );
}

export function FindWardScreen() {
  const navigation = useRootNavigation();
  const hasWard = useContext(WardContext) !== null;
  // Read outside the navigator: inside, its top tab bar would replace the bottom inset with 0.
  const contentStyle = useContentStyle();
  const header = hasWard ? (
    <ScreenHeader title="Find a ward" />
  ) : (
    <ScreenHeader
      icon="search-outline"
      title="Find your ward"
      action={
        <IconButton label="Account" icon="person-outline" onPress={() => navigation.navigate('Account')} />
      }
    />
  );

  return (
    <ScreenFrame header={header}>
      <Tabs.Navigator
        initialRouteName="EnterCode"
        backBehavior="none"
        tabBar={renderTabBar}
        screenLayout={({ children }) => <TabLayout contentStyle={contentStyle}>{children}</TabLayout>}
        screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: styles.scene }}
      >
        <Tabs.Screen name="ScanQr" component={ScanQrTab} />
        <Tabs.Screen name="EnterCode" component={EnterCodeTab} />
        <Tabs.Screen name="Nearby" component={NearbyTab} />
      </Tabs.Navigator>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  scene: { backgroundColor: 'transparent' },
});
