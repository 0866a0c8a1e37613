import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AfterFirstPaint } from './components/AfterFirstPaint';
import { OverlayHost } from './components/overlays/OverlayHost';
import { ToastHost } from './components/overlays/toasts';
import { CrashBoundary } from './components/states/CrashBoundary';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import { SignedInNavigation } from './navigation/SignedInNavigation';
import { SignedOutNavigation } from './navigation/SignedOutNavigation';
import type { AppServices } from './services/appServices';
import { prepareFonts } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const isStarting = useStore(services.state, (state) => state.isStarting);
  const session = useStore(services.state, (state) => state.session);
  const appearance = useStore(services.preferences, (preferences) => preferences.appearance);
  const textScale = useStore(services.preferences, (preferences) => preferences.textScale);
  const [areFontsReady, setAreFontsReady] = useState(false);
  const isReady = areFontsReady && !isStarting;

  useEffect(() => {
    void prepareFonts().then(() => setAreFontsReady(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  // Makes the status bar, keyboard and native pickers follow the override too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance} textScale={textScale}>
          <StatusBar style="auto" />
          <CrashBoundary>
            {session ? (
              <SessionContext key={session.userId} value={session}>
                <SignedInNavigation />
              </SessionContext>
            ) : (
              <SignedOutNavigation />
            )}
            <OverlayHost />
          </CrashBoundary>
          {/* Its mount animation forces a second render, which would run every effect before the first paint. */}
          <AfterFirstPaint>
            <ToastHost />
          </AfterFirstPaint>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
