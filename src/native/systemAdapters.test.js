import NetInfo from '@react-native-community/netinfo';
import { getStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';

import { createAppearance } from './appearance';
import { browser } from './browser';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { haptics } from './haptics';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');
jest.mock('expo-web-browser');

beforeEach(() => jest.clearAllMocks());

describe('appearance', () => {
  it('holds the splash screen until hideSplashScreen', () => {
    const appearance = createAppearance();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    appearance.hideSplashScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('applies %s as %s', (colorScheme, expectedValue) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    createAppearance().applyColorScheme(colorScheme);
    expect(setColorScheme).toHaveBeenCalledWith(expectedValue);
  });

  it('sets the root background colour', () => {
    createAppearance().setRootBackgroundColor('#121212');
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#121212');
  });
});

describe('connectivity', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });
    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it('disables the reachability probe', () => {
    createConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('haptics', () => {
  it('plays the selection effect', () => {
    Haptics.selectionAsync.mockResolvedValue();
    haptics.playSelection();
    expect(Haptics.selectionAsync).toHaveBeenCalledWith();
  });

  it('plays the success effect', () => {
    Haptics.notificationAsync.mockResolvedValue();
    haptics.playSuccess();
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });
});

it('reads the clipboard as plain text', async () => {
  getStringAsync.mockResolvedValue('Math 9:00');
  expect(await clipboard.readText()).toBe('Math 9:00');
  expect(getStringAsync).toHaveBeenCalledWith();
});

it('shares a file with its MIME type', async () => {
  await sharing.shareFile('file:///events.ics', 'text/calendar');
  expect(shareAsync).toHaveBeenCalledWith('file:///events.ics', { mimeType: 'text/calendar' });
});

it('opens a URL in the in-app browser', async () => {
  await browser.openUrl('https://example.org/?text=Q%26A');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/?text=Q%26A');
});

it("opens the app's system settings", async () => {
  await systemSettings.openAppSettings();
  expect(openSettings).toHaveBeenCalledWith();
});
