/** Fakes that only record calls or return a set value. */

const DEFAULT_DEVICE_LOCALE = {
  languageTag: 'en-GB',
  languageCode: 'en',
  timeZone: 'Europe/London',
  uses24HourClock: true,
};
const UUID_PREFIX = '00000000-0000-4000-8000-';
const UUID_SUFFIX_LENGTH = 12;

export function createFakeAnalytics() {
  const sentEvents = [];
  return {
    sentEvents,
    async sendEvent(event) {
      sentEvents.push(event);
    },
  };
}

export function createFakeClipboard() {
  let clipboardText = '';
  return {
    setText(text) {
      clipboardText = text;
    },
    readText: async () => clipboardText,
  };
}

export function createFakeSharing(files) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      const { name, content } = files.getFile(uri);
      sharedFiles.push({ name, mimeType, content });
    },
  };
}

export function createFakeBrowser() {
  const openedUrls = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}

export function createFakeLocale() {
  let deviceLocale = DEFAULT_DEVICE_LOCALE;
  return {
    setDeviceLocale(changes) {
      deviceLocale = { ...deviceLocale, ...changes };
    },
    getDeviceLocale: () => deviceLocale,
  };
}

export function createFakeSystemSettings() {
  const systemSettings = {
    openCount: 0,
    async openAppSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

export function createFakeAppearance() {
  const appearance = {
    colorScheme: 'system',
    rootBackgroundColor: null,
    isSplashScreenVisible: true,
    applyColorScheme(colorScheme) {
      appearance.colorScheme = colorScheme;
    },
    setRootBackgroundColor(color) {
      appearance.rootBackgroundColor = color;
    },
    hideSplashScreen() {
      appearance.isSplashScreenVisible = false;
    },
  };
  return appearance;
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection() {
      playedEffects.push('selection');
    },
    playSuccess() {
      playedEffects.push('success');
    },
  };
}

export function createUuidGenerator() {
  let uuidCount = 0;
  return function createUuid() {
    uuidCount += 1;
    return UUID_PREFIX + String(uuidCount).padStart(UUID_SUFFIX_LENGTH, '0');
  };
}
