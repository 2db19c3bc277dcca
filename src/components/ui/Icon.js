import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { iconSizes } from '../../theme/metrics';

/**
 * A decorative Lucide icon. `size` is a key of `iconSizes`, and `color` of the theme colours. One
 * that `isInline` grows with the text around it.
 */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  isInline = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = isInline ? fontScale : 1;

  return (
    <View aria-hidden style={style}>
      <Glyph size={iconSizes[size] * scale} color={colors[color]} {...props} />
    </View>
  );
}
