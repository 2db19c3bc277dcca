import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Holds the splash screen until `hideSplashScreen`, so it must run before the first render. */
export function createAppearance() {
  SplashScreen.preventAutoHideAsync();

  return {
    applyColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
    },
    setRootBackgroundColor(color) {
      setBackgroundColorAsync(color);
    },
    hideSplashScreen() {
      SplashScreen.hide();
    },
  };
}
