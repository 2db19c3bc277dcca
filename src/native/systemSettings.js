import { openSettings } from 'expo-linking';

export const systemSettings = {
  openAppSettings: () => openSettings(),
};
