import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { fontFamilies, systemFontStyles, textStyles } from '../../theme/typography';

// Display text is large already, and a higher scale would break its words across lines.
const MAX_DISPLAY_FONT_SCALE = 1.5;

/** `variant` is a key of `textStyles`, `weight` of `fontFamilies`, and `color` of theme colours. */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const { i18n } = useContext(I18nContext);
  const fontFamily = fontFamilies[weight] ?? textStyles[variant].fontFamily;

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[
        { color: colors[color], textAlign: align },
        textStyles[variant],
        i18n.language === 'zh' ? systemFontStyles[fontFamily] : { fontFamily },
        style,
      ]}
      {...props}
    />
  );
}
