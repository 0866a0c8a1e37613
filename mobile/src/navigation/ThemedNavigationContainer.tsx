import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { RootRoutes } from './routes';

const DOCUMENT_TITLE = { enabled: false };

interface ThemedNavigationContainerProps {
  linking?: LinkingOptions<RootRoutes>;
  onReady?: () => void;
  children: ReactNode;
}

export function ThemedNavigationContainer(props: ThemedNavigationContainerProps) {
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.skyTop },
    }),
    [colors, scheme],
  );
  return <NavigationContainer {...props} theme={theme} documentTitle={DOCUMENT_TITLE} />;
}
