import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { iconSizes } from '../../theme/metrics';

/** A decorative Lucide icon. `size` is a key of `iconSizes`, and `color` of the theme colours. */
export function Icon({ icon: Glyph, size = 'md', color = 'text', style, ...props }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <Glyph size={iconSizes[size]} color={colors[color]} {...props} />
    </View>
  );
}
