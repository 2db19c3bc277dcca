// A tone is a foreground colour with the tinted background that it is used on.
const lightTones = {
  neutral: { foreground: '#5B616B', background: '#E4E6EA' },
  accent: { foreground: '#1560D4', background: '#E3EDFD' },
  warning: { foreground: '#8A5300', background: '#FFF3DC' },
  success: { foreground: '#16733C', background: '#E2F5E9' },
  error: { foreground: '#BA1A1A', background: '#FDE8E6' },
  blue: { foreground: '#1560D4', background: '#E3EDFD' },
  teal: { foreground: '#0B6E62', background: '#DCF4F0' },
  purple: { foreground: '#6B3FC4', background: '#EEE7FC' },
  orange: { foreground: '#A8420F', background: '#FDE9DC' },
  pink: { foreground: '#AD2A66', background: '#FCE4EE' },
};

const darkTones = {
  neutral: { foreground: '#A3A8B1', background: '#2C2C2C' },
  accent: { foreground: '#6DB0FF', background: '#16304F' },
  warning: { foreground: '#F5B94E', background: '#382A0E' },
  success: { foreground: '#6FD394', background: '#14321F' },
  error: { foreground: '#FF8A80', background: '#421917' },
  blue: { foreground: '#8FC1FF', background: '#16304F' },
  teal: { foreground: '#6FD9C8', background: '#11352F' },
  purple: { foreground: '#C3A9FA', background: '#2E2350' },
  orange: { foreground: '#FFB088', background: '#432312' },
  pink: { foreground: '#FA9FC6', background: '#45192D' },
};

export const EVENT_TONE_NAMES = ['blue', 'teal', 'purple', 'orange', 'pink'];

export const themes = {
  light: {
    colorScheme: 'light',
    tones: lightTones,
    colors: {
      background: '#FFFFFF',
      card: '#F3F4F6',
      divider: '#E4E6EA',
      raised: '#FFFFFF',
      trackOnTint: '#17191C12',
      text: '#17191C',
      secondaryText: '#5B616B',
      accent: lightTones.accent.foreground,
      onAccent: '#FFFFFF',
      warning: lightTones.warning.foreground,
      success: lightTones.success.foreground,
      error: lightTones.error.foreground,
      onError: '#FFFFFF',
      toast: '#24272C',
      onToast: '#FFFFFF',
      toastAction: '#8FC1FF',
      switchTrack: '#C5C9D0',
      switchThumb: '#FFFFFF',
    },
  },
  dark: {
    colorScheme: 'dark',
    tones: darkTones,
    colors: {
      background: '#121212',
      card: '#1E1E1E',
      divider: '#2C2C2C',
      raised: '#3A3A3A',
      trackOnTint: '#00000059',
      text: '#ECEDEF',
      secondaryText: '#A3A8B1',
      accent: darkTones.accent.foreground,
      onAccent: '#06203F',
      warning: darkTones.warning.foreground,
      success: darkTones.success.foreground,
      error: darkTones.error.foreground,
      onError: '#2B0503',
      toast: '#3A3A3A',
      onToast: '#FFFFFF',
      toastAction: '#8FC1FF',
      switchTrack: '#4A4A4A',
      switchThumb: '#FFFFFF',
    },
  },
};
