import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One row of a single-choice list. `leading` is an optional element before the label. */
export function OptionRow({ label, description, leading, isSelected, onSelect }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={[label, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={styles.row}
      onPress={handlePress}
    >
      {leading}
      <View style={styles.labels}>
        <Text weight={description || isSelected ? 'semibold' : 'regular'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} size="lg" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
