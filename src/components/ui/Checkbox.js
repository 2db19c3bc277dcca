import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `children` follow the check mark, and are part of its touch target. */
export function Checkbox({ label, isChecked, onChange, children }) {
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
      style={styles.row}
      onPress={handlePress}
    >
      <View style={styles.target}>
        <View style={[circleColors, styles.circle]}>
          {isChecked && <Icon icon={Check} size="sm" color="onAccent" strokeWidth={3} />}
        </View>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  target: { width: 48, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
