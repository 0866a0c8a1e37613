import { useContext } from 'react';
import { WardContext } from '../hooks/useWard';
import { useRootNavigation } from './routes';

/** Call after a ward was followed or selected. */
export function useGoHome(): () => void {
  const navigation = useRootNavigation();
  const hadWard = useContext(WardContext) !== null;
  return () => {
    // After the first follow, the stack's navigationKey changes and it opens Tabs by itself.
    if (hadWard) navigation.navigate('Tabs', { screen: 'Program' }, { pop: true });
  };
}
