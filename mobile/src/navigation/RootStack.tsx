import { includesRole, type Role } from '@prelude/domain/access/roles';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { MainTabs } from './MainTabs';
import type { RootRoutes } from './routes';
import { screens } from './screens';
import { renderWardStackLayout } from './WardScope';

const Stack = createNativeStackNavigator<RootRoutes>();

/** A screen is registered only while `role` permits it, so losing a role closes it. `role` is undefined without a ward. */
export const RootStack = memo(function RootStack({ role }: { role: Role | undefined }) {
  const isAtLeast = (minimumRole: Role) => role !== undefined && includesRole(role, minimumRole);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isAtLeast('member') && <Stack.Screen name="Tabs" component={MainTabs} />}

      <Stack.Group navigationKey={role ? 'following' : 'searching'}>
        <Stack.Screen name="FindWard" component={screens.FindWard} />
        <Stack.Screen name="JoinWard" component={screens.JoinWard} />
        <Stack.Screen name="CreateWard" component={screens.CreateWard} />
      </Stack.Group>
      <Stack.Screen name="Account" component={screens.Account} />
      <Stack.Screen name="About" component={screens.About} />
      <Stack.Screen name="Privacy" component={screens.Privacy} />
      <Stack.Screen name="DeleteAccount" component={screens.DeleteAccount} />
      <Stack.Screen name="Outbox" component={screens.Outbox} />

      <Stack.Group screenLayout={renderWardStackLayout}>
        {isAtLeast('member') && (
          <>
            <Stack.Screen name="Print" component={screens.Print} />
            <Stack.Screen name="Announcement" component={screens.Announcement} />
            <Stack.Screen name="Missionary" component={screens.Missionary} />
          </>
        )}
        {isAtLeast('auxiliary') && (
          <Stack.Screen name="AnnouncementEditor" component={screens.AnnouncementEditor} />
        )}
        {isAtLeast('editor') && (
          <>
            <Stack.Screen name="ProgramEditor" component={screens.ProgramEditor} />
            <Stack.Screen name="ProgramHistory" component={screens.ProgramHistory} />
            <Stack.Screen name="Conducting" component={screens.Conducting} />
            <Stack.Screen name="Templates" component={screens.Templates} />
            <Stack.Screen name="TemplateEditor" component={screens.TemplateEditor} />
            <Stack.Screen name="WardList" component={screens.WardList} />
            <Stack.Screen name="PersonEditor" component={screens.PersonEditor} />
            <Stack.Screen name="PasteNames" component={screens.PasteNames} />
            <Stack.Screen name="MissionaryEditor" component={screens.MissionaryEditor} />
            <Stack.Screen name="DraftsReview" component={screens.DraftsReview} />
          </>
        )}
        {isAtLeast('admin') && (
          <>
            <Stack.Screen name="Team" component={screens.Team} />
            <Stack.Screen name="WardSettings" component={screens.WardSettings} />
            <Stack.Screen name="WardCode" component={screens.WardCode} />
          </>
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
});
