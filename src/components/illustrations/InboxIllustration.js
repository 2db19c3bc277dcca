import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { sourceKindStyles } from '../sources/sourceKindStyles';
import { IconTile } from '../ui/IconTile';

const TILE_TRANSFORMS = {
  pdf: [{ translateY: 34 }, { rotate: '-22deg' }],
  image: [{ rotate: '-8deg' }],
  text: [{ rotate: '8deg' }],
  link: [{ translateY: 34 }, { rotate: '22deg' }],
};

/** The four kinds of source in an arc above an inbox tray. */
export function InboxIllustration() {
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {Object.entries(TILE_TRANSFORMS).map(([kind, transform]) => (
          <View key={kind} style={{ transform }}>
            <IconTile size="medium" {...sourceKindStyles[kind]} />
          </View>
        ))}
      </View>
      <IconTile icon={Inbox} tone="accent" size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg },
  tiles: { flexDirection: 'row', gap: spacing.md },
});
