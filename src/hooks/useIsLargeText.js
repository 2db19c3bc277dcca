import { useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';

/** True when the system's text size is too large for side-by-side layouts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
