import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from './context/ThemeContext';
import { CaptureTimeZoneScreen } from './screens/CaptureTimeZoneScreen';
import { EditEventScreen } from './screens/EditEventScreen';
import { EventTimeZoneScreen } from './screens/EventTimeZoneScreen';
import { ExtractingScreen } from './screens/ExtractingScreen';
import { GuideScreen } from './screens/GuideScreen';
import { HomeScreen } from './screens/HomeScreen';
import { ImageViewerScreen } from './screens/ImageViewerScreen';
import { InboxScreen } from './screens/InboxScreen';
import { ParticipantScreen } from './screens/ParticipantScreen';
import { PasteTextScreen } from './screens/PasteTextScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import { RevisionScreen } from './screens/RevisionScreen';
import { SearchScreen } from './screens/SearchScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SlotTimesScreen } from './screens/SlotTimesScreen';
import { TermScreen } from './screens/TermScreen';

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  // Each screen draws its header through `Screen`.
  screenOptions: { headerShown: false },
  screens: {
    CaptureTimeZone: CaptureTimeZoneScreen,
    EditEvent: EditEventScreen,
    EventTimeZone: EventTimeZoneScreen,
    Extracting: ExtractingScreen,
    Guide: GuideScreen,
    Home: HomeScreen,
    // On iOS, a swipe back from outside the edge would interrupt panning the image.
    ImageViewer: { screen: ImageViewerScreen, options: { fullScreenGestureEnabled: false } },
    Inbox: InboxScreen,
    Participant: ParticipantScreen,
    PasteText: PasteTextScreen,
    Review: ReviewScreen,
    Revision: RevisionScreen,
    Search: SearchScreen,
    Settings: SettingsScreen,
    SlotTimes: SlotTimesScreen,
    Term: TermScreen,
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
