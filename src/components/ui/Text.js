import { Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { fontFamilies, textStyles } from '../../theme/typography';

/** `variant` is a key of `textStyles`, `weight` of `fontFamilies`, and `color` of theme colours. */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      style={[
        { color: colors[color], textAlign: align },
        textStyles[variant],
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
