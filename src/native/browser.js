import { openBrowserAsync } from 'expo-web-browser';

export const browser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
