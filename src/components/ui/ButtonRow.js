import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Button } from './Button';

/** Secondary buttons of equal size, one for each of `actions`: `{ label, icon, onPress }`. */
export function ButtonRow({ actions, ...sharedProps }) {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="secondary"
          style={styles.button}
          {...sharedProps}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
