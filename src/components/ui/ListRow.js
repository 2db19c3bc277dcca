import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A card row led by an icon tile. `children` are trailing controls. With `onPress` the whole row is
 * a button, and its `value` is followed by a chevron.
 */
export function ListRow({ icon, title, titleColor, subtitle, value, onPress, children, ...props }) {
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.body}>
        <View style={[styles.labels, Boolean(subtitle) && styles.multilineLabels]}>
          <Text color={titleColor}>{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>
          {value !== undefined && <Text color="secondaryText">{value}</Text>}
          {children}
        </View>
      </View>
      {onPress && value !== undefined && (
        <Icon icon={ChevronRight} color="secondaryText" style={styles.chevron} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Wrapping moves the trailing controls under the title on a narrow screen or with large text.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // With the minimum width, rows with short titles and equal controls wrap together.
  labels: { flexGrow: 1, flexShrink: 1, minWidth: 48, paddingVertical: spacing.xs },
  multilineLabels: { flexBasis: '30%' },
  trailing: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
