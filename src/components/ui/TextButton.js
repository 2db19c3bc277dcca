import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact action beside other content: in a header, a banner or a toast. */
export function TextButton({ label, variant = 'body', color = 'accent', ...props }) {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <Text
        variant={variant}
        weight={variant === 'body' ? 'semibold' : 'bold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
