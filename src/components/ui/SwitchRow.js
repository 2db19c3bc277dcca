import { Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { ListRow } from './ListRow';

export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  const { colors } = useTheme();

  return (
    <ListRow icon={icon} title={title} subtitle={subtitle}>
      <Switch
        // Unlike View, the native Switch does not read aria-label.
        accessibilityLabel={title}
        value={value}
        hitSlop={spacing.md}
        trackColor={{ false: colors.switchTrack, true: colors.accent }}
        thumbColor={colors.switchThumb}
        activeThumbColor={colors.switchThumb}
        onValueChange={onChange}
      />
    </ListRow>
  );
}
