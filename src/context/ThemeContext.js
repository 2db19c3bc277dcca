import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from '../theme/colors';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const services = useServices();
  const { appearance } = useSettings();
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = appearance === 'system' ? systemTheme : themes[appearance];

  useEffect(() => {
    services.appearance.applyColorScheme(appearance);
  }, [services, appearance]);

  useEffect(() => {
    services.appearance.setRootBackgroundColor(theme.colors.background);
  }, [services, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
