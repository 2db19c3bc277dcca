import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from './context/ServicesContext';
import { useTheme } from './context/ThemeContext';
import { useDeleteOrphanFiles } from './hooks/useDeleteOrphanFiles';
import { useTrackEvent } from './hooks/useTrackEvent';
import { Navigation } from './Navigation';
import { CrashScreen } from './screens/CrashScreen';
import { fontAssets } from './theme/typography';

/** Holds the splash screen until the fonts have loaded, then shows the screens. */
export function AppContent() {
  const { appearance } = useServices();
  const { colorScheme } = useTheme();
  const trackEvent = useTrackEvent();
  const deleteOrphanFiles = useDeleteOrphanFiles();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (isReady) {
      appearance.hideSplashScreen();
      trackEvent('app_opened');
      deleteOrphanFiles();
    }
  }, [isReady, appearance, trackEvent, deleteOrphanFiles]);

  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Navigation />
      </ErrorBoundary>
    </>
  );
}
