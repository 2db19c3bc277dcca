import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from './context/ThemeContext';
import { ExtractingScreen } from './screens/ExtractingScreen';
import { HomeScreen } from './screens/HomeScreen';
import { PasteTextScreen } from './screens/PasteTextScreen';
import { ReviewScreen } from './screens/ReviewScreen';

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  // Each screen draws its header through `Screen`.
  screenOptions: { headerShown: false },
  screens: {
    Extracting: ExtractingScreen,
    Home: HomeScreen,
    PasteText: PasteTextScreen,
    Review: ReviewScreen,
  },
});

const RootNavigation = createStaticNavigation(RootStack);

export function Navigation() {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
  };

  return <RootNavigation theme={navigationTheme} />;
}
