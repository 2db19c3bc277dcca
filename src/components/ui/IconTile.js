import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';

const GLYPH_SIZES = { small: 18, medium: 22, large: 36 };

export function IconTile({ icon: Glyph, tone = 'neutral', size = 'small' }) {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[{ backgroundColor: background }, styles.tile, styles[size]]}>
      <Glyph size={GLYPH_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  small: { width: 36, height: 36 },
  medium: { width: 48, height: 48 },
  large: { width: 80, height: 80, borderRadius: radii.sheet },
});
