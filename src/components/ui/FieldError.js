import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message, style }) {
  useAnnouncement(message);

  return (
    <View style={[styles.row, style]}>
      <Icon icon={CircleAlert} size="xs" color="error" style={styles.icon} />
      <Text role="alert" variant="secondary" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 3 },
  message: { flex: 1 },
});
