import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScreenHeader } from '../components/layouts/ScreenHeader';
import { CrashBoundary } from '../components/states/CrashBoundary';
import { useWard } from '../hooks/useWard';
import { useRootNavigation } from './routes';

/** Remounts a tab when the current ward changes, so no state of one ward carries into another. */
function WardTabScope({ children }: { children: ReactNode }) {
  return <CrashBoundary key={useWard().wardId}>{children}</CrashBoundary>;
}

/** Closes a screen when the current ward changes, so a form opened for one ward never saves to another. */
function WardStackScope({ children }: { children: ReactNode }) {
  const navigation = useRootNavigation();
  const { wardId } = useWard();
  const [initialWardId] = useState(wardId);
  const isStale = wardId !== initialWardId;

  useEffect(() => {
    // With `target`, the action removes this route instead of the top one.
    if (isStale) navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }, [isStale, navigation]);

  if (isStale) return null;
  return <CrashBoundary header={<ScreenHeader title="Prelude" />}>{children}</CrashBoundary>;
}

export function renderWardTabLayout({ children }: { children: ReactNode }) {
  return <WardTabScope>{children}</WardTabScope>;
}

export function renderWardStackLayout({ children }: { children: ReactNode }) {
  return <WardStackScope>{children}</WardStackScope>;
}
