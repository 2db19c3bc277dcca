import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Text } from '../ui/Text';

/** Text in the timetable, whose columns cannot widen with the font scale. */
export function GridText(props) {
  return <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} {...props} />;
}
