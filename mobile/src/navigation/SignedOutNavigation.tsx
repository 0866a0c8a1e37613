import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { signInLinking } from './linking';
import type { SignInRoutes } from './routes';
import { screens } from './screens';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignedOutNavigation() {
  return (
    <ThemedNavigationContainer linking={signInLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={screens.Welcome} />
        <Stack.Screen name="CodeEntry" component={screens.CodeEntry} />
        <Stack.Screen name="Privacy" component={screens.Privacy} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
