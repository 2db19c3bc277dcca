import { shareAsync } from 'expo-sharing';

export const sharing = {
  // iOS takes the type from the file extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
