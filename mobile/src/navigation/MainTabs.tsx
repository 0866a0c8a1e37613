import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWard } from '../hooks/useWard';
import { ProgramScreen } from '../screens/home/ProgramScreen';
import { MainTabBar } from './MainTabBar';
import type { TabRoutes } from './routes';
import { screens } from './screens';
import { renderWardTabLayout } from './WardScope';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const { role } = useWard();
  return (
    <Tabs.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenLayout={renderWardTabLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Program" component={ProgramScreen} />
      <Tabs.Screen name="Announcements" component={screens.Announcements} />
      <Tabs.Screen name="Missionaries" component={screens.Missionaries} />
      {role !== 'member' && <Tabs.Screen name="Lead" component={screens.Lead} />}
      <Tabs.Screen name="Settings" component={screens.Settings} />
    </Tabs.Navigator>
  );
}
