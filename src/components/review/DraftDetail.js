import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Secondary text with an icon centred on its first line. */
export function DraftDetail({ icon, color = 'secondaryText', ...textProps }) {
  const { fontScale } = useWindowDimensions();
  const height = textStyles.secondary.lineHeight * fontScale;

  return (
    <View style={styles.detail}>
      <Icon icon={icon} size="xs" color={color} style={[{ height }, styles.icon]} />
      <Text variant="secondary" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
