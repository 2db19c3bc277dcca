import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';

/** Secondary text with an icon centred on its first line. */
export function IconText({ icon, color = 'secondaryText', ...textProps }) {
  const { fontScale } = useWindowDimensions();
  const height = textStyles.secondary.lineHeight * fontScale;

  return (
    <View style={[{ gap: spacing.xs * fontScale }, styles.row]}>
      <Icon isInline icon={icon} size="xs" color={color} style={[{ height }, styles.icon]} />
      <Text variant="secondary" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
