import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact action beside other content: in a banner, a card, a toast or the header. */
export function TextButton({ label, color = 'accent', isInHeader = false, style, ...props }) {
  return (
    <Touchable
      label={label}
      style={[styles.button, isInHeader && styles.headerButton, style]}
      {...props}
    >
      <Text
        variant={isInHeader ? 'body' : 'secondary'}
        weight={isInHeader ? 'semibold' : 'bold'}
        color={color}
        align={isInHeader ? 'right' : undefined}
        maxFontSizeMultiplier={isInHeader ? COMPACT_MAX_FONT_SCALE : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  headerButton: { flexShrink: 1 },
});
