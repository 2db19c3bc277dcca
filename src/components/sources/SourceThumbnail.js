import { StyleSheet } from 'react-native';

import { radii } from '../../theme/metrics';
import { IconTile } from '../ui/IconTile';
import { SourceImage } from './SourceImage';
import { sourceKindStyles } from './sourceKindStyles';

export function SourceThumbnail({ kind, fileName }) {
  const iconTile = <IconTile size="medium" {...sourceKindStyles[kind]} />;

  if (kind !== 'image') {
    return iconTile;
  }
  return <SourceImage fileName={fileName} fallback={iconTile} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: radii.tile },
});
