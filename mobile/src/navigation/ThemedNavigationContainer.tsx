import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { cancelConfirmation } from '../components/overlays/confirmAction';
import { useTheme } from '../theme/ThemeProvider';
import type { RootRoutes } from './routes';

const DOCUMENT_TITLE = { enabled: false };

interface ThemedNavigationContainerProps {
  linking?: LinkingOptions<RootRoutes>;
  onReady?: () => void;
  children: ReactNode;
}

/** Returns container props that cancel an open confirmation when its screen loses focus or the session ends. */
function useConfirmationCleanup() {
  const ref = useNavigationContainerRef<RootRoutes>();
  const focusedRouteKey = useRef<string>(undefined);
  useEffect(() => cancelConfirmation, []);

  function handleStateChange(): void {
    const routeKey = ref.getCurrentRoute()?.key;
    if (routeKey !== focusedRouteKey.current) cancelConfirmation();
    focusedRouteKey.current = routeKey;
  }

  return { ref, onStateChange: handleStateChange };
}

export function ThemedNavigationContainer(props: ThemedNavigationContainerProps) {
  const { colors, scheme } = useTheme();
  const cleanupProps = useConfirmationCleanup();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.skyTop },
    }),
    [colors, scheme],
  );
  return <NavigationContainer {...props} {...cleanupProps} theme={theme} documentTitle={DOCUMENT_TITLE} />;
}
