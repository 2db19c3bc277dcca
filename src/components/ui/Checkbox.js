import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ label, isChecked, onChange }) {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const circleColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.secondaryText };

  function handlePress() {
    haptics.playSelection();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={handlePress}
    >
      <View style={[circleColors, styles.circle]}>
        {isChecked && <Icon icon={Check} size="sm" color="onAccent" strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
