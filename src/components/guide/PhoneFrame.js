import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';

// The contents are laid out at this size, and the frame is scaled to suit the window.
const PHONE_WIDTH = 290;
const PHONE_HEIGHT = 352;
const PANEL_HEIGHT = 380;
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.5;
// The height of the header, the chips, a step's text, the footer and the safe areas.
const RESERVED_HEIGHT = 460;

/** The top of a phone on a tinted panel, with `children` as its screen. */
export function PhoneFrame({ children }) {
  const { colors, tones } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const fittingScale = (height - RESERVED_HEIGHT * fontScale) / PANEL_HEIGHT;
  const scale = Math.min(Math.max(fittingScale, MIN_SCALE), MAX_SCALE);
  const panelStyle = { height: PANEL_HEIGHT * scale, backgroundColor: tones.accent.background };
  const phoneStyle = {
    backgroundColor: colors.background,
    borderColor: colors.text,
    transform: [{ scale }],
  };

  return (
    <View aria-hidden style={[panelStyle, styles.panel]}>
      <View style={[phoneStyle, styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  phone: {
    width: PHONE_WIDTH,
    height: PHONE_HEIGHT,
    borderWidth: 5,
    borderBottomWidth: 0,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    overflow: 'hidden',
    transformOrigin: 'bottom',
  },
});
