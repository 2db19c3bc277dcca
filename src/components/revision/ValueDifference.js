import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;

export function ValueDifference({ previous, next }) {
  return (
    <View style={styles.container}>
      <Text
        variant="secondary"
        color="secondaryText"
        numberOfLines={MAX_LINE_COUNT}
        style={styles.previous}
      >
        {previous}
      </Text>
      <IconText
        icon={CornerDownRight}
        color="accent"
        weight="semibold"
        numberOfLines={MAX_LINE_COUNT}
      >
        {next}
      </IconText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  previous: { textDecorationLine: 'line-through' },
});
