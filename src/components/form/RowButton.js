import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';

/** The last control of a FormRow. Its touch target extends into the row's padding. */
export function RowButton(props) {
  return (
    <View style={styles.container}>
      <IconButton size="md" color="secondaryText" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
