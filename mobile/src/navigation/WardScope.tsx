import type { ReactNode } from 'react';
import { ScreenHeader } from '../components/layouts/ScreenHeader';
import { CrashBoundary } from '../components/states/CrashBoundary';
import { useWard } from '../hooks/useWard';

function WardScope({ header, children }: { header?: ReactNode; children: ReactNode }) {
  // The key remounts the screen when the ward changes, so no state of one ward carries into another.
  return (
    <CrashBoundary key={useWard().wardId} header={header}>
      {children}
    </CrashBoundary>
  );
}

export function renderWardTabLayout({ children }: { children: ReactNode }) {
  return <WardScope>{children}</WardScope>;
}

export function renderWardStackLayout({ children }: { children: ReactNode }) {
  return <WardScope header={<ScreenHeader title="Prelude" />}>{children}</WardScope>;
}
