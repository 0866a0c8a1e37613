import { useContext } from 'react';
import { WardContext } from '../hooks/useWard';
import { useRootNavigation } from './routes';

/** Closes the calling screen. It does nothing once the user has left that screen, as after a slow save. */
export function useGoBack(): () => void {
  const navigation = useRootNavigation();
  const hasWard = useContext(WardContext) !== null;
  return () => {
    if (!navigation.isFocused()) return;
    // The stack loses its first route when the account gains its first ward or loses its last.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(hasWard ? 'Tabs' : 'FindWard');
  };
}
