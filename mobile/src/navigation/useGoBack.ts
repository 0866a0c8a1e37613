import { useRootNavigation } from './routes';

/** Closes the calling screen. It does nothing once the user has left that screen, as after a slow save. */
export function useGoBack(): () => void {
  const navigation = useRootNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // An account without wards has no Tabs route under a screen that was opened by URL.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('FindWard');
  };
}
