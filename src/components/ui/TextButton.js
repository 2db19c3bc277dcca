import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

/** A compact action beside other content: in a banner, a card, a toast or the header. */
export function TextButton({ label, color = 'accent', isInHeader = false, style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <Text
        variant={isInHeader ? 'body' : 'secondary'}
        weight={isInHeader ? 'semibold' : 'bold'}
        color={color}
        {...(isInHeader && HEADER_TEXT_PROPS)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
