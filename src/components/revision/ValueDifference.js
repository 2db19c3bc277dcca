import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;

export function ValueDifference({ previous, next }) {
  const textProps = { variant: 'secondary', numberOfLines: MAX_LINE_COUNT };

  return (
    <View style={styles.container}>
      <Text {...textProps} color="secondaryText" style={styles.previous}>
        {previous}
      </Text>
      <View style={styles.nextRow}>
        <Icon icon={CornerDownRight} size="sm" color="accent" />
        <Text {...textProps} weight="semibold" color="accent" style={styles.next}>
          {next}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  previous: { textDecorationLine: 'line-through' },
  nextRow: { flexDirection: 'row', gap: spacing.xs },
  next: { flex: 1 },
});
