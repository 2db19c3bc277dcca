import { createFakeConnectivity } from '../fakes/connectivity';

export const clipboard = {
  async readText() {
    try {
      return await navigator.clipboard.readText();
    } catch {
      // As on iOS, refused access reads as an empty clipboard.
      return '';
    }
  },
};

export const browser = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};

export const locale = {
  getDeviceLocale() {
    // Chromium on Linux can append a POSIX modifier, as in `en-US@posix`.
    const [languageTag] = navigator.language.split('@');
    const hourFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
    const { timeZone, hour12 } = hourFormat.resolvedOptions();
    const languageCode = new Intl.Locale(languageTag).language;
    return { languageTag, languageCode, timeZone, uses24HourClock: !hour12 };
  },
};

export const appearance = {
  applyColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
  setRootBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
  hideSplashScreen() {},
};

export function createBrowserSharing(files) {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = files.getFile(uri).name;
      link.click();
    },
  };
}

export function createBrowserConnectivity({ startsOffline }) {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(navigator.onLine && !startsOffline);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  return connectivity;
}

/** Acts as if the user allowed calendar access in the system's settings and came back. */
export function createBrowserSystemSettings(calendar) {
  return {
    async openAppSettings() {
      calendar.setPermissionStatus('granted');
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
  };
}
