import { useWindowDimensions } from 'react-native';

import { ButtonRow } from '../ui/ButtonRow';
import { useExportOptions } from './useExportOptions';

// On a narrower screen, or with larger text, the labels need the whole width of their buttons.
const MIN_WIDTH_WITH_ICONS = 360;

/** Calls `onSelect` with the destination `ics` or `google`. */
export function ExportButtons({ disabled, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const actions = useExportOptions().map(({ value, icon, label }) => ({
    label,
    icon: hasIcons && icon,
    onPress: () => onSelect(value),
  }));

  return <ButtonRow actions={actions} size="medium" disabled={disabled} />;
}
